import { DEFAULT_SCORING_RULE } from '@hanekumi/shared';
import type { ReactElement } from 'react';
import type { DivisionRow } from '../../modules/tournaments/tournamentQueries';
import type { FormState } from '../readForm';
import { commonTexts } from '../texts';
import {
  ActionButton,
  Button,
  Card,
  Columns,
  Form,
  Page,
  Row,
  SelectField,
  TextField,
  useTexts,
} from '../ui';
import { tournamentPath, type TournamentProps } from './requested';
import { tournamentTexts } from './tournamentTexts';
import { useKindOptions } from './useKindOptions';

interface DivisionFormPageProps extends TournamentProps {
  division?: DivisionRow;
  form?: FormState;
}

export function DivisionFormPage({
  tournament,
  division,
  form,
}: DivisionFormPageProps): ReactElement {
  const t = useTexts(tournamentTexts);
  const common = useTexts(commonTexts);
  const path = tournamentPath(tournament, 'divisions', division?.id ?? 'new');
  const rule = (division ?? tournament.divisions.at(-1))?.rule ?? DEFAULT_SCORING_RULE;
  const values = { kind: tournament.kinds[0], ...division, ...rule };
  const games = Object.entries(t.bestOfOptions).map(([value, label]) => ({ value, label }));

  return (
    <Page
      title={division?.name ?? t.addDivision}
      back={{ href: tournamentPath(tournament, 'divisions'), label: tournament.name }}
      actions={
        division && (
          <ActionButton
            action={`${path}/delete`}
            confirm={t.confirmDeleteDivision}
            variant="danger"
          >
            {common.delete}
          </ActionButton>
        )
      }
    >
      <Card>
        <Form action={path} state={{ values, ...form }}>
          <TextField name="name" label={t.divisionName} />
          <Columns>
            <SelectField name="kind" label={t.kind} options={useKindOptions()} />
            <TextField
              name="capacity"
              inputMode="numeric"
              label={t.capacity}
              hint={t.capacityHint}
              optional
            />
          </Columns>
          <Columns>
            <SelectField name="bestOf" label={t.bestOf} options={games} />
            <TextField name="points" inputMode="numeric" label={t.points} />
            <TextField name="cap" inputMode="numeric" label={t.cap} hint={t.capHint} />
          </Columns>
          <Row>
            <Button>{common.save}</Button>
          </Row>
        </Form>
      </Card>
    </Page>
  );
}
