import { importResults } from '@hanekumi/server/src/modules/results/resultImport.service';
import { localDay, readDivisionKind, type Placement } from '@hanekumi/shared';
import { subDays } from 'date-fns/subDays';
import type { SampleLoader } from '../sampleClub';

type Finish = [daysAgo: number, tournament: string, division: keyof typeof PAIRS, Placement];

const PAIRS = {
  '女子ダブルス 2部': ['佐藤 美咲', '中村 恵'],
  '混合ダブルス 2部': ['髙橋 健太', '佐藤 美咲'],
  '男子ダブルス 3部': ['高橋 健太', '伊藤 大輔'],
};

const FINISHES: Finish[] = [
  [18, '区民バドミントン大会', '混合ダブルス 2部', { type: 'place', rank: 2 }],
  [74, 'けやきカップ', '女子ダブルス 2部', { type: 'place', rank: 1 }],
  [74, 'けやきカップ', '男子ダブルス 3部', { type: 'top', rank: 8 }],
  [81, 'つばさオープン', '混合ダブルス 2部', { type: 'top', rank: 16 }],
  [165, '城西クラブ交流戦', '女子ダブルス 2部', { type: 'place', rank: 3 }],
  [235, '多摩の森ダブルス大会', '混合ダブルス 2部', { type: 'league', rank: 3 }],
  [298, 'あおば杯', '女子ダブルス 2部', { type: 'top', rank: 8 }],
  [438, 'けやきカップ', '女子ダブルス 2部', { type: 'place', rank: 3 }],
];

/** A year of results, confirmed but for the latest, which waits for its answer. */
export const resultsSample: SampleLoader = async ({ dependencies, group, organiser, members }) => {
  const results = FINISHES.map(([daysAgo, name, division, placement]) => ({
    tournament: { name, date: localDay(subDays(new Date(), daysAgo)), region: 'tokyo' as const },
    division,
    kind: readDivisionKind(division) ?? null,
    placement,
    players: PAIRS[division].map((name) => ({ name, club: group.name, prefecture: null })),
  }));
  await importResults(dependencies.db, results);

  for (const { api } of [organiser, ...members]) {
    for (const { id } of (await api.listMyResults()).slice(1)) {
      await api.answerResultMatch({ params: { resultId: id }, body: { confirmed: true } });
    }
  }
};
