import { addMonths } from 'date-fns/addMonths';
import { parseISO } from 'date-fns/parseISO';
import { localDay, monthOfDay } from '../days';
import { isWithinTop, type Placement } from './placement';

interface ParticipationReport {
  firstMonth: string;
  lastMonth: string;
  months: { month: string; tournaments: number }[];
  tournaments: number;
  topFours: number;
  titles: number;
}

interface Finish {
  tournamentId: string;
  date: string;
  placement: Placement;
}

/** Two divisions of one tournament count once. */
const countTournaments = (finishes: Finish[]): number =>
  new Set(finishes.map(({ tournamentId }) => tournamentId)).size;

/** The twelve months that end `yearsBack` years before `thisMonth`. */
export function participationReport(
  finishes: readonly Finish[],
  thisMonth: string,
  yearsBack: number,
): ParticipationReport {
  const monthAt = (index: number): string =>
    monthOfDay(localDay(addMonths(parseISO(thisMonth), index - 11 - yearsBack * 12)));
  const byMonth = Array.from({ length: 12 }, (_, index) => {
    const month = monthAt(index);
    return { month, own: finishes.filter(({ date }) => monthOfDay(date) === month) };
  });
  const inPeriod = byMonth.flatMap(({ own }) => own);
  return {
    firstMonth: monthAt(0),
    lastMonth: monthAt(11),
    months: byMonth.map(({ month, own }) => ({ month, tournaments: countTournaments(own) })),
    tournaments: countTournaments(inPeriod),
    topFours: inPeriod.filter(({ placement }) => isWithinTop(placement, 4)).length,
    titles: inPeriod.filter(({ placement }) => isWithinTop(placement, 1)).length,
  };
}
