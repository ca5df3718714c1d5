import { commitImport, getImport, holdImport } from '../../modules/imports/imports.service';
import { readTableFile } from '../../modules/imports/readTableFile';
import { readForm } from '../readForm';
import { csvDownload, redirect } from '../replies';
import type { ConsoleHandler, ConsoleRoutes } from '../section';
import type { Importer } from './importer';
import { importTexts } from './importTexts';
import { PreviewPage } from './PreviewPage';
import { UploadPage } from './UploadPage';

/** The three steps of every import: upload, preview, then save all of it or none. */
export function importRoutes<Options, Field extends string, Item>(
  importer: Importer<Options, Field, Item>,
): ConsoleRoutes {
  const { path } = importer;

  const template: ConsoleHandler = ({ language }) =>
    csvDownload('template.csv', importer.template[language]);

  const upload: ConsoleHandler = async ({ context, language, body, file }) => {
    const t = importTexts[language];
    const { data: options, form } = readForm(importer.optionsSchema, { body, language });
    if (form) return <UploadPage importer={importer} form={form} />;
    if (!file) {
      return <UploadPage importer={importer} form={{ values: body, errors: { file: t.noFile } }} />;
    }

    const { problems, ...reading } = await readTableFile(file, importer.format(options));
    const [problem] = problems;
    if (problem?.location.row) {
      return <UploadPage importer={importer} form={{ values: body }} rowProblems={problems} />;
    }
    if (problem) {
      const errors = { '': t.notImported, file: problem.text[language] };
      return <UploadPage importer={importer} form={{ values: body, errors }} />;
    }
    const id = await holdImport(context.db, path, { ...reading, fileName: file.name });
    return redirect(`${path}/${id}`);
  };

  const preview: ConsoleHandler = async ({ context: { db }, language, id }) => {
    const pending = await getImport<Item>(db, { id: id('importId'), importer: path });
    return (
      <PreviewPage
        importer={importer}
        pending={pending}
        newCount={await importer.countNew(db, pending.items)}
        columns={importer.previewColumns(language)}
      />
    );
  };

  const commit: ConsoleHandler = async ({ context: { db }, language, id }) => {
    const count = await commitImport(db, { id: id('importId'), importer: path }, importer.save);
    return redirect(importer.listPath, importTexts[language].imported(count));
  };

  return {
    [`GET ${path}`]: () => <UploadPage importer={importer} />,
    [`POST ${path}`]: upload,
    [`GET ${path}/template.csv`]: template,
    [`GET ${path}/:importId`]: preview,
    [`POST ${path}/:importId`]: commit,
  };
}
