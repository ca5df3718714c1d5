import { DEFAULT_POINTS_TABLE, placementLabel, tierPlacement, type Venue } from '@hanekumi/shared';
import type { ReactElement, ReactNode } from 'react';
import type { FormState } from '../readForm';
import { resultTexts } from '../results/resultTexts';
import { commonTexts } from '../texts';
import {
  ActionButton,
  Button,
  Card,
  Columns,
  Form,
  LinkButton,
  Muted,
  Page,
  Row,
  Tabs,
  TextArea,
  TextField,
  useTexts,
  useViewer,
} from '../ui';
import { VenueField } from '../venues/VenueField';
import { rankingTexts } from './rankingTexts';

export const FINALS_PATH = '/admin/ranking';
export const POINTS_PATH = '/admin/ranking/points';

function RankingPage({ path, children }: { path: string; children: ReactNode }): ReactElement {
  const t = useTexts(rankingTexts);
  const { importSenior } = useTexts(resultTexts);
  const tabs = [
    { href: FINALS_PATH, label: t.finals },
    { href: POINTS_PATH, label: t.points },
  ];
  return (
    <Page
      title={t.title}
      subtitle={t.subtitle}
      actions={<LinkButton href="/admin/results/import-senior">{importSenior}</LinkButton>}
    >
      <Tabs label={t.title} tabs={tabs.map((tab) => ({ ...tab, current: tab.href === path }))} />
      {children}
    </Page>
  );
}

interface FinalsPageProps {
  form: FormState;
  venues: Venue[];
  isSaved?: boolean;
}

export function FinalsPage({ form, venues, isSaved }: FinalsPageProps): ReactElement {
  const t = useTexts(rankingTexts);
  const common = useTexts(commonTexts);
  return (
    <RankingPage path={FINALS_PATH}>
      <Card>
        <Form action={FINALS_PATH} state={form}>
          <TextField name="name" label={t.name} />
          <TextField name="date" type="date" label={t.date} hint={t.finalsHint} />
          <VenueField venues={venues} optional />
          <TextArea name="guidelines" label={t.guidelines} rows={8} optional />
          <TextField name="url" type="url" label={t.url} optional />
          <Row>
            <Button>{common.save}</Button>
          </Row>
        </Form>
      </Card>
      {isSaved && (
        <Row>
          <ActionButton action={`${FINALS_PATH}/delete`} variant="danger" confirm={t.confirmDelete}>
            {common.delete}
          </ActionButton>
        </Row>
      )}
    </RankingPage>
  );
}

export function PointsPage({ form }: { form: FormState }): ReactElement {
  const { language } = useViewer();
  return (
    <RankingPage path={POINTS_PATH}>
      <Card>
        <Muted>{rankingTexts[language].pointsHint}</Muted>
        <Form action={POINTS_PATH} state={form}>
          <Columns>
            {DEFAULT_POINTS_TABLE.map(({ top }) => (
              <TextField
                key={top}
                name={`top${top}`}
                label={placementLabel(tierPlacement(top), language)}
                inputMode="numeric"
              />
            ))}
          </Columns>
          <Row>
            <Button>{commonTexts[language].save}</Button>
          </Row>
        </Form>
      </Card>
    </RankingPage>
  );
}
