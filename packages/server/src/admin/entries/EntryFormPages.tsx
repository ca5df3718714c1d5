import type { ReactElement } from 'react';
import type { EntryRow } from '../../modules/tournaments/tournamentQueries';
import type { FormState } from '../readForm';
import { commonTexts } from '../texts';
import { entryCount } from '../tournaments/DivisionListPage';
import { tournamentPath, type DivisionProps } from '../tournaments/requested';
import {
  ActionButton,
  Button,
  Card,
  Columns,
  Form,
  Page,
  Row,
  TextArea,
  TextField,
  useTexts,
} from '../ui';
import { entryTexts } from './entryTexts';

type EntryFormProps = DivisionProps & { form?: FormState };

export function AddEntriesPage({ tournament, division, form }: EntryFormProps): ReactElement {
  const t = useTexts(entryTexts);
  const hint = division.kind === 'singles' ? t.singlesHint : t.pairsHint;
  return (
    <Page
      title={t.add}
      subtitle={`${division.name} · ${entryCount(division)}`}
      back={{ href: tournamentPath(tournament, 'entries'), label: tournament.name }}
    >
      <Card>
        <Form action={tournamentPath(tournament, 'divisions', division.id, 'entries')} state={form}>
          <TextArea name="lines" label={t.lines} hint={hint} rows={12} />
          <Row>
            <Button>{t.add}</Button>
          </Row>
        </Form>
      </Card>
    </Page>
  );
}

export function EditEntryPage({
  tournament,
  division,
  entry,
  form,
}: EntryFormProps & { entry: EntryRow }): ReactElement {
  const t = useTexts(entryTexts);
  const common = useTexts(commonTexts);
  const path = tournamentPath(tournament, 'entries', entry.id);
  return (
    <Page
      title={entry.playerName}
      subtitle={division.name}
      back={{ href: tournamentPath(tournament, `entries#${entry.id}`), label: t.title }}
      actions={
        entry.status !== 'cancelled' && (
          <ActionButton action={`${path}/cancel`} confirm={t.confirmWithdraw} variant="danger">
            {t.withdraw}
          </ActionButton>
        )
      }
    >
      <Card>
        <Form action={path} state={{ values: entry, ...form }}>
          <Columns>
            <TextField name="playerName" label={t.playerName} />
            {division.kind !== 'singles' && <TextField name="partnerName" label={t.partnerName} />}
          </Columns>
          <TextField name="club" label={t.club} optional />
          <Row>
            <Button>{common.save}</Button>
          </Row>
        </Form>
      </Card>
    </Page>
  );
}
