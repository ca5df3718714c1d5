import {
  drawWords,
  matchesOnCourt,
  sideLabel,
  winnerOfMatch,
  type Language,
  type LiveDivision,
} from '@hanekumi/shared';
import { publishPlacings } from '../../modules/tournaments/placings.service';
import {
  changeDraw,
  getMatchReference,
  recordScores,
  type PlayProblem,
  type TypedScore,
} from '../../modules/tournaments/play.service';
import type { FormValues } from '../readForm';
import { redirect } from '../replies';
import type { ConsoleSection } from '../section';
import { commonTexts } from '../texts';
import { requestedMatch, requestedPlay, tournamentPath } from '../tournaments/requested';
import { CorrectionPage } from './CorrectionPage';
import { CourtsPage } from './CourtsPage';
import { readMatchForm } from './matchForm';
import { MatchPage } from './MatchPage';
import { PlacingsPage } from './PlacingsPage';
import { playStyles } from './playStyles';
import { playTexts } from './playTexts';
import { scoreFieldName, typedScores } from './scoreFields';

/** A single score names its winner, which shows at once if it was typed the wrong way round. */
function savedNotice(
  divisions: LiveDivision[],
  [score, ...more]: TypedScore[],
  language: Language,
): string | undefined {
  const t = playTexts[language];
  if (more.length > 0) return t.savedMany(more.length + 1);
  const division = divisions.find(({ id }) => id === score?.divisionId);
  const match = score && division?.draw.matches[score.match - 1];
  if (!division || !match) return undefined;
  const winner = sideLabel(division, { entrantId: winnerOfMatch(match) }, language);
  return t.wonBy(drawWords[language].match(match.number), winner);
}

/** The first problem also heads the form, since a match that someone else scored has no field left. */
function scoreErrors(
  scores: TypedScore[],
  problems: (PlayProblem | null)[],
  language: Language,
): Record<string, string> {
  const t = playTexts[language];
  const errors: Record<string, string> = {};
  for (const [index, score] of scores.entries()) {
    const problem = problems[index];
    if (!problem) continue;
    errors[scoreFieldName(score)] = t.problems[problem];
    errors[''] ??= t.nothingSaved(drawWords[language].match(score.match), t.problems[problem]);
  }
  return errors;
}

/** A match that is on court but had no score field in `body` was called after that page loaded. */
function findNewlyCalledCourts(divisions: LiveDivision[], body: FormValues): number[] {
  if (body.afterwards !== 'call') return [];
  return matchesOnCourt(divisions).flatMap(({ division, match }) => {
    const fieldName = scoreFieldName(getMatchReference({ division, match }));
    return fieldName in body ? [] : (match.court ?? []);
  });
}

export const playSection: ConsoleSection = {
  styles: playStyles,
  routes: {
    'GET /admin/tournaments/:tournamentId/courts': async (request) => (
      <CourtsPage {...await requestedPlay(request)} />
    ),

    'POST /admin/tournaments/:tournamentId/courts': async (request) => {
      const { context, id, body, language } = request;
      const scores = typedScores(body);
      const problems = await recordScores(context.db, id('tournamentId'), scores, {
        callNext: body.afterwards === 'call',
      });
      const page = await requestedPlay(request);
      if (problems) {
        const form = { values: body, errors: scoreErrors(scores, problems, language) };
        return body.afterwards ? (
          <CourtsPage {...page} courtsForm={form} />
        ) : (
          <CourtsPage {...page} waitingForm={form} />
        );
      }
      const calledCourts = findNewlyCalledCourts(page.divisions, body);
      const query = calledCourts.length > 0 ? `?called=${calledCourts.join('-')}` : '';
      return redirect(
        tournamentPath(page.tournament, `courts${query}`),
        savedNotice(page.divisions, scores, language),
      );
    },

    'GET /admin/tournaments/:tournamentId/draws/:divisionId/match': async (request) => (
      <MatchPage {...await requestedMatch(request)} />
    ),

    'POST /admin/tournaments/:tournamentId/draws/:divisionId/match': async (request) => {
      const { context, body, language } = request;
      const t = playTexts[language];
      const page = await requestedMatch(request);
      const read = readMatchForm(request, page);
      if ('form' in read) return <MatchPage {...page} form={read.form} />;

      const expected = { sidesKey: body.sidesKey, approval: body.approval };
      const answer = await changeDraw(context.db, page.division, read.change, expected);
      if (answer && 'problem' in answer)
        return <MatchPage {...page} refusal={t.problems[answer.problem]} />;
      if (answer)
        return <CorrectionPage {...page} {...answer} change={read.change} posted={body} />;
      return page.match.score
        ? redirect(tournamentPath(page.tournament, 'draws', page.division.id), t.corrected)
        : redirect(tournamentPath(page.tournament, 'courts'), commonTexts[language].saved);
    },

    'GET /admin/tournaments/:tournamentId/placings': async (request) => (
      <PlacingsPage {...await requestedPlay(request)} />
    ),

    'POST /admin/tournaments/:tournamentId/placings': async ({ context, id }) => {
      // The page says whether the placings are now published, and if not, what is left to play.
      await publishPlacings(context.db, id('tournamentId'));
      return redirect(tournamentPath({ id: id('tournamentId') }, 'placings'));
    },
  },
};
