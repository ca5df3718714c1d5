import { readScoreReport, type DrawChange, type DrawScore } from '@hanekumi/shared';
import { z } from 'zod';
import { readForm, typedNumber, type FormState } from '../readForm';
import type { ConsoleRequest } from '../section';
import type { MatchProps } from '../tournaments/requested';
import { playTexts } from './playTexts';

/** A key is an outcome, followed by the winning side where the games cannot tell it. */
const ENDINGS = {
  played: { outcome: 'played' },
  cancelled: { outcome: 'cancelled' },
  walkover0: { outcome: 'walkover', winner: 0 },
  walkover1: { outcome: 'walkover', winner: 1 },
  retired0: { outcome: 'retired', winner: 0 },
  retired1: { outcome: 'retired', winner: 1 },
  withdrawn0: { outcome: 'withdrawn', winner: 0 },
  withdrawn1: { outcome: 'withdrawn', winner: 1 },
} as const;

const endingSchema = z.enum(Object.keys(ENDINGS) as (keyof typeof ENDINGS)[]);

export function getEndingKey({ outcome, winner }: DrawScore): string {
  return outcome in ENDINGS ? outcome : `${outcome}${winner}`;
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

  const read = readScoreReport({ ...ENDINGS[data.ending], games: data.games }, division.rule);
  if ('score' in read) return { change: { type: 'score', match: match.number, score: read.score } };
  const games = playTexts[request.language].problems[read.problem];
  return { form: { values: request.body, errors: { games } } };
}
