import { defineTexts } from '../texts';

export const rankingTexts = defineTexts({
  en: {
    menuLabel: 'Ranking',
    title: 'Senior ranking',
    subtitle: 'Computed from imported senior results. The app calls it unofficial.',
    finals: 'Finals',
    finalsHint: 'The app counts down to this day, above the ranking.',
    name: 'Name',
    date: 'Date',
    guidelines: 'Guidelines',
    url: 'Official page',
    confirmDelete: 'Remove the finals card from the app?',
    points: 'Points table',
    pointsHint:
      'Each player of a pair earns the full points. A change applies to every season at once.',
    morePointsThanBetter: 'This cannot be more than a better placing earns.',
  },
  ja: {
    menuLabel: 'ランキング',
    title: 'シニアランキング',
    subtitle: '取り込んだシニア大会の結果から集計します。アプリには非公式と表示されます。',
    finals: 'ファイナルズ',
    finalsHint: 'アプリのランキングの上に、開催日までのカウントダウンを表示します。',
    name: '大会名',
    date: '開催日',
    guidelines: '大会要項',
    url: '公式ページ',
    confirmDelete: 'ファイナルズの案内をアプリから削除しますか？',
    points: 'ポイント表',
    pointsHint:
      'ダブルスでは、2人それぞれに同じポイントが入ります。変更はすべての年度にすぐ反映されます。',
    morePointsThanBetter: '上位の成績より多いポイントは設定できません。',
  },
});
