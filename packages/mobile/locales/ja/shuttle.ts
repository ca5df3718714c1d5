import type { shuttle as english } from '../en/shuttle';

export const shuttle: typeof english = {
  title: 'シャトル番号ガイド',
  suggested: 'おすすめのスピード番号',
  number: '{{speed}}番',
  alternative: '（または{{speed}}番）',
  temperature: '気温',
  degrees: '{{celsius}}℃',
  locate: '現在地の気温を使う',
  source: {
    reading: { title: '現在地の気温を取得しています', hint: 'スライダーでも設定できます。' },
    found: {
      title: '現在地の外気温は{{celsius}}℃',
      hint: '体育館の室温とは異なることがあります。スライダーで合わせてください。',
    },
    denied: {
      title: '気温を取得できません',
      hint: 'スライダーで設定するか、端末の設定で位置情報を許可してください。',
    },
    failed: {
      title: '気温を取得できません',
      hint: 'スライダーで室温を設定するか、もう一度お試しください。',
    },
  },
  caveat: 'あくまで目安です。試し打ちの結果と大会の規定を優先してください。',
  makers: 'メーカーの適正温度',
  makersNote:
    '国内で販売されているシャトルの公表値です。このガイドの早見表とは異なるため、筒の表示も確認してください。',
  table: 'このガイドの早見表',
  range: { from: '{{from}}℃以上', between: '{{from}}〜{{to}}℃', below: '{{limit}}℃未満' },
};
