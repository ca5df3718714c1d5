import {
  findPrefecture,
  nameKey,
  readAgeBracket,
  readDiscipline,
  readDivisionKind,
  readPlacement,
  seasonOf,
  splitPlayers,
  type Placement,
  type PlayKind,
  type Prefecture,
  type RankingChoice,
  type WrittenPlayer,
} from '@hanekumi/shared';
import type { FileFormat } from '../imports/fileFormat';
import { FileProblem } from '../imports/FileProblem';
import type { FileRow } from '../imports/FileRow';
import { readDay, readYear } from '../imports/readDay';
import { affiliationOf, entrantKey } from './identifyResults';
import { resultColumns, type ResultField } from './resultColumns';
import type { ResultPlayer } from './results.tables';

export interface ImportedResult {
  tournament: { name: string; date: string; region: Prefecture | null };
  division: string;
  kind: PlayKind | null;
  placement: Placement;
  players: ResultPlayer[];
  senior?: RankingChoice;
}

/** For a file that gives these only in its title. */
interface ResultFileOptions {
  tournament?: string;
  date?: string;
}

type Row = FileRow<ResultField>;
type ResultFormat = FileFormat<ResultField, ImportedResult>;

export const RESULT_TEXT_LIMIT = { maxLength: 100 };

export const tournamentKey = ({ name, date }: { name: string; date: string }): string =>
  `${date} ${nameKey(name)}`;

/** Rows with one key are one entrant. Singles players who share a name differ by their club. */
export function fileRowKey(result: ImportedResult): string {
  const affiliation = result.players.length === 1 ? affiliationOf(result.players) : '';
  return `${tournamentKey(result.tournament)} ${entrantKey(result)} ${affiliation}`;
}

const oneLine = (row: Row, field: ResultField, text = row.text(field)): string =>
  row.limited(field, RESULT_TEXT_LIMIT, text).replace(/\n/g, ' ');

function readPlayers(row: Row): ResultPlayer[] {
  const cell = (field: ResultField): string => row.limited(field, RESULT_TEXT_LIMIT);
  const somePlayers = (): WrittenPlayer[] | undefined => {
    const players = splitPlayers(cell('players'));
    return players.length > 0 ? players : undefined;
  };
  const players = [
    ...row.read('players', somePlayers, '山田 太郎・鈴木 一郎'),
    ...splitPlayers(cell('partner')),
  ];
  /** A cell gives each player a value of their own, or one for all. */
  const valueFor = (seat: number, fields: ResultField[]): string => {
    const [shared = '', partners] = fields.map(cell);
    const each = shared.split(/\s*[/／・、\n]\s*/);
    return (seat > 0 && partners) || (each.length === players.length && each[seat]) || shared;
  };
  return players.map((player, seat) => {
    const club = player.club || valueFor(seat, ['club', 'partnerClub']);
    const prefecture = findPrefecture(valueFor(seat, ['prefecture', 'partnerPrefecture']));
    const clubAsPrefecture = findPrefecture(club);
    return {
      name: player.name,
      club: clubAsPrefecture ? '' : club,
      prefecture: prefecture ?? clubAsPrefecture ?? null,
    };
  });
}

/** Two joint third places in one cell would otherwise be imported as each other's partners. */
function checkPlayerCount({ kind, players }: ImportedResult): void {
  const maxCount = kind === 'singles' ? 1 : 2;
  if (kind === null || players.length <= maxCount) return;
  const names = players.map(({ name }) => name).join(' / ');
  throw new FileProblem({
    en: `The row has ${players.length} names (${names}), but this division takes ${maxCount}. Give each player or pair a row.`,
    ja: `この種目は${maxCount}名ですが、氏名が${players.length}名分あります（${names}）。選手・ペアごとに行を分けてください。`,
  });
}

function readResult(row: Row, options: ResultFileOptions): ImportedResult {
  const name = row.text('tournament') || options.tournament || row.required('tournament');
  const division = [
    oneLine(row, 'ageBracket'),
    oneLine(row, 'division', row.required('division')),
    oneLine(row, 'grade'),
  ]
    .filter(Boolean)
    .join(' ');
  return {
    tournament: {
      name: oneLine(row, 'tournament', name),
      date: (!row.text('date') && options.date) || row.read('date', readDay, '2026/5/10'),
      region: findPrefecture(row.text('region')) ?? null,
    },
    division,
    kind: readDivisionKind(division) ?? null,
    placement: row.read('placing', readPlacement, '優勝 / 準優勝 / 3位 / ベスト8 / 1 / Top 8'),
    players: readPlayers(row),
  };
}

export function resultFile(options: ResultFileOptions): ResultFormat {
  const placings = new Map<string, string>();
  const unstated = (['tournament', 'date'] as const).filter((field) => !options[field]);
  return {
    columns: resultColumns,
    required: [...unstated, ...(['division', 'placing', 'players'] as const)].map((field) => [
      field,
    ]),
    read(row) {
      const result = readResult(row, options);
      checkPlayerCount(result);
      const [key, placing] = [fileRowKey(result), JSON.stringify(result.placement)];
      if ((placings.get(key) ?? placing) !== placing) {
        throw new FileProblem({
          en: 'An earlier row gives the same players another placing in this division. Keep one of them, or give namesakes their clubs.',
          ja: '同じ種目の同じ選手に、別の順位の行があります。どちらかを削除するか、同姓同名の場合は所属を入力してください。',
        });
      }
      placings.set(key, placing);
      return result;
    },
  };
}

/** Results that also count for the senior ranking, so each division names a bracket and discipline. */
export function seniorResultFile(options: ResultFileOptions): ResultFormat {
  const format = resultFile(options);
  const bracketColumn = { ...resultColumns.ageBracket, fillsDownWithin: ['tournament'] };
  return {
    ...format,
    columns: { ...resultColumns, ageBracket: bracketColumn },
    read(row) {
      const result = format.read(row);
      const { division, tournament } = result;
      const example = '45歳以上男子ダブルス / 45MD';
      const bracketField = row.text('ageBracket') ? 'ageBracket' : 'division';
      const senior = {
        season: row.text('season')
          ? row.read('season', readYear, '2026')
          : seasonOf(tournament.date),
        ageBracket: row.read(bracketField, () => readAgeBracket(division), example),
        discipline: row.read('division', () => readDiscipline(division), example),
      };
      return { ...result, senior };
    },
  };
}
