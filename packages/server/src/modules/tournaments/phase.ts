import type { TournamentSummary } from '@hanekumi/shared';

interface Schedule {
  date: string;
  deadline: string | null;
  inAppEntry: boolean;
  entryUrl: string | null;
}

/** Entries stay open through the deadline's day, or without one until the eve of the tournament. */
export function tournamentPhase(
  { date, deadline, inAppEntry, entryUrl }: Schedule,
  today: string,
): TournamentSummary['phase'] {
  if (date <= today) return date === today ? 'today' : 'past';
  const takesEntries = inAppEntry || entryUrl !== null;
  return takesEntries && today <= (deadline ?? date) ? 'open' : 'upcoming';
}
