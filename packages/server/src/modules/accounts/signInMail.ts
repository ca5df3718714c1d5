import { SIGN_IN_CODE_MINUTES, type Language } from '@hanekumi/shared';
import type { Mail } from '../../adapters/mailer';

export const signInMail: Record<Language, (code: string) => Omit<Mail, 'to'>> = {
  ja: (code) => ({
    subject: '【羽組】ログイン用の確認コード',
    text: [
      `確認コード: ${code}`,
      `${SIGN_IN_CODE_MINUTES}分以内に入力してください。`,
      'お心当たりがない場合は、このメールを破棄してください。',
    ].join('\n\n'),
  }),
  en: (code) => ({
    subject: 'Your Hanekumi sign-in code',
    text: [
      `Your code: ${code}`,
      `Enter it within ${SIGN_IN_CODE_MINUTES} minutes.`,
      'If you did not ask for it, you can ignore this e-mail.',
    ].join('\n\n'),
  }),
};
