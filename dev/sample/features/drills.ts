import { randomUUID } from 'node:crypto';
import { BOARD_FORMATIONS, type Board, type PersonalRecord, type RecordOf } from '@hanekumi/shared';
import type { SampleLoader } from '../sampleClub';

const { singles, doublesAttack, twoOnOne } = BOARD_FORMATIONS;

const BOARDS: Record<string, Board> = {
  'クリア・ドロップ・ヘアピン': {
    ...singles,
    path: [
      [1, 0.9],
      [1.2, 7.9],
      [4.8, 5.7],
      [5.2, 12.4],
    ],
  },
  スマッシュから前衛プッシュ: {
    ...doublesAttack,
    path: [
      [5.7, 3.6],
      [2.6, 7.5],
      [0.6, 3.8],
    ],
    arrows: [{ from: { x: 4, y: 11.9 }, to: { x: 2.8, y: 11 } }],
  },
  '2対1のオールショート': {
    ...twoOnOne,
    path: [
      [1.2, 5.2],
      [1, 12.3],
      [5, 5.2],
      [5.2, 8],
    ],
  },
};

export const drillSample: SampleLoader = async ({ organiser: { api } }) => {
  const made = { createdAt: new Date().toISOString(), generation: 0 };
  const drills = Object.entries(BOARDS).map(([name, board]): RecordOf<'drill'> => ({
    ...made,
    id: randomUUID(),
    type: 'drill',
    name,
    board,
  }));
  const menu: PersonalRecord = {
    ...made,
    id: randomUUID(),
    type: 'practiceMenu',
    name: 'ゲーム前のパターン練習',
    items: drills.map(({ id }) => ({ drillId: id, seconds: 300 })),
    restSeconds: 60,
  };
  for (const body of [...drills, menu])
    await api.saveRecord({ params: { recordId: body.id }, body });
};
