import { saveFinals } from '@hanekumi/server/src/modules/ranking/ranking.service';
import type { ImportedResult } from '@hanekumi/server/src/modules/results/resultFile';
import { importResults } from '@hanekumi/server/src/modules/results/resultImport.service';
import {
  ageBracketName,
  ageBrackets,
  disciplineName,
  disciplines,
  localDay,
  prefectures,
  readDivisionKind,
  seasonOf,
  tierPlacement,
  type RankingChoice,
} from '@hanekumi/shared';
import { addDays } from 'date-fns/addDays';
import type { SampleLoader } from '../sampleClub';
import { sampleVenueId } from '../venues';

const SURNAMES =
  '森 石川 前田 藤田 岡田 後藤 村上 近藤 坂本 青木 西村 福田 太田 三浦 藤井 岡本 松田 中川 原田'.split(
    ' ',
  );
const GIVEN_NAMES = {
  m: '修 浩 和夫 博之 哲也 秀樹 正人 直樹 豊 克彦 洋一'.split(' '),
  w: '裕子 恵子 明美 直美 京子 久美子 智子 純子 典子 香織 幸子'.split(' '),
};
const FINISHES = [1, 2, 4, 4, 8, 8, 8, 8];

const GUIDELINES = `種目：男女シングルス、男女ダブルス、混合ダブルス（30歳以上、5歳刻み）
出場資格：各年齢区分の上位8名（組）
競技方法：予選リーグののち決勝トーナメント。21点3ゲーム。
受付：8:30から
開会式：9:15から`;

function madeUpDivision(senior: RankingChoice): ImportedResult[] {
  const { season, ageBracket, discipline } = senior;
  const division = ageBracketName(ageBracket, 'ja') + disciplineName(discipline, 'ja');
  const seats = { ms: ['m'], ws: ['w'], md: ['m', 'm'], wd: ['w', 'w'], xd: ['m', 'w'] } as const;
  return FINISHES.map((top, position) => ({
    tournament: { name: `シニア選手権 ${season}`, date: `${season}-04-01`, region: null },
    division,
    kind: readDivisionKind(division) ?? null,
    placement: tierPlacement(top),
    senior,
    players: seats[discipline].map((gender, seat) => {
      const number = season * 3 + ageBracket * 4 + position * 2 + seat;
      const pick = <T>(list: readonly T[]): T | undefined => list[(number * 5) % list.length];
      const name = `${pick(SURNAMES)} ${pick(GIVEN_NAMES[gender])}`;
      return { name, club: '', prefecture: pick(prefectures) ?? null };
    }),
  }));
}

export const seniorRankingSample: SampleLoader = async ({ dependencies: { db } }) => {
  const thisSeason = seasonOf(localDay());
  const results = [thisSeason - 1, thisSeason].flatMap((season) =>
    ageBrackets.flatMap((ageBracket) =>
      disciplines.flatMap((discipline) => madeUpDivision({ season, ageBracket, discipline })),
    ),
  );
  await importResults(db, results);
  await saveFinals(db, {
    name: 'シニアバドミントン ファイナルズ',
    date: localDay(addDays(new Date(), 58)),
    venueId: await sampleVenueId(db, 'ベイサイドアリーナ'),
    guidelines: GUIDELINES,
    url: null,
  });
};
