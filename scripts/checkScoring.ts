import { readFileSync } from 'node:fs';
import { z } from 'zod';
import type { Comparison } from './scoring/comparison';
import { compareObservedMatch, observedMatchSchema } from './scoring/observedMatches';
import { compareReferenceMatch, referenceMatchSchema } from './scoring/referenceMatches';

const MAX_PRINTED_MISMATCHES = 20;

/** Prints the result and returns the number of mismatches. */
function checkMatches<Match extends { games: { rallies: string }[] }>(
  matches: Match[],
  compareMatch: (match: Match) => Iterable<Comparison>,
): number {
  const mismatches = matches.flatMap((match, index) =>
    [...compareMatch(match)]
      .filter(({ expected, actual }) => actual !== expected)
      .map(
        ({ location, expected = '', actual }) =>
          `match ${index + 1}, ${location}: expected "${expected}", got "${actual}"`,
      ),
  );
  for (const mismatch of mismatches.slice(0, MAX_PRINTED_MISMATCHES)) console.error(mismatch);

  const rallyCount = matches
    .flatMap((match) => match.games)
    .reduce((sum, game) => sum + game.rallies.length, 0);
  console.log(`${matches.length} matches, ${rallyCount} rallies, ${mismatches.length} mismatches`);
  return mismatches.length;
}

function checkFile(path: string | undefined): number {
  if (!path) throw new Error('Usage: npm run check:scoring -- FILE');
  const content: unknown = JSON.parse(new TextDecoder().decode(readFileSync(path)));
  if (Array.isArray(content)) {
    return checkMatches(z.array(observedMatchSchema).min(1).parse(content), compareObservedMatch);
  }
  const { matches } = z.object({ matches: z.array(referenceMatchSchema).min(1) }).parse(content);
  return checkMatches(matches, compareReferenceMatch);
}

try {
  process.exitCode = checkFile(process.argv[2]) === 0 ? 0 : 1;
} catch (error) {
  console.error(error instanceof z.ZodError ? z.prettifyError(error) : String(error));
  process.exitCode = 2;
}
