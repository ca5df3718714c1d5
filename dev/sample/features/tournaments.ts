import { randomUUID } from 'node:crypto';
import { makeDraw } from '@hanekumi/server/src/modules/tournaments/draws.service';
import {
  addDivision,
  createTournament,
  updateTournament,
} from '@hanekumi/server/src/modules/tournaments/organising.service';
import { publishPlacings } from '@hanekumi/server/src/modules/tournaments/placings.service';
import { recordScores } from '@hanekumi/server/src/modules/tournaments/play.service';
import { addVenues } from '@hanekumi/server/src/modules/venues/venueEditing.service';
import { SCORING_PRESETS } from '@hanekumi/shared';
import type { SampleLoader } from '../sampleClub';
import { daysFromToday, playMatches, stageTournament } from '../stageTournament';

const ARENA = {
  kind: 'tournament',
  name: 'さくら市民アリーナ',
  address: '東京都さくら市中央1-1',
  lat: 35.6905,
  lng: 139.5601,
  phone: '',
  url: null,
  note: '',
} as const;

/** Four tournaments: one open, one entered on its organiser's page, one in play and one finished. */
export const tournamentsSample: SampleLoader = async ({
  dependencies: { db },
  group,
  organiser,
  members,
}) => {
  const [venueId] = await addVenues(db, [ARENA]);

  /** Both sample logins enter in the app, and then the tournament is moved to its real day. */
  async function stageEntered(
    day: number,
    staging: Parameters<typeof stageTournament>[1],
  ): Promise<{ tournamentId: string; divisionId: string; seedIds: string[] }> {
    const { tournamentId, divisionId, details } = await stageTournament(db, {
      venueId,
      ...staging,
    });
    const seedIds = [];
    for (const [index, { api, displayName }] of [organiser, ...members.slice(0, 1)].entries()) {
      const partnerName = members[index + 1]?.displayName;
      const body = { divisionId, playerName: displayName, partnerName, club: group.name };
      seedIds.push((await api.enterTournament({ params: { entryId: randomUUID() }, body })).id);
    }
    await updateTournament(db, tournamentId, { ...details, date: daysFromToday(day) });
    return { tournamentId, divisionId, seedIds };
  }

  const open = await stageTournament(db, {
    name: '第12回 さくらオープン',
    date: daysFromToday(24),
    deadline: daysFromToday(14),
    venueId,
    feeYen: 3000,
    notes:
      '受付 8:30、試合開始 9:00。予選リーグのあと、決勝トーナメントを行います。シャトルは主催者が用意します。',
    paymentInstructions: '当日、受付で現金でお支払いください。',
    division: { name: '一般ダブルス', capacity: 32 },
    pairs: 27,
  });
  await addDivision(db, open.tournamentId, {
    name: '50歳以上シングルス',
    kind: 'singles',
    capacity: 16,
    rule: SCORING_PRESETS['3x15'],
  });

  await createTournament(db, {
    name: 'みなとミックスダブルス交流大会',
    date: daysFromToday(38),
    deadline: daysFromToday(28),
    region: 'tokyo',
    kinds: ['mixed'],
    feeYen: 4000,
    entryUrl: 'https://example.com/entry',
  });

  const today = await stageEntered(0, {
    name: 'さくら市民バドミントン大会',
    division: { name: 'オープンダブルス' },
    pairs: 62,
  });
  await makeDraw(
    db,
    today.divisionId,
    { type: 'leaguesThenKnockout', leagues: 16, qualifiers: 2 },
    today.seedIds,
  );
  await playMatches(db, today.tournamentId, 76);
  await recordScores(db, today.tournamentId, [], { callNext: true });

  const finished = await stageEntered(-20, {
    name: 'さくら杯 クラブ親睦大会',
    division: { name: '一般ダブルス' },
    pairs: 9,
  });
  await makeDraw(
    db,
    finished.divisionId,
    { type: 'knockout', hasThirdPlaceMatch: true },
    finished.seedIds,
  );
  await playMatches(db, finished.tournamentId);
  await publishPlacings(db, finished.tournamentId);
};
