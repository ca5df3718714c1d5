import type * as english from '../en/pairings';

export const pairingErrorTexts: typeof english.pairingErrorTexts = {
  conflict: '予定または組み合わせが変更されています。組み合わせを開いて見比べてください。',
  too_many_pairings: '保存できる組み合わせは5,000件までです。不要なものを削除してください。',
};
