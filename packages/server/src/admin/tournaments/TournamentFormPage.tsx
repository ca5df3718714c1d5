import { prefectureName, prefectures, type Venue } from '@hanekumi/shared';
import type { ReactElement } from 'react';
import type { FormState } from '../readForm';
import { commonTexts } from '../texts';
import {
  ActionButton,
  Button,
  Card,
  Checkbox,
  CheckboxGroup,
  Columns,
  Form,
  Page,
  Row,
  SelectField,
  TextArea,
  TextField,
  useTexts,
  useViewer,
} from '../ui';
import { VenueField } from '../venues/VenueField';
import { tournamentPath, type TournamentProps } from './requested';
import { TournamentFrame } from './TournamentFrame';
import { tournamentTexts } from './tournamentTexts';
import { useKindOptions } from './useKindOptions';

const NEW_TOURNAMENT = { kinds: ['doubles'], inAppEntry: true, courts: 8, live: true };

function TournamentFields({ venues }: { venues: Venue[] }): ReactElement {
  const { language } = useViewer();
  const t = useTexts(tournamentTexts);
  const regions = prefectures.map((value) => ({ value, label: prefectureName(value, language) }));
  return (
    <>
      <Card title={t.about}>
        <TextField name="name" label={t.name} />
        <Columns>
          <TextField name="date" type="date" label={t.date} />
          <SelectField name="region" label={t.region} options={regions} />
        </Columns>
        <VenueField venues={venues} optional />
        <CheckboxGroup name="kinds" label={t.kinds} options={useKindOptions()} />
        <TextArea name="notes" label={t.notes} hint={t.notesHint} optional />
      </Card>
      <Card title={t.entry}>
        <Checkbox name="inAppEntry" label={t.inAppEntry} />
        <TextField name="entryUrl" type="url" label={t.entryUrl} hint={t.entryUrlHint} optional />
        <Columns>
          <TextField
            name="deadline"
            type="date"
            label={t.deadline}
            hint={t.deadlineHint}
            optional
          />
          <TextField name="feeYen" inputMode="numeric" label={t.feeYen} optional />
        </Columns>
        <TextArea
          name="paymentInstructions"
          label={t.paymentInstructions}
          hint={t.paymentHint}
          rows={2}
          optional
        />
      </Card>
      <Card title={t.onTheDay}>
        <TextField name="courts" inputMode="numeric" label={t.courts} />
        <Checkbox name="live" label={t.live} />
      </Card>
      <Row>
        <Button>{commonTexts[language].save}</Button>
      </Row>
    </>
  );
}

interface TournamentFormPageProps extends Partial<TournamentProps> {
  venues: Venue[];
  form?: FormState;
}

export function TournamentFormPage({
  tournament,
  venues,
  form,
}: TournamentFormPageProps): ReactElement {
  const t = useTexts(tournamentTexts);
  const common = useTexts(commonTexts);
  const editor = (
    <Form
      action={tournament ? tournamentPath(tournament, 'details') : '/admin/tournaments/new'}
      state={{ values: tournament ?? NEW_TOURNAMENT, ...form }}
    >
      <TournamentFields venues={venues} />
    </Form>
  );
  if (!tournament) {
    return (
      <Page title={t.add} back={{ href: '/admin/tournaments', label: t.title }}>
        {editor}
      </Page>
    );
  }

  const remove = (
    <ActionButton
      action={tournamentPath(tournament, 'delete')}
      confirm={t.confirmDelete}
      variant="danger"
    >
      {common.delete}
    </ActionButton>
  );
  return (
    <TournamentFrame tournament={tournament} tab="details" actions={remove}>
      {editor}
    </TournamentFrame>
  );
}
