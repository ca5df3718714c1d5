import type { accountPrompt as english } from '../en/accountPrompt';

export const accountPrompt: typeof english = {
  title: '保存するにはログインが必要です',
  signIn: 'ログイン',
};
