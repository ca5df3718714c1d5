import { readTableFile } from '@hanekumi/server/src/modules/imports/readTableFile';
import { resultFile } from '@hanekumi/server/src/modules/results/resultFile';
import { importResults } from '@hanekumi/server/src/modules/results/resultImport.service';

/** Imports lines of `tournament,date,division,placing,names,club`. */
export async function addResults(server, lines, format = resultFile) {
  const bytes = Buffer.from(['tournament,date,division,placing,names,club', ...lines].join('\n'));
  const { items, problems } = await readTableFile({ name: 'results.csv', bytes }, format({}));
  if (problems.length > 0) throw problems[0];
  await importResults(server.db, items);
}
