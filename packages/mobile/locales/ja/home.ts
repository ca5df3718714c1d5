import type { home as english } from '../en/home';

export const home: typeof english = {
  greeting: '{{name}}さん',
  quickActions: 'クイック操作',
  actions: {
    pairings: '組み合わせ',
    scoreboard: 'スコア',
    timer: 'タイマー',
    board: '作戦ボード',
    shuttle: 'シャトル',
    match: '試合記録',
    cost: '費用',
    rackets: 'ラケット',
    handbook: 'ルール',
    video: '動画',
  },
  month: { title: '今月', results: '成績', tally: '{{won}}勝{{lost}}敗', spending: '費用' },
  activity: '最近の記録',
  noActivity: 'まだ記録がありません',
  noActivityHint: '最近の試合と費用がここに並びます。',
  allMatches: '試合の一覧',
  allCosts: '費用の一覧',
};
