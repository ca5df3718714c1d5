import { practiceMenuFields, TIMER_LIMITS, type RecordOf } from '@hanekumi/shared';
import type { ReactElement } from 'react';
import { Controller } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import { goBack } from '../../services/goBack';
import { deleteRecords, newRecordIdentity, saveRecord } from '../../services/records/recordWrites';
import { DraftNotice, FormTextField } from '../form';
import { RecordEditor } from '../records/RecordEditor';
import { DurationStepper } from '../timer/DurationStepper';
import { Card } from '../ui';
import { MenuItems } from './MenuItems';

const schema = z.object(practiceMenuFields);

export function MenuForm({ menu }: { menu?: RecordOf<'practiceMenu'> }): ReactElement {
  const { t } = useTranslation('drills');
  const form = useSchemaForm(schema, menu ?? { name: '', items: [], restSeconds: 30 }, {
    draft: `menu:${menu?.id ?? 'new'}`,
  });
  const save = form.submit(async (values) => {
    await saveRecord({ ...(menu ?? newRecordIdentity()), type: 'practiceMenu', ...values });
    goBack();
  });

  return (
    <RecordEditor
      title={t(menu ? 'editMenu' : 'newMenu')}
      saving={form.formState.isSubmitting}
      onSave={save}
      onDelete={menu && (() => deleteRecords(menu))}
    >
      <DraftNotice form={form} />
      <FormTextField control={form.control} name="name" label={t('menuName')} />
      <Controller
        control={form.control}
        name="items"
        render={({ field, fieldState }) => (
          <MenuItems
            items={field.value}
            onChange={field.onChange}
            error={fieldState.error && t('needsDrill')}
          />
        )}
      />
      <Card>
        <Controller
          control={form.control}
          name="restSeconds"
          render={({ field }) => (
            <DurationStepper
              label={t('restBetween')}
              seconds={field.value}
              onChange={field.onChange}
              {...TIMER_LIMITS.restSeconds}
            />
          )}
        />
      </Card>
    </RecordEditor>
  );
}
