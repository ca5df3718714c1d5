import {
  getPlayerName,
  getRoundView,
  pairingHeadline,
  placeInRound,
  type CourtView,
  type PairingParticipant,
  type PairingSession,
} from '@hanekumi/shared';
import { formats } from '../formats';
import { currentLanguage, i18n } from '../i18n';

export function formatList(items: (string | number)[]): string {
  return items.join(i18n.t('pairings:separator.list'));
}

export function formatNames(players: PairingParticipant[]): string {
  return formatList(players.map(({ name }) => name));
}

export function formatPair(names: string[]): string {
  return names.join(i18n.t('pairings:separator.pair'));
}

export function formatTeam(team: PairingParticipant[]): string {
  return formatPair(team.map(({ name }) => name));
}

export function formatGame({ teams }: CourtView): string {
  return teams.map(formatTeam).join(` ${i18n.t('pairings:versus')} `);
}

/** Formats ascending 0-based indexes as 1-based ranges: `[0, 1, 2, 5]` gives `1–3, 6`. */
export function formatRoundRanges(roundIndexes: number[]): string {
  const starts = roundIndexes.filter((index) => !roundIndexes.includes(index - 1));
  const ends = roundIndexes.filter((index) => !roundIndexes.includes(index + 1));
  return formatList(
    starts.map((start, rangeIndex) => {
      const end = ends[rangeIndex]!;
      return start === end ? start + 1 : `${start + 1}–${end + 1}`;
    }),
  );
}

export function formatSessionTitle(session: PairingSession): string {
  const { title, heldAt } = pairingHeadline(session);
  return `${title ?? i18n.t('pairings:title')} · ${formats[currentLanguage()].day(heldAt)}`;
}

/** For example "Round 3: court 2, with Aiko". */
export function formatAssignment(
  session: PairingSession,
  roundIndex: number,
  playerId: string,
): string {
  const assignment = placeInRound(session, roundIndex, playerId);
  const round = roundIndex + 1;
  if (assignment.kind !== 'court') return i18n.t(`pairings:mine.${assignment.kind}`, { round });
  const partner = getPlayerName(session, assignment.partner);
  return i18n.t('pairings:mine.court', { round, court: assignment.court + 1, partner });
}

function formatRound(session: PairingSession, roundIndex: number): string {
  const { roundNumber, courts, resting } = getRoundView(session, roundIndex);
  const lines = [
    i18n.t('pairings:round', { round: roundNumber }),
    ...courts.map(
      (court) => `${i18n.t('pairings:court', { court: court.courtNumber })}: ${formatGame(court)}`,
    ),
  ];
  if (resting.length > 0) lines.push(`${i18n.t('pairings:resting')}: ${formatNames(resting)}`);
  return lines.join('\n');
}

/** Plain text for a chat. Without `roundIndexes` it covers every round. */
export function formatPlanText(
  session: PairingSession,
  roundIndexes: number[] = [...session.result.keys()],
): string {
  const rounds = roundIndexes.map((roundIndex) => formatRound(session, roundIndex));
  return [formatSessionTitle(session), ...rounds].join('\n\n');
}
