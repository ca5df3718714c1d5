import { contract } from '@hanekumi/shared';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import { requestCode } from '../../services/accounts/emailSignIn';
import { FormTextField } from '../form';
import { Button } from '../ui';

export function EmailForm({ email }: { email: string }): ReactElement {
  const { t } = useTranslation('accounts', { keyPrefix: 'signIn' });
  const form = useSchemaForm(contract.requestSignInCode.body, { email });
  const send = form.submit((values) => requestCode(values.email));
  return (
    <>
      <FormTextField
        control={form.control}
        name="email"
        label={t('email')}
        hint={t('emailHint')}
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="send"
        onSubmitEditing={() => void send()}
      />
      <Button label={t('sendCode')} busy={form.formState.isSubmitting} onPress={send} />
    </>
  );
}
