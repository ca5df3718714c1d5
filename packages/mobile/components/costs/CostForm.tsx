import { COST_CATEGORIES, costFields, localDay, type RecordOf } from '@hanekumi/shared';
import { useState, type ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import { goBack } from '../../services/goBack';
import { deleteRecords, newRecordIdentity, saveRecord } from '../../services/records/recordWrites';
import { DraftNotice, FormDateField, FormNumberField, FormTextField } from '../form';
import { RecordEditor } from '../records/RecordEditor';
import { Field, Segments, toast } from '../ui';

const schema = z.object(costFields);

export function CostForm({ cost }: { cost?: RecordOf<'cost'> }): ReactElement {
  const { t } = useTranslation(['costs', 'records', 'common']);
  const [identity] = useState(newRecordIdentity);
  const form = useSchemaForm(schema, cost ?? { category: 'shuttle', date: localDay(), memo: '' }, {
    draft: `cost:${cost?.id ?? 'new'}`,
  });
  const { control } = form;
  const { field: category } = useController({ control, name: 'category' });
  const save = form.submit(async (values) => {
    await saveRecord({ ...(cost ?? identity), type: 'cost', ...values });
    toast.success(t('common:saved'));
    goBack();
  });

  return (
    <RecordEditor
      title={t(cost ? 'edit' : 'add')}
      saving={form.formState.isSubmitting}
      onSave={save}
      onDelete={cost && (() => deleteRecords(cost))}
    >
      <DraftNotice form={form} />
      <FormNumberField
        control={control}
        name="amountYen"
        label={t('amount')}
        prefix="¥"
        autoFocus={!cost}
      />
      <Field label={t('category')}>
        <Segments
          label={t('category')}
          options={COST_CATEGORIES.map((value) => ({ value, label: t(`categories.${value}`) }))}
          value={category.value}
          onChange={category.onChange}
        />
      </Field>
      <FormDateField control={control} name="date" label={t('records:date')} />
      <FormTextField control={control} name="memo" label={t('memo')} optional />
    </RecordEditor>
  );
}
