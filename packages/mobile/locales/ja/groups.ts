export const groupErrorTexts = {
  owner_must_hand_over: '先にオーナーをほかのメンバーへ引き継いでください。',
  group_full: 'このグループは人数の上限に達しています。',
  too_many_groups: '参加できるグループは1人100件までです。先にどれかを退会してください。',
};
