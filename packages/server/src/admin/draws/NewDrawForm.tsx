import { drawWords, MIN_DRAW_ENTRANTS, playersOfEntry } from '@hanekumi/shared';
import type { ReactElement } from 'react';
import type { EntryRow } from '../../modules/tournaments/tournamentQueries';
import type { FormState } from '../readForm';
import { tournamentPath, type DivisionProps } from '../tournaments/requested';
import { tournamentTexts } from '../tournaments/tournamentTexts';
import {
  BareInput,
  Button,
  Card,
  Checkbox,
  Columns,
  Empty,
  Form,
  LinkButton,
  Muted,
  Row,
  SelectField,
  TextField,
  useTexts,
} from '../ui';
import { drawTexts } from './drawTexts';

const USUAL_LEAGUE_SIZE = 4;

function SeedField({ entry }: { entry: EntryRow }): ReactElement {
  const t = useTexts(drawTexts);
  const names = playersOfEntry(entry).join(useTexts(drawWords).pairJoiner);
  return (
    <div>
      <BareInput name={entry.id} inputMode="numeric" aria-label={t.seedOf(names)} />
      <span>
        {names}
        <small>{entry.club}</small>
      </span>
    </div>
  );
}

interface NewDrawFormProps extends DivisionProps {
  entries: EntryRow[];
  form?: FormState;
}

export function NewDrawForm({
  tournament,
  division,
  entries,
  form,
}: NewDrawFormProps): ReactElement {
  const t = useTexts(drawTexts);
  const { addEntries } = useTexts(tournamentTexts);
  if (entries.length < MIN_DRAW_ENTRANTS) {
    return (
      <Card>
        <Empty title={t.problems.tooFewEntrants} hint={t.addEntriesHint}>
          <LinkButton href={tournamentPath(tournament, 'divisions', division.id, 'entries')}>
            {addEntries}
          </LinkButton>
        </Empty>
      </Card>
    );
  }

  const leagues = Math.round(entries.length / USUAL_LEAGUE_SIZE);
  const values = {
    type: leagues > 1 ? 'leaguesThenKnockout' : 'leagues',
    leagues,
    qualifiers: 1,
    ...Object.fromEntries(entries.map(({ id, seed }) => [id, seed])),
  };
  const formats = Object.entries(t.formats).map(([value, label]) => ({ value, label }));
  return (
    <Form action={tournamentPath(tournament, 'draws', division.id)} state={{ values, ...form }}>
      <Card>
        <Columns>
          <SelectField name="type" label={t.format} options={formats} />
          <TextField name="leagues" inputMode="numeric" label={t.leagues} required={false} />
          <TextField name="qualifiers" inputMode="numeric" label={t.qualifiers} required={false} />
        </Columns>
        <Checkbox name="hasThirdPlaceMatch" label={t.hasThirdPlaceMatch} />
      </Card>
      <Card title={t.seeds}>
        <Muted>{t.seedsHint}</Muted>
        <div className="seeds">
          {entries.map((entry) => (
            <SeedField key={entry.id} entry={entry} />
          ))}
        </div>
      </Card>
      <div className="pinned">
        <Row>
          <Button>{t.make}</Button>
        </Row>
      </div>
    </Form>
  );
}
