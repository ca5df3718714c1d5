import { daySchema, playKindSchema, type RecordOf } from '@hanekumi/shared';
import { useState, type ReactElement } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import { goBack } from '../../services/goBack';
import {
  fromMatchForm,
  matchFormSchema,
  toMatchForm,
  type MatchDetails,
} from '../../services/records/matchForm';
import { deleteRecords, newRecordIdentity, saveRecord } from '../../services/records/recordWrites';
import { DraftNotice, FormDateField, FormTextField } from '../form';
import { RecordEditor } from '../records/RecordEditor';
import { TournamentField } from '../tournaments/TournamentField';
import { Field, Segments, toast } from '../ui';
import { GameScoreFields } from './GameScoreFields';
import { PlayerFields } from './PlayerFields';

interface MatchFormProps {
  initial: MatchDetails;
  /** The match being edited. */
  match?: RecordOf<'match'>;
  draft: string;
}

export function MatchForm({ initial, match, draft }: MatchFormProps): ReactElement {
  const { t } = useTranslation(['matches', 'records', 'common']);
  const [identity] = useState(newRecordIdentity);
  const form = useSchemaForm(matchFormSchema, toMatchForm(initial), { draft });
  const { control } = form;
  const { field: kind } = useController({ control, name: 'kind' });
  const { field: tournament } = useController({ control, name: 'tournamentId' });
  const matchDate = daySchema.catch(initial.date).parse(useWatch({ control, name: 'date' }));
  const save = form.submit(async (values) => {
    await saveRecord({ ...(match ?? identity), type: 'match', ...fromMatchForm(values) });
    toast.success(t('common:saved'));
    goBack();
  });

  return (
    <RecordEditor
      title={t(match ? 'edit' : 'add')}
      saving={form.formState.isSubmitting}
      onSave={save}
      onDelete={match && (() => deleteRecords(match))}
    >
      <DraftNotice form={form} />
      <Field label={t('kind')}>
        <Segments
          label={t('kind')}
          options={playKindSchema.options.map((value) => ({ value, label: t(`kinds.${value}`) }))}
          value={kind.value}
          onChange={kind.onChange}
        />
      </Field>
      <PlayerFields control={control} inPairs={kind.value !== 'singles'} />
      <GameScoreFields control={control} />
      <FormDateField control={control} name="date" label={t('records:date')} />
      <TournamentField
        matchDate={matchDate}
        value={tournament.value ?? null}
        onChange={tournament.onChange}
      />
      <FormTextField control={control} name="notes" label={t('notes')} multiline optional />
    </RecordEditor>
  );
}
