import { SIGN_IN_CODE_LENGTH, SIGN_IN_CODE_MINUTES, type ErrorCode } from '@hanekumi/shared';
import { defineTexts } from '../texts';

const englishErrorTexts: Partial<Record<ErrorCode, string>> = {
  code_wrong: 'That code is not right.',
  code_expired: 'That code has expired. Ask for a new one.',
  mail_failed: 'The e-mail could not be sent. Wait a moment and try again.',
  rate_limited: 'Too many tries. Wait a while and try again.',
  forbidden: 'This address is not an operator’s. Ask whoever runs the server to add it.',
};

export const signInTexts = defineTexts({
  en: {
    title: 'Sign in',
    intro: 'Enter an operator’s e-mail address, and we will send it a code.',
    email: 'E-mail address',
    sendCode: 'Send code',
    codeSent: (email: string) =>
      `We sent a ${SIGN_IN_CODE_LENGTH}-digit code to ${email}. It works for ${SIGN_IN_CODE_MINUTES} minutes.`,
    code: 'Code',
    startAgain: 'Ask for a new code',
    refusals: englishErrorTexts,
  },
  ja: {
    title: 'ログイン',
    intro: '運営者のメールアドレスを入力してください。確認コードをお送りします。',
    email: 'メールアドレス',
    sendCode: '確認コードを送信',
    codeSent: (email) =>
      `${email} に${SIGN_IN_CODE_LENGTH}桁の確認コードを送信しました。有効期限は${SIGN_IN_CODE_MINUTES}分です。`,
    code: '確認コード',
    startAgain: 'コードを送り直す',
    refusals: {
      code_wrong: '確認コードが正しくありません。',
      code_expired: '確認コードの有効期限が切れました。コードを送り直してください。',
      mail_failed: 'メールを送信できませんでした。しばらくしてからお試しください。',
      rate_limited: '試行回数が多すぎます。しばらくしてからお試しください。',
      forbidden:
        'このアドレスは運営者として登録されていません。サーバーの管理者に登録を依頼してください。',
    },
  },
});
