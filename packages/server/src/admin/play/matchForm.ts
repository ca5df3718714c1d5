import {
  readScoreReport,
  type DrawChange,
  type DrawScore,
  type ScoreReport,
} from '@hanekumi/shared';
import { z } from 'zod';
import { readForm, typedNumber, type FormState } from '../readForm';
import type { ConsoleRequest } from '../section';
import type { MatchProps } from '../tournaments/requested';
import { playTexts } from './playTexts';

/** An outcome, followed by the winning side where the games cannot tell it. */
const endingSchema = z.enum([
  'played',
  'cancelled',
  'walkover0',
  'walkover1',
  'retired0',
  'retired1',
]);

export function endingOf({ outcome, winner }: DrawScore): string {
  return outcome === 'walkover' || outcome === 'retired' ? `${outcome}${winner}` : outcome;
}

function scoreReport(ending: z.infer<typeof endingSchema>, games: string): ScoreReport {
  if (ending === 'played' || ending === 'cancelled') return { outcome: ending, games };
  const outcome = ending.startsWith('walkover') ? 'walkover' : 'retired';
  return { outcome, games, winner: ending.endsWith('0') ? 0 : 1 };
}

export function readMatchForm(
  request: ConsoleRequest,
  { tournament, division, match }: MatchProps,
): { change: DrawChange } | { form: FormState } {
  const schema = z.discriminatedUnion('type', [
    z.object({
      type: z.literal('score'),
      ending: endingSchema,
      games: z.string().max(100).default(''),
    }),
    z.object({
      type: z.literal('call'),
      court: typedNumber(z.int().min(1).max(tournament.courts)),
    }),
    z.object({ type: z.literal('reopen') }),
  ]);
  const { data, form } = readForm(schema, request);
  if (form) return { form };
  if (data.type !== 'score') return { change: { ...data, match: match.number } };

  const read = readScoreReport(scoreReport(data.ending, data.games), division.rule);
  if ('score' in read) return { change: { type: 'score', match: match.number, score: read.score } };
  const games = playTexts[request.language].problems[read.problem];
  return { form: { values: request.body, errors: { games } } };
}
