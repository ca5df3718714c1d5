import { hasErrorCode, signInCodeSchema } from '@hanekumi/shared';
import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import { requestCode, signInWithCode } from '../../services/accounts/emailSignIn';
import { toastError } from '../../services/errorText';
import { FormTextField } from '../form';
import { Button, Row, Text, toast } from '../ui';

const codeSchema = z.object({ code: signInCodeSchema });

interface CodeFormProps {
  email: string;
  onChangeAddress: () => void;
}

export function CodeForm({ email, onChangeAddress }: CodeFormProps): ReactElement {
  const { t } = useTranslation('accounts', { keyPrefix: 'signIn' });
  const form = useSchemaForm(codeSchema, { code: '' });
  const verify = form.submit(({ code }) =>
    signInWithCode(email, code).catch((error: unknown) => {
      if (!hasErrorCode(error, 'code_wrong') && !hasErrorCode(error, 'code_expired')) throw error;
      form.setError('code', { message: error.code });
    }),
  );
  const resend = useMutation({
    mutationFn: () => requestCode(email),
    onSuccess() {
      form.reset();
      toast.success(t('resent'));
    },
    onError: toastError,
  });

  return (
    <>
      <Text>{t('codeSent', { email })}</Text>
      <FormTextField
        control={form.control}
        name="code"
        label={t('code')}
        hint={t('codeHint')}
        inputMode="numeric"
        autoComplete="one-time-code"
        autoFocus
        onSubmitEditing={() => void verify()}
      />
      <Button label={t('action')} busy={form.formState.isSubmitting} onPress={verify} />
      <Row wrap justify="center">
        <Button
          compact
          variant="text"
          label={t('resend')}
          busy={resend.isPending}
          onPress={() => resend.mutate()}
        />
        <Button compact variant="text" label={t('changeAddress')} onPress={onChangeAddress} />
      </Row>
    </>
  );
}
