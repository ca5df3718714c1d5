import { countFinished, idSchema } from '@hanekumi/shared';
import type { ReactElement } from 'react';
import { z } from 'zod';
import { discardDraw, makeDraw } from '../../modules/tournaments/draws.service';
import { activeEntries } from '../../modules/tournaments/entries.service';
import { changeDraw } from '../../modules/tournaments/play.service';
import { CorrectionPage } from '../play/CorrectionPage';
import { playTexts } from '../play/playTexts';
import { readForm, type FormState } from '../readForm';
import { redirect } from '../replies';
import type { ConsoleRequest, ConsoleSection } from '../section';
import {
  requestedDivision,
  requestedDraw,
  requestedTournament,
  tournamentPath,
} from '../tournaments/requested';
import { TournamentFrame } from '../tournaments/TournamentFrame';
import { drawFormatSchema, readSeeds } from './drawForm';
import { DrawPage } from './DrawPage';
import { DrawSheets } from './DrawSheets';
import { drawStyles } from './drawStyles';
import { drawTexts } from './drawTexts';
import { NewDrawForm } from './NewDrawForm';

const rearrangementSchema = z.discriminatedUnion('type', [
  z.object({ type: z.literal('swap'), entrantIds: z.tuple([idSchema, idSchema]) }),
  z.object({ type: z.literal('winLot'), league: z.string(), entrantId: idSchema }),
  z.object({ type: z.literal('clearLot'), league: z.string() }),
]);

async function drawPage(
  request: ConsoleRequest,
  { form, refusal }: { form?: FormState; refusal?: string } = {},
): Promise<ReactElement> {
  const page = await requestedDivision(request);
  if (!page.division.drawn) {
    const entries = await activeEntries(request.context.db, page.division.id);
    return (
      <DrawPage {...page} refusal={refusal}>
        <NewDrawForm {...page} entries={entries} form={form} />
      </DrawPage>
    );
  }
  const drawn = await requestedDraw(request);
  return (
    <DrawPage
      {...page}
      refusal={refusal}
      discardable={countFinished(drawn.division.draw.matches) === 0}
    >
      <DrawSheets {...drawn} />
    </DrawPage>
  );
}

export const drawsSection: ConsoleSection = {
  styles: drawStyles,
  routes: {
    'GET /admin/tournaments/:tournamentId/draws': async (request) => {
      const tournament = await requestedTournament(request);
      const [first] = tournament.divisions;
      return first ? (
        redirect(tournamentPath(tournament, 'draws', first.id))
      ) : (
        <TournamentFrame tournament={tournament} tab="draws" />
      );
    },

    'GET /admin/tournaments/:tournamentId/draws/:divisionId': (request) => drawPage(request),

    'POST /admin/tournaments/:tournamentId/draws/:divisionId': async (request) => {
      const { context, body, language } = request;
      const t = drawTexts[language];
      const { tournament, division } = await requestedDivision(request);
      const { data: format, form } = readForm(drawFormatSchema, request);
      if (form) return drawPage(request, { form });
      const seedIds = readSeeds(body, await activeEntries(context.db, division.id));
      if (!seedIds) return drawPage(request, { form: { values: body }, refusal: t.badSeeds });

      const problem = await makeDraw(context.db, division.id, format, seedIds);
      if (problem)
        return drawPage(request, { form: { values: body }, refusal: t.problems[problem] });
      return redirect(tournamentPath(tournament, 'draws', division.id), t.made);
    },

    'POST /admin/tournaments/:tournamentId/draws/:divisionId/discard': async (request) => {
      const t = drawTexts[request.language];
      const { tournament, division } = await requestedDivision(request);
      const problem = await discardDraw(request.context.db, division.id);
      if (problem) return drawPage(request, { refusal: t.problems[problem] });
      return redirect(tournamentPath(tournament, 'draws', division.id), t.discarded);
    },

    'POST /admin/tournaments/:tournamentId/draws/:divisionId/change': async (request) => {
      const { context, body, language } = request;
      const { problems, corrected } = playTexts[language];
      const page = await requestedDraw(request);
      const { data: change } = readForm(rearrangementSchema, request);
      if (!change) return drawPage(request, { refusal: problems.notInDraw });

      const answer = await changeDraw(context.db, page.division, change, {
        approval: body.approval,
      });
      if (answer && 'problem' in answer)
        return drawPage(request, { refusal: problems[answer.problem] });
      if (answer) return <CorrectionPage {...page} {...answer} change={change} posted={body} />;
      const { swapped, lotRecorded } = drawTexts[language];
      const notice = { swap: swapped, winLot: lotRecorded, clearLot: corrected }[change.type];
      return redirect(tournamentPath(page.tournament, 'draws', page.division.id), notice);
    },
  },
};
