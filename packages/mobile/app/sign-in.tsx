import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { CodeForm } from '../components/accounts/CodeForm';
import { EmailForm } from '../components/accounts/EmailForm';
import { SignedOutLinks } from '../components/accounts/SignedOutLinks';
import { SocialButtons } from '../components/accounts/SocialButtons';
import { PendingInviteNotice } from '../components/invites/PendingInviteNotice';
import { Card, Logo, Notice, Screen, Stack, Text } from '../components/ui';
import { useNow } from '../hooks/useNow';
import { discardPendingCode, usePendingSignIn } from '../store/pendingSignIn';
import { useSession } from '../store/session';

export default function SignInScreen(): ReactElement {
  const { t } = useTranslation(['accounts', 'common']);
  const expired = useSession((state) => state.expired);
  const { email, codeExpiresAt, loaded } = usePendingSignIn();
  const codeSent = codeExpiresAt > useNow().getTime();
  if (!loaded) return <Screen />;
  return (
    <Screen width="narrow">
      <Stack align="center" gap="sm" padding="lg">
        <Logo size={72} />
        <Text variant="display" role="heading" aria-level={1}>
          {t('common:appName')}
        </Text>
        <Text tone="secondary" align="center">
          {t('signIn.tagline')}
        </Text>
      </Stack>
      {expired && <Notice tone="caution" message={t('signIn.expired')} />}
      <PendingInviteNotice />
      {!codeSent && <SocialButtons />}
      <Card gap="lg">
        {codeSent ? (
          <CodeForm email={email} onChangeAddress={discardPendingCode} />
        ) : (
          <EmailForm email={email} />
        )}
      </Card>
      <SignedOutLinks />
    </Screen>
  );
}
