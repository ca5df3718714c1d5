import { profileSchema } from '@hanekumi/shared';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import { useSignOut } from '../../hooks/accounts/useSignOut';
import { saveProfile } from '../../services/accounts/profile';
import { useAccount } from '../../store/session';
import { Button, Screen, Text } from '../ui';
import { PlayerFields } from './PlayerFields';

export function FirstProfile(): ReactElement {
  const { t } = useTranslation('accounts', { keyPrefix: 'welcome' });
  const account = useAccount();
  const form = useSchemaForm(profileSchema, { displayName: '' });
  const save = form.submit((profile) => saveProfile(account, profile));
  return (
    <Screen
      title={t('title')}
      width="narrow"
      onBack={useSignOut()}
      footer={<Button label={t('start')} busy={form.formState.isSubmitting} onPress={save} />}
    >
      <Text tone="secondary">{t('intro')}</Text>
      <PlayerFields control={form.control} />
    </Screen>
  );
}
