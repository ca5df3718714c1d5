import type { ReactElement } from 'react';
import type { FormState } from '../readForm';
import { BarePage, Button, Form, Hidden, LinkButton, Muted, TextField, useTexts } from '../ui';
import { signInTexts } from './signInTexts';

export const SIGN_IN_PATH = '/admin/sign-in';

export function EmailPage({ form }: { form?: FormState }): ReactElement {
  const t = useTexts(signInTexts);
  return (
    <BarePage title={t.title}>
      <Muted>{t.intro}</Muted>
      <Form action={SIGN_IN_PATH} state={form}>
        <TextField name="email" label={t.email} type="email" autoComplete="email" autoFocus />
        <Button>{t.sendCode}</Button>
      </Form>
    </BarePage>
  );
}

export function CodePage({ email, form }: { email: string; form?: FormState }): ReactElement {
  const t = useTexts(signInTexts);
  return (
    <BarePage title={t.title}>
      <Muted>{t.codeSent(email)}</Muted>
      <Form action={SIGN_IN_PATH} state={form}>
        <Hidden values={{ email }} />
        <TextField
          name="code"
          label={t.code}
          inputMode="numeric"
          autoComplete="one-time-code"
          autoFocus
        />
        <Button>{t.title}</Button>
      </Form>
      <LinkButton href={SIGN_IN_PATH} variant="quiet">
        {t.startAgain}
      </LinkButton>
    </BarePage>
  );
}
