import {
  idSchema,
  joinOpponents,
  localDay,
  matchFields,
  recordedNameSchema,
  recordedPointsSchema,
  splitOpponents,
  type RecordOf,
} from '@hanekumi/shared';
import { z } from 'zod';

export type MatchDetails = Pick<RecordOf<'match'>, Exclude<keyof typeof matchFields, 'source'>>;

const points = recordedPointsSchema.nullable();

/** A game may be left blank, but not half filled in. */
const gameSchema = z.object({ mine: points, theirs: points }).check(({ value, issues }) => {
  if ((value.mine === null) === (value.theirs === null)) return;
  const path = [value.mine === null ? 'mine' : 'theirs'];
  issues.push({ code: 'invalid_type', expected: 'number', input: null, path });
});

export const BLANK_GAME = { mine: null, theirs: null };

export const matchFormSchema = z.object({
  date: matchFields.date,
  kind: matchFields.kind,
  partner: recordedNameSchema,
  opponent: recordedNameSchema.min(1),
  secondOpponent: recordedNameSchema,
  games: z.array(gameSchema),
  notes: matchFields.notes,
  tournamentId: matchFields.tournamentId,
});
export type MatchFormInput = z.input<typeof matchFormSchema>;
export type MatchFormOutput = z.output<typeof matchFormSchema>;

export function toMatchForm({
  date,
  kind,
  notes,
  tournamentId,
  ...match
}: MatchDetails): MatchFormInput {
  const [opponent = '', ...others] =
    kind === 'singles' ? [match.opponents] : splitOpponents(match.opponents);
  const games = match.scores.map(([mine, theirs]) => ({ mine, theirs }));
  return {
    date,
    kind,
    notes,
    tournamentId,
    partner: match.partner ?? '',
    opponent,
    secondOpponent: joinOpponents(others),
    games: games.length > 0 ? games : [BLANK_GAME],
  };
}

export function filledScores(games: MatchFormInput['games']): MatchDetails['scores'] {
  return games.flatMap(
    ({ mine, theirs }) => matchFields.scores.safeParse([[mine, theirs]]).data ?? [],
  );
}

export function fromMatchForm(values: MatchFormOutput): MatchDetails {
  const { partner, opponent, secondOpponent, games, ...rest } = values;
  const inPairs = values.kind !== 'singles';
  return {
    ...rest,
    partner: inPairs && partner ? partner : null,
    opponents: inPairs ? joinOpponents([opponent, secondOpponent]) : opponent,
    scores: filledScores(games),
  };
}

/** The query of a link to a new match. A part that makes no sense is left for the user to fill in. */
export const matchPrefillSchema: z.ZodType<MatchDetails> = z.object({
  date: matchFields.date.catch(() => localDay()),
  kind: matchFields.kind.catch('doubles'),
  partner: z.string().catch(''),
  opponents: z.string().catch(''),
  scores: z
    .string()
    .transform((games): unknown => games.split(',').map((game) => game.split('-').map(Number)))
    .pipe(matchFields.scores)
    .catch([]),
  notes: z.string().catch(''),
  tournamentId: idSchema.nullable().catch(null),
});
