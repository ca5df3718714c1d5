import { groupNameSchema, type Group } from '@hanekumi/shared';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import { api } from '../../services/api/api';
import { refreshGroups } from '../../services/groups/groupCache';
import { DraftNotice, FormTextField } from '../form';
import { Button, Stack } from '../ui';

interface RenameGroupFormProps {
  group: Group;
  onSaved: () => void;
}

export function RenameGroupForm({ group, onSaved }: RenameGroupFormProps): ReactElement {
  const { t } = useTranslation(['groups', 'common']);
  const form = useSchemaForm(groupNameSchema, { name: group.name }, { draft: `group:${group.id}` });
  const save = form.submit(async (body) => {
    await api.renameGroup({ params: { groupId: group.id }, body });
    refreshGroups();
    onSaved();
  });
  return (
    <Stack gap="xl">
      <DraftNotice form={form} />
      <FormTextField control={form.control} name="name" label={t('name')} />
      <Button label={t('common:save')} busy={form.formState.isSubmitting} onPress={save} />
    </Stack>
  );
}
