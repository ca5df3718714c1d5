import { newGroupSchema } from '@hanekumi/shared';
import { randomUUID } from 'expo-crypto';
import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { DraftNotice, FormTextField } from '../../../components/form';
import { Button, Screen } from '../../../components/ui';
import { useSchemaForm } from '../../../hooks/useSchemaForm';
import { api } from '../../../services/api/api';
import { setCached } from '../../../services/api/queries';
import { refreshGroups } from '../../../services/groups/groupCache';

export default function NewGroupScreen(): ReactElement {
  const { t } = useTranslation('groups');
  const [id] = useState(randomUUID);
  const form = useSchemaForm(newGroupSchema, { id, name: '' }, { draft: 'group:new' });
  const create = form.submit(async (body) => {
    const group = await api.createGroup({ body });
    setCached('getGroup', { params: { groupId: group.id } }, group);
    refreshGroups();
    router.replace(`/groups/${group.id}`);
  });
  return (
    <Screen
      title={t('newTitle')}
      width="narrow"
      footer={
        <Button label={t('createConfirm')} busy={form.formState.isSubmitting} onPress={create} />
      }
    >
      <DraftNotice form={form} />
      <FormTextField
        control={form.control}
        name="name"
        label={t('name')}
        placeholder={t('namePlaceholder')}
        hint={t('newHint')}
        autoFocus
        enterKeyHint="done"
        onSubmitEditing={() => void create()}
      />
    </Screen>
  );
}
