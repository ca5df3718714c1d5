import type { RecordOf, StrungRacket } from '@hanekumi/shared';
import { deleteRecords, deleteWithUndo, saveRecord } from './recordWrites';

/** The money was still spent, so restrings with a price stay, and show only as costs. */
export function deleteRacket({ racket, restrings }: StrungRacket): Promise<boolean> {
  return deleteRecords(racket, ...restrings.filter(({ costYen }) => costYen === null));
}

/** The restring stays in its racket's history, if there is still a racket to show it. */
export function deleteRestringCost(
  restring: RecordOf<'restring'>,
  racket: RecordOf<'racket'> | undefined,
): Promise<boolean> {
  if (!racket) return deleteRecords(restring);
  // A new generation stops an edit queued on another device from restoring the cost.
  const generation = restring.generation + 1;
  return deleteWithUndo(
    () => saveRecord({ ...restring, generation, costYen: null }),
    () => saveRecord({ ...restring, generation }),
  );
}
