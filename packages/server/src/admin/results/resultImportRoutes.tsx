import {
  ageBracketName,
  daySchema,
  disciplineName,
  placementLabel,
  textSchema,
  type Language,
} from '@hanekumi/shared';
import type { ReactElement } from 'react';
import { z } from 'zod';
import {
  RESULT_TEXT_LIMIT,
  resultFile,
  seniorResultFile,
  type ImportedResult,
} from '../../modules/results/resultFile';
import { countNewResults, importResults } from '../../modules/results/resultImport.service';
import { importRoutes } from '../imports/importRoutes';
import { formatDay } from '../texts';
import { Columns, TextField, useTexts, type TableColumn } from '../ui';
import { PlayersCell } from './PlayersCell';
import { resultTexts } from './resultTexts';

function OptionFields(): ReactElement {
  const t = useTexts(resultTexts);
  return (
    <Columns>
      <TextField name="tournament" label={t.tournament} hint={t.onlyIfAbsent} optional />
      <TextField name="date" type="date" label={t.date} hint={t.onlyIfAbsent} optional />
    </Columns>
  );
}

function previewColumns(language: Language): TableColumn<ImportedResult>[] {
  const t = resultTexts[language];
  return [
    { heading: t.players, cell: ({ players }) => <PlayersCell players={players} /> },
    { heading: t.placing, cell: ({ placement }) => placementLabel(placement, language) },
    {
      heading: t.division,
      cell: ({ division, senior }) =>
        senior ? (
          <>
            {ageBracketName(senior.ageBracket, language)}{' '}
            {disciplineName(senior.discipline, language)}
            <small>{t.season(senior.season)}</small>
          </>
        ) : (
          division
        ),
    },
    {
      heading: t.tournament,
      cell: ({ tournament }) => (
        <p>
          {tournament.name}
          <small>{formatDay(tournament.date, language)}</small>
        </p>
      ),
    },
  ];
}

const { en, ja } = resultTexts;

const anyResults = {
  listPath: '/admin/results',
  OptionFields,
  optionsSchema: z.object({
    tournament: textSchema(RESULT_TEXT_LIMIT.maxLength).optional(),
    date: daySchema.optional(),
  }),
  previewColumns,
  countNew: countNewResults,
  save: importResults,
};

export const resultImportRoutes = importRoutes({
  ...anyResults,
  path: '/admin/results/import',
  format: resultFile,
  texts: {
    en: { title: en.import, listTitle: en.title, columnsHint: en.columnsHint },
    ja: { title: ja.import, listTitle: ja.title, columnsHint: ja.columnsHint },
  },
  template: {
    en: [
      ['tournament', 'date', 'division', 'placing', 'name', 'partner', 'club'],
      ['City Open', '2026-05-10', 'Mixed doubles', 'Top 8', 'Ken Sato', 'Emi Ito', 'Aoba BC'],
    ],
    ja: [
      ['大会名', '開催日', '種目', '順位', '氏名', '所属'],
      ['市民大会', '2026/5/10', '混合ダブルス', 'ベスト8', '佐藤 健・伊藤 恵美', '青葉BC'],
    ],
  },
});

export const seniorImportRoutes = importRoutes({
  ...anyResults,
  path: '/admin/results/import-senior',
  format: seniorResultFile,
  texts: {
    en: { title: en.importSenior, listTitle: en.title, columnsHint: en.seniorColumnsHint },
    ja: { title: ja.importSenior, listTitle: ja.title, columnsHint: ja.seniorColumnsHint },
  },
  template: {
    en: [
      ['tournament', 'date', 'division', 'placing', 'name', 'prefecture'],
      ['Senior Championship', '2026-11-21', '45MS', '1', 'Ken Sato', 'Tokyo'],
    ],
    ja: [
      ['大会名', '開催日', '種目', '順位', '氏名', '都道府県'],
      ['シニア選手権', '2026/11/21', '45歳以上男子シングルス', '優勝', '佐藤 健', '東京'],
    ],
  },
});
