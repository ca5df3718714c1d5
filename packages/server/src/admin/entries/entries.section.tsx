import { getEntryNamesSchema } from '@hanekumi/shared';
import type { ReactElement } from 'react';
import { z } from 'zod';
import {
  addEntries,
  getEntry,
  listEntries,
  renameEntry,
  withdrawEntry,
} from '../../modules/tournaments/entryList.service';
import { recordPayment } from '../../modules/tournaments/payments.service';
import type { EntryRow } from '../../modules/tournaments/tournamentQueries';
import { readForm } from '../readForm';
import { csvDownload, redirect } from '../replies';
import type { ConsoleRequest, ConsoleSection } from '../section';
import { commonTexts } from '../texts';
import {
  requestedDivision,
  requestedTournament,
  tournamentPath,
  type DivisionProps,
} from '../tournaments/requested';
import { entriesCsv } from './entriesCsv';
import { AddEntriesPage, EditEntryPage } from './EntryFormPages';
import { EntryListPage } from './EntryListPage';
import { entryStyles } from './entryStyles';
import { entryTexts } from './entryTexts';
import { readEntryLines } from './readEntryLines';

const linesSchema = z.object({ lines: z.string().max(100_000) });
const paymentSchema = z.object({ paidBy: z.enum(['transfer', 'desk']).nullable().default(null) });

async function requestedEntry(
  request: ConsoleRequest,
): Promise<DivisionProps & { entry: EntryRow }> {
  const entry = await getEntry(request.context.db, request.id('entryId'));
  return { ...(await requestedDivision(request, entry.divisionId)), entry };
}

export const entriesSection: ConsoleSection = {
  styles: entryStyles,
  routes: {
    'GET /admin/tournaments/:tournamentId/entries': async (request) => {
      const tournament = await requestedTournament(request);
      return (
        <EntryListPage
          tournament={tournament}
          entries={await listEntries(request.context.db, tournament.id)}
        />
      );
    },

    'GET /admin/tournaments/:tournamentId/entries.csv': async (request) => {
      const tournament = await requestedTournament(request);
      const entries = await listEntries(request.context.db, tournament.id);
      return csvDownload(
        `entries-${tournament.date}.csv`,
        entriesCsv(tournament, entries, request.language),
      );
    },

    'GET /admin/tournaments/:tournamentId/divisions/:divisionId/entries': async (request) => (
      <AddEntriesPage {...await requestedDivision(request)} />
    ),

    'POST /admin/tournaments/:tournamentId/divisions/:divisionId/entries': async (request) => {
      const page = await requestedDivision(request);
      const t = entryTexts[request.language];
      const refuse = (problem: keyof typeof t.problems, line?: number): ReactElement => {
        const lines = line ? t.onLine(line, t.problems[problem]) : t.problems[problem];
        return <AddEntriesPage {...page} form={{ values: request.body, errors: { lines } }} />;
      };

      const { data, form } = readForm(linesSchema, request);
      if (form) return <AddEntriesPage {...page} form={form} />;
      const read = readEntryLines(data.lines, page.division.kind);
      if ('problem' in read) return refuse(read.problem, read.line);
      const refusal = await addEntries(
        request.context.db,
        page.division.id,
        read.map(({ names }) => names),
      );
      if (refusal)
        return refuse(refusal.problem, 'index' in refusal ? read[refusal.index]?.line : undefined);
      return redirect(tournamentPath(page.tournament, 'entries'), t.added(read.length));
    },

    'GET /admin/tournaments/:tournamentId/entries/:entryId': async (request) => (
      <EditEntryPage {...await requestedEntry(request)} />
    ),

    'POST /admin/tournaments/:tournamentId/entries/:entryId': async (request) => {
      const page = await requestedEntry(request);
      const { data, form } = readForm(getEntryNamesSchema(page.division.kind), request);
      if (form) return <EditEntryPage {...page} form={form} />;
      await renameEntry(request.context.db, page.entry, data);
      return redirect(
        tournamentPath(page.tournament, `entries#${page.entry.id}`),
        commonTexts[request.language].saved,
      );
    },

    'POST /admin/tournaments/:tournamentId/entries/:entryId/payment': async (request) => {
      const page = await requestedEntry(request);
      const { data, form } = readForm(paymentSchema, request);
      if (form) return <EditEntryPage {...page} form={{ errors: form.errors }} />;
      await recordPayment(request.context.db, page.entry.id, data.paidBy);
      return redirect(tournamentPath(page.tournament, `entries#${page.entry.id}`));
    },

    'POST /admin/tournaments/:tournamentId/entries/:entryId/cancel': async (request) => {
      const page = await requestedEntry(request);
      const t = entryTexts[request.language];
      const problem = await withdrawEntry(request.context.db, page.entry);
      if (problem) return <EditEntryPage {...page} form={{ errors: { '': t.withdrawDrawn } }} />;
      return redirect(tournamentPath(page.tournament, 'entries'), t.withdrawn);
    },
  },
};
