import type { ReactElement } from 'react';
import type { PendingImport } from '../../modules/imports/imports.service';
import { commonTexts } from '../texts';
import {
  ActionButton,
  Card,
  Figures,
  LinkButton,
  Muted,
  Notice,
  Page,
  Row,
  Table,
  useViewer,
  type TableColumn,
} from '../ui';
import type { ImporterView } from './importer';
import { importTexts } from './importTexts';

const ROWS_SHOWN = 100;

interface PreviewPageProps<Item> {
  importer: ImporterView;
  pending: PendingImport<Item>;
  newCount: number;
  columns: TableColumn<Item>[];
}

export function PreviewPage<Item>({
  importer,
  pending: { fileName, items, skippedSheets },
  newCount,
  columns,
}: PreviewPageProps<Item>): ReactElement {
  const { language, url } = useViewer();
  const t = importTexts[language];
  const back = { href: importer.path, label: importer.texts[language].title };
  return (
    <Page title={t.preview} subtitle={fileName} back={back} wide>
      {skippedSheets.length > 0 && <Notice tone="caution">{t.skippedSheets(skippedSheets)}</Notice>}
      <Card>
        <Figures
          items={[
            { label: t.rowsRead, value: items.length.toLocaleString(language) },
            { label: t.newRows, value: newCount.toLocaleString(language) },
            { label: t.knownRows, value: (items.length - newCount).toLocaleString(language) },
          ]}
        />
        <Muted>{t.notSavedYet}</Muted>
        <Row>
          <ActionButton action={url.pathname} variant="filled">
            {t.commit(items.length)}
          </ActionButton>
          <LinkButton href={importer.listPath} variant="quiet">
            {commonTexts[language].cancel}
          </LinkButton>
        </Row>
      </Card>
      <Card title={items.length > ROWS_SHOWN ? t.firstRows(ROWS_SHOWN) : undefined}>
        <Table stacked label={t.rowsRead} items={items.slice(0, ROWS_SHOWN)} columns={columns} />
      </Card>
    </Page>
  );
}
