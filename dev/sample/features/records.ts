import { randomUUID } from 'node:crypto';
import { joinOpponents, localDay, sentRecordSchema, tensionToKg } from '@hanekumi/shared';
import { subDays } from 'date-fns/subDays';
import type { SampleLoader, SamplePerson } from '../sampleClub';

const RACKETS = [
  {
    name: 'アストロクス 88S（メイン）',
    stringName: 'BG66アルティマックス',
    lb: 24,
    daysAgo: [12, 71, 128],
  },
  { name: 'ナノフレア 700（予備）', stringName: 'エクスボルト63', lb: 23, daysAgo: [96, 183] },
];

const COSTS = [
  [2, 'shuttle', 5280, 'シャトル 1ダース'],
  [5, 'other', 1500, '区民大会の参加費'],
  [24, 'equipment', 990, 'グリップテープ'],
  [41, 'shuttle', 5280, 'シャトル 1ダース'],
  [80, 'equipment', 13_200, 'シューズ'],
  [112, 'shuttle', 4950, ''],
  [150, 'other', 3000, '体育館の回数券'],
] as const;

const SCORES = [
  '21-17 21-19',
  '15-21',
  '21-14',
  '19-21 21-16 22-20',
  '15-11',
  '18-21 17-21',
  '21-9',
];

async function addRecords(me: SamplePerson, others: SamplePerson[]): Promise<void> {
  const dayBefore = (days: number): string => localDay(subDays(new Date(), days));
  const nameAt = (index: number): string => others[index % 7]?.displayName ?? '';
  async function add(fields: object): Promise<string> {
    const identity = { id: randomUUID(), createdAt: new Date().toISOString(), generation: 0 };
    const body = sentRecordSchema.parse({ ...identity, ...fields });
    await me.api.saveRecord({ params: { recordId: body.id }, body });
    return body.id;
  }

  for (const { name, stringName, lb, daysAgo } of RACKETS) {
    const racketId = await add({ type: 'racket', name });
    const restring = { type: 'restring', racketId, stringName, tensionKg: tensionToKg(lb, 'lb') };
    for (const days of daysAgo) await add({ ...restring, date: dayBefore(days), costYen: 2420 });
  }
  for (const [days, category, amountYen, memo] of COSTS) {
    await add({ type: 'cost', date: dayBefore(days), category, amountYen, memo });
  }
  for (const [index, games] of [...SCORES, ...SCORES].entries()) {
    const singles = index % 5 === 4;
    await add({
      type: 'match',
      date: dayBefore(3 + Math.floor(index / 2) * 7),
      kind: singles ? 'singles' : 'doubles',
      partner: singles ? null : nameAt(index % 3),
      opponents: joinOpponents([nameAt(3 + (index % 2)), singles ? '' : nameAt(5 + (index % 2))]),
      scores: games.split(' ').map((game) => game.split('-').map(Number)),
    });
  }
}

export const recordsSample: SampleLoader = ({ organiser, members }) =>
  addRecords(organiser, members);
