import { drawWords, looseNameKey, playersOfEntry } from '@hanekumi/shared';
import type { ReactElement, ReactNode } from 'react';
import type { EntryRow } from '../../modules/tournaments/tournamentQueries';
import { entryCount } from '../tournaments/DivisionListPage';
import { tournamentPath, type DivisionProps, type TournamentProps } from '../tournaments/requested';
import { TournamentFrame } from '../tournaments/TournamentFrame';
import {
  ActionButton,
  Card,
  Figures,
  LinkButton,
  Muted,
  Row,
  SearchBox,
  Table,
  Tag,
  useTexts,
  useViewer,
  type TableColumn,
} from '../ui';
import { deskStanding } from './deskStanding';
import { entryTexts } from './entryTexts';

const TONES = {
  entered: 'good',
  unpaid: 'caution',
  paid: 'good',
  cancelled: 'neutral',
  refundDue: 'failure',
} as const;

function PaymentButtons({ tournament, entry }: TournamentProps & { entry: EntryRow }): ReactNode {
  const t = useTexts(entryTexts);
  const action = tournamentPath(tournament, 'entries', entry.id, 'payment');
  const isCancelled = entry.status === 'cancelled';
  if (entry.paidBy) {
    return (
      <ActionButton action={action} confirm={t.confirmUnpaid} variant="quiet">
        {isCancelled ? t.markRefunded : t.markUnpaid}
      </ActionButton>
    );
  }
  return (
    !isCancelled && (
      <Row>
        {(['transfer', 'desk'] as const).map((paidBy) => (
          <ActionButton key={paidBy} action={action} values={{ paidBy }} variant="quiet">
            {t.paidBy[paidBy]}
          </ActionButton>
        ))}
      </Row>
    )
  );
}

function DivisionEntries({
  tournament,
  division,
  entries,
}: DivisionProps & { entries: EntryRow[] }): ReactElement {
  const t = useTexts(entryTexts);
  const { pairJoiner } = useTexts(drawWords);
  const entrant = (entry: EntryRow): ReactElement => (
    <>
      <a
        className="return-point"
        id={entry.id}
        href={tournamentPath(tournament, 'entries', entry.id)}
      >
        {playersOfEntry(entry).join(pairJoiner)}
      </a>
      <small>{entry.club}</small>
    </>
  );
  const status = (entry: EntryRow): ReactElement => {
    const standing = deskStanding(entry, tournament);
    return (
      <Row>
        <Tag tone={TONES[standing]}>{t.standings[standing]}</Tag>
        {entry.paidBy && <Tag>{t.paidBy[entry.paidBy]}</Tag>}
      </Row>
    );
  };
  const columns: TableColumn<EntryRow>[] = [
    { heading: t.entrant, cell: entrant },
    { heading: t.status, cell: status },
  ];
  if (tournament.feeYen) {
    const cell = (entry: EntryRow): ReactElement => (
      <PaymentButtons tournament={tournament} entry={entry} />
    );
    columns.push({ heading: t.recordPayment, cell, align: 'end' });
  }

  return (
    <Card
      title={`${division.name} · ${entryCount(division)}`}
      actions={
        !division.drawn && (
          <LinkButton href={tournamentPath(tournament, 'divisions', division.id, 'entries')}>
            {t.add}
          </LinkButton>
        )
      }
    >
      {entries.length === 0 ? (
        <Muted>{division.entered > 0 ? t.noMatch : t.none}</Muted>
      ) : (
        <Table stacked label={division.name} items={entries} columns={columns} />
      )}
    </Card>
  );
}

function searchEntries(entries: EntryRow[], searchText: string): EntryRow[] {
  const searchKey = looseNameKey(searchText);
  return entries.filter((entry) =>
    [...playersOfEntry(entry), entry.club].some((name) => looseNameKey(name).includes(searchKey)),
  );
}

export function EntryListPage({
  tournament,
  entries,
}: TournamentProps & { entries: EntryRow[] }): ReactElement {
  const { language, url } = useViewer();
  const t = useTexts(entryTexts);
  const count = (status: EntryRow['status']): number =>
    entries.filter((entry) => entry.status === status).length;
  const { feeYen } = tournament;
  const matchingEntries = searchEntries(entries, url.searchParams.get('q') ?? '');

  return (
    <TournamentFrame
      tournament={tournament}
      tab="entries"
      actions={
        entries.length > 0 && (
          <LinkButton href={tournamentPath(tournament, 'entries.csv')}>{t.download}</LinkButton>
        )
      }
    >
      {!!feeYen && (
        <Figures
          items={[
            { label: t.standings.paid, value: count('paid') },
            { label: t.standings.unpaid, value: count('submitted') },
            { label: t.collected, value: `¥${(count('paid') * feeYen).toLocaleString(language)}` },
          ]}
        />
      )}
      {entries.length > 0 && <SearchBox label={t.search} />}
      {tournament.divisions.map((division) => (
        <DivisionEntries
          key={division.id}
          tournament={tournament}
          division={division}
          entries={matchingEntries.filter(({ divisionId }) => divisionId === division.id)}
        />
      ))}
    </TournamentFrame>
  );
}
