import {
  allFinished,
  countFinished,
  drawWords,
  entrantsOfMatch,
  formatDrawGames,
  gamesFromSide,
  leagueStandings,
  matchesOfLeague,
  outcomeLabel,
  sideLabel,
  signedDifference,
  winnerOfMatch,
  type DrawLeague,
  type LeagueStanding,
  type LiveMatch,
} from '@hanekumi/shared';
import type { ReactElement, ReactNode } from 'react';
import { matchPath, tournamentPath, type DrawProps } from '../tournaments/requested';
import { ActionButton, Card, LinkButton, Tag, useTexts, useViewer } from '../ui';
import { drawTexts } from './drawTexts';

function ResultCell({
  match,
  entrantId,
  ...page
}: DrawProps & { match?: LiveMatch; entrantId: string }): ReactElement {
  const { language } = useViewer();
  if (!match) return <td className="self" />;

  const words = drawWords[language];
  const games = gamesFromSide(match, match.sides[0].entrantId === entrantId ? 0 : 1);
  const isWin = winnerOfMatch(match) === entrantId && match.score?.outcome !== 'withdrawn';
  const outcome = outcomeLabel(match, language);
  return (
    <td className={isWin ? 'result won' : 'result'}>
      <a className={match.status} href={matchPath(page, match)}>
        {match.status === 'scheduled' && <small>{words.match(match.number)}</small>}
        {match.status === 'playing' && <Tag tone="caution">{words.court(match.court)}</Tag>}
        {games.map((game, index) => (
          <span key={index}>{formatDrawGames([game])}</span>
        ))}
        {outcome && <small>{outcome}</small>}
      </a>
    </td>
  );
}

export function getLeagueAnchor(leagueName: string): string {
  return `league-${leagueName}`;
}

/** The cross table that Japanese tournaments pin to the wall. Each cell opens its match. */
export function LeagueTable({ league, ...page }: DrawProps & { league: DrawLeague }): ReactElement {
  const { tournament, division } = page;
  const { language } = useViewer();
  const t = useTexts(drawTexts);
  const words = drawWords[language];
  const title = words.league(league.name);
  const matches = matchesOfLeague(division.draw, league);
  const isOver = allFinished(matches);
  const standings = leagueStandings(division.draw, league);
  const changePath = tournamentPath(tournament, 'draws', division.id, 'change');
  const rows = league.entrantIds.flatMap((id) =>
    standings.filter(({ entrantId }) => entrantId === id),
  );

  const between = (entrantId: string, opponentId: string): LiveMatch | undefined =>
    matches.find((match) =>
      entrantsOfMatch(match).every((id) => id === entrantId || id === opponentId),
    );
  const totals = (row: LeagueStanding): string[] =>
    countFinished(matches) === 0
      ? ['', '', '']
      : [
          `${row.matches.won}–${row.matches.lost}`,
          signedDifference(row.games),
          signedDifference(row.points),
        ];
  const renderRank = (row: LeagueStanding): ReactElement => (
    <>
      <strong>{row.rank}</strong>
      <small>{words.reasons[row.decidedBy]}</small>
      {row.decidedBy === 'tied' && (
        <ActionButton
          action={changePath}
          values={{ type: 'winLot', league: league.name, entrantId: row.entrantId }}
          variant="quiet"
        >
          {t.winLot}
        </ActionButton>
      )}
    </>
  );

  function renderAction(): ReactNode {
    if (!isOver) {
      return (
        <LinkButton variant="quiet" href={tournamentPath(tournament, `courts?q=${league.name}`)}>
          {t.enterScores}
        </LinkButton>
      );
    }
    if (!standings.some(({ decidedBy }) => decidedBy === 'lot')) return null;
    const values = { type: 'clearLot', league: league.name };
    return (
      <ActionButton action={changePath} values={values} variant="quiet">
        {t.clearLot}
      </ActionButton>
    );
  }

  return (
    <Card id={getLeagueAnchor(league.name)} title={title} actions={renderAction()}>
      <div className="league" role="region" aria-label={title} tabIndex={0}>
        <table>
          <thead>
            <tr>
              {[
                division.name,
                ...rows.map((_, index) => index + 1),
                t.matches,
                t.games,
                t.points,
                t.rank,
              ].map((heading, columnIndex) => (
                <th key={columnIndex} scope="col">
                  {heading}
                </th>
              ))}
            </tr>
          </thead>
          <tbody>
            {rows.map((row, index) => (
              <tr key={row.entrantId}>
                <th scope="row">
                  {index + 1}. {sideLabel(division, row, language)}
                  <small>{division.entrants[row.entrantId]?.club}</small>
                </th>
                {league.entrantIds.map((opponentId) => (
                  <ResultCell
                    key={opponentId}
                    {...page}
                    entrantId={row.entrantId}
                    match={between(row.entrantId, opponentId)}
                  />
                ))}
                {totals(row).map((total, column) => (
                  <td key={column}>{total}</td>
                ))}
                <td className="rank">{isOver && renderRank(row)}</td>
              </tr>
            ))}
          </tbody>
        </table>
      </div>
    </Card>
  );
}
