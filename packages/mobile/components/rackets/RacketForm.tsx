import { racketFields, type RecordOf } from '@hanekumi/shared';
import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import { goBack } from '../../services/goBack';
import { newRecordIdentity, saveRecord } from '../../services/records/recordWrites';
import { DraftNotice, FormTextField } from '../form';
import { RecordEditor } from '../records/RecordEditor';

const schema = z.object(racketFields);

export function RacketForm({ racket }: { racket?: RecordOf<'racket'> }): ReactElement {
  const { t } = useTranslation('rackets');
  const [identity] = useState(newRecordIdentity);
  const form = useSchemaForm(
    schema,
    { name: racket?.name ?? '' },
    { draft: `racket:${racket?.id ?? 'new'}` },
  );
  const save = form.submit(async (values) => {
    await saveRecord({ ...(racket ?? identity), type: 'racket', ...values });
    if (racket) goBack();
    else router.replace(`/rackets/${identity.id}`);
  });

  return (
    <RecordEditor
      title={t(racket ? 'rename' : 'add')}
      saving={form.formState.isSubmitting}
      onSave={save}
    >
      <DraftNotice form={form} />
      <FormTextField
        control={form.control}
        name="name"
        label={t('name')}
        hint={t('nameHint')}
        autoFocus
        onSubmitEditing={() => void save()}
      />
    </RecordEditor>
  );
}
