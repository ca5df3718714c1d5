import { costFields, type RecordOf } from '@hanekumi/shared';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { useRecord } from '../../hooks/records/useRecords';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import { goBack } from '../../services/goBack';
import { deleteRestringCost } from '../../services/records/racketWrites';
import { saveRecord } from '../../services/records/recordWrites';
import { DraftNotice, FormDateField, FormNumberField } from '../form';
import { RecordEditor } from '../records/RecordEditor';
import { Notice } from '../ui';

const schema = z.object({ costYen: costFields.amountYen, date: costFields.date });

/** Edits the cost that a restring created, by writing the restring. */
export function RestringCostForm({ restring }: { restring: RecordOf<'restring'> }): ReactElement {
  const { t } = useTranslation(['costs', 'records']);
  const racket = useRecord('racket', restring.racketId);
  const form = useSchemaForm(
    schema,
    { costYen: restring.costYen ?? undefined, date: restring.date },
    { draft: `cost:${restring.id}` },
  );
  const save = form.submit(async (values) => {
    await saveRecord({ ...restring, ...values });
    goBack();
  });

  return (
    <RecordEditor
      title={t('edit')}
      subtitle={restring.stringName}
      saving={form.formState.isSubmitting}
      onSave={save}
      onDelete={() => deleteRestringCost(restring, racket)}
    >
      <DraftNotice form={form} />
      <FormNumberField control={form.control} name="costYen" label={t('amount')} prefix="¥" />
      <FormDateField control={form.control} name="date" label={t('records:date')} />
      {racket && <Notice icon="link-variant" message={t('ofRestring', { racket: racket.name })} />}
    </RecordEditor>
  );
}
