import { practiceNameSchema } from '@hanekumi/shared';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import { Button, Sheet, Stack } from '../ui';
import { FormTextField } from './FormFields';

interface NameSheetProps {
  open: boolean;
  onClose: () => void;
  title: string;
  label: string;
  name?: string;
  onSave: (name: string) => unknown;
}

const schema = z.object({ name: practiceNameSchema });

function NameForm({ label, name = '', onSave, onClose }: NameSheetProps): ReactElement {
  const { t } = useTranslation();
  const form = useSchemaForm(schema, { name });
  const save = form.submit(async (values) => {
    await onSave(values.name);
    onClose();
  });
  return (
    <Stack gap="lg">
      <FormTextField
        control={form.control}
        name="name"
        label={label}
        returnKeyType="done"
        onSubmitEditing={() => void save()}
      />
      <Button label={t('save')} busy={form.formState.isSubmitting} onPress={save} />
    </Stack>
  );
}

/** Asks what to call a drill or a timer preset. */
export function NameSheet(props: NameSheetProps): ReactElement {
  return (
    <Sheet open={props.open} onClose={props.onClose} title={props.title}>
      <NameForm {...props} />
    </Sheet>
  );
}
