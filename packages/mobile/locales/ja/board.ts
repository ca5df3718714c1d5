import type { board as english } from '../en/board';

export const board: typeof english = {
  title: '作戦ボード',
  player: '選手{{label}}',
  shuttle: 'シャトル',
  tool: 'ツール',
  tools: { move: '移動', arrow: '矢印', shots: '配球' },
  hints: {
    move: '選手やシャトルをドラッグ',
    arrow: 'なぞって矢印を描きます',
    shots: '打つ先を順にタップ',
    playing: '停止すると編集できます',
  },
  clear: '矢印と配球を消す',
  play: '再生',
  stop: '停止',
  full: '配球は{{shots}}球、矢印は{{arrows}}本までです。',
  formation: '陣形を選ぶ',
  formations: {
    doublesServe: 'ダブルス：サービス',
    doublesAttack: 'ダブルス：トップ＆バック',
    doublesDefence: 'ダブルス：サイドバイサイド',
    singles: 'シングルス',
    twoOnOne: '2対1',
  },
  signInToSave: 'パターン練習はアカウントに保存されます。いまのボードはそのまま残ります。',
};
