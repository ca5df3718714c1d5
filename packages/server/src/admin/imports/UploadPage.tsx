import type { ReactElement } from 'react';
import type { FileProblem } from '../../modules/imports/FileProblem';
import { MAX_PROBLEMS } from '../../modules/imports/readTableFile';
import type { FormState } from '../readForm';
import {
  Button,
  Card,
  Form,
  LinkButton,
  Muted,
  Notice,
  Page,
  Row,
  Table,
  TextField,
  useTexts,
  useViewer,
} from '../ui';
import type { ImporterView } from './importer';
import { importTexts } from './importTexts';

function Problems({ problems }: { problems: FileProblem[] }): ReactElement {
  const { language } = useViewer();
  const t = importTexts[language];
  return (
    <Card>
      <Notice tone="failure">{t.notImported}</Notice>
      <Table
        label={t.problems}
        items={problems}
        columns={[
          {
            heading: t.row,
            cell: ({ location }) => (
              <>
                <strong>{location.row}</strong>
                <small>{location.sheet}</small>
              </>
            ),
          },
          { heading: t.problem, cell: ({ text }) => <p>{text[language]}</p> },
        ]}
      />
      {problems.length === MAX_PROBLEMS && <Muted>{t.moreProblems}</Muted>}
    </Card>
  );
}

interface UploadPageProps {
  importer: ImporterView;
  form?: FormState;
  rowProblems?: FileProblem[];
}

export function UploadPage({ importer, form, rowProblems }: UploadPageProps): ReactElement {
  const t = useTexts(importTexts);
  const { title, listTitle, columnsHint } = useTexts(importer.texts);
  const [headings = [], ...examples] = useTexts(importer.template);
  return (
    <Page title={title} back={{ href: importer.listPath, label: listTitle }}>
      {rowProblems && <Problems problems={rowProblems} />}
      <Card>
        <Form action={importer.path} state={form} withFile>
          <TextField
            name="file"
            type="file"
            accept=".csv,.tsv,.txt,.xlsx"
            label={t.file}
            hint={t.fileHint}
          />
          <importer.OptionFields />
          <Row>
            <Button>{t.preview}</Button>
          </Row>
        </Form>
      </Card>
      <Card
        title={t.format}
        actions={<LinkButton href={`${importer.path}/template.csv`}>{t.template}</LinkButton>}
      >
        <p>{columnsHint}</p>
        <Muted>{t.formatHint}</Muted>
        <Table
          label={t.format}
          items={examples}
          columns={headings.map((heading, position) => ({
            heading,
            cell: (row: string[]) => row[position],
          }))}
        />
      </Card>
    </Page>
  );
}
