import {
  localDay,
  restringFields,
  tensionFromKg,
  tensionSchema,
  tensionToKg,
  type RecordOf,
  type TensionUnit,
} from '@hanekumi/shared';
import { useState, type ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { useRecord, useRecords } from '../../hooks/records/useRecords';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import { goBack } from '../../services/goBack';
import { deleteRecords, newRecordIdentity, saveRecord } from '../../services/records/recordWrites';
import { setPreferences, usePreferences } from '../../store/preferences';
import { DraftNotice, FormDateField, FormNumberField } from '../form';
import { RecordEditor } from '../records/RecordEditor';
import { SuggestingField } from '../records/SuggestingField';
import { Field, Row, Segments } from '../ui';

const { stringName, date, costYen } = restringFields;
const entered = z.object({ stringName, date, costYen });
const schema = z.discriminatedUnion('unit', [
  entered.extend({ unit: z.literal('lb'), tension: tensionSchema('lb') }),
  entered.extend({ unit: z.literal('kg'), tension: tensionSchema('kg') }),
]);

interface RestringFormProps {
  racketId: string;
  restring?: RecordOf<'restring'>;
}

export function RestringForm({ racketId, restring }: RestringFormProps): ReactElement {
  const { t } = useTranslation(['rackets', 'records']);
  const [identity] = useState(newRecordIdentity);
  const racket = useRecord('racket', racketId);
  const restrings = useRecords('restring');
  const preferredUnit = usePreferences(({ tensionUnit }) => tensionUnit);
  const model = restring ?? restrings.find((each) => each.racketId === racketId) ?? restrings[0];

  const form = useSchemaForm(
    schema,
    {
      stringName: model?.stringName ?? '',
      unit: preferredUnit,
      tension: model && tensionFromKg(model.tensionKg, preferredUnit),
      date: restring?.date ?? localDay(),
      costYen: restring?.costYen ?? null,
    },
    { draft: `restring:${restring?.id ?? racketId}` },
  );
  const { control } = form;
  const unit = useWatch({ control, name: 'unit' });

  /** An untouched tension keeps its stored value: 10 kg shows as 22 lb, which is 9.98 kg. */
  const inKg = (tension: number): number =>
    model && tension === tensionFromKg(model.tensionKg, unit)
      ? model.tensionKg
      : tensionToKg(tension, unit);

  const switchUnit = (next: TensionUnit): void => {
    // A number outside this unit's range was probably meant in the other, and stays as typed.
    const { data: tension } = tensionSchema(unit).safeParse(form.getValues('tension'));
    form.setValue('unit', next, { shouldDirty: true });
    if (tension) form.setValue('tension', tensionFromKg(inKg(tension), next));
    form.clearErrors('tension');
  };

  const save = form.submit(async ({ tension, unit: tensionUnit, ...values }) => {
    await saveRecord({
      ...(restring ?? identity),
      type: 'restring',
      racketId,
      tensionKg: inKg(tension),
      ...values,
    });
    setPreferences({ tensionUnit });
    goBack();
  });

  return (
    <RecordEditor
      title={t(restring ? 'editRestring' : 'addRestring')}
      subtitle={racket?.name}
      saving={form.formState.isSubmitting}
      onSave={save}
      onDelete={restring && (() => deleteRecords(restring))}
    >
      <DraftNotice form={form} />
      <SuggestingField
        control={control}
        name="stringName"
        label={t('string')}
        suggestions={[...new Set(restrings.map((each) => each.stringName))]}
      />
      <Row gap="md" align="flex-start">
        <FormNumberField
          control={control}
          name="tension"
          label={t('tension')}
          inputMode="decimal"
          grow
        />
        <Field label={t('unit')} grow>
          <Segments
            label={t('unit')}
            options={[
              { value: 'lb', label: t('units.lb') },
              { value: 'kg', label: t('units.kg') },
            ]}
            value={unit}
            onChange={switchUnit}
          />
        </Field>
      </Row>
      <FormDateField control={control} name="date" label={t('records:date')} max={localDay()} />
      <FormNumberField
        control={control}
        name="costYen"
        label={t('cost')}
        hint={t('costHint')}
        prefix="¥"
        optional
      />
    </RecordEditor>
  );
}
