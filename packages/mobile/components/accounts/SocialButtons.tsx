import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useApiQuery } from '../../hooks/useApiQuery';
import { signInWithProvider } from '../../services/accounts/socialSignIn';
import { toastError } from '../../services/errorText';
import { Button, Stack, Text } from '../ui';

export function SocialButtons(): ReactElement | null {
  const { t } = useTranslation('accounts', { keyPrefix: 'signIn' });
  const providers = useApiQuery('listSignInProviders').data;
  const signIn = useMutation({ mutationFn: signInWithProvider, onError: toastError });
  if (!providers?.length) return null;
  return (
    <Stack>
      {providers.map((provider) => (
        <Button
          key={provider.issuer}
          variant="outline"
          label={t('withProvider', { name: provider.name })}
          busy={signIn.isPending}
          onPress={() => signIn.mutate(provider)}
        />
      ))}
      <Text variant="small" tone="faint" align="center">
        {t('orByMail')}
      </Text>
    </Stack>
  );
}
