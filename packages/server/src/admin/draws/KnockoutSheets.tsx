import {
  drawWords,
  getBracketBoxLabel,
  layOutBracket,
  listBracketRounds,
  outcomeLabel,
  sideLabel,
  type BracketPart,
  type LiveMatch,
} from '@hanekumi/shared';
import type { ReactElement, ReactNode } from 'react';
import { matchPath, type DrawProps } from '../tournaments/requested';
import { Card, useTexts, useViewer } from '../ui';
import { drawTexts } from './drawTexts';

const METRICS = { boxWidth: 244, boxHeight: 72, columnGap: 16, rowGap: 10 };
const HEADING_HEIGHT = 28;
const ROUNDS_ON_ONE_SHEET = 5;
const ROUNDS_IN_A_BLOCK = 4;

function MatchBox({ match, ...page }: DrawProps & { match: LiveMatch }): ReactElement {
  const { language } = useViewer();
  const words = drawWords[language];
  return (
    <a className={`match-box ${match.status}`} href={matchPath(page, match)}>
      <small>
        <span>{getBracketBoxLabel(match, language)}</span>
        {match.status === 'playing' ? words.court(match.court) : outcomeLabel(match, language)}
      </small>
      {match.sides.map((side, index) => (
        <div key={index} className={match.score?.winner === index ? 'won' : undefined}>
          <span className={side.entrantId ? undefined : 'muted'}>
            {sideLabel(page.division, side, language)}
          </span>
          {match.score?.games.map((game, number) => (
            <b key={number}>{game[index]}</b>
          ))}
        </div>
      ))}
    </a>
  );
}

function Sheet({
  title,
  part,
  ...page
}: DrawProps & { title: string; part?: BracketPart }): ReactElement {
  const words = useTexts(drawWords);
  const { width, height, columns, boxes, links } = layOutBracket(page.division.draw, METRICS, part);
  return (
    <Card title={title}>
      <div className="bracket" role="region" aria-label={title} tabIndex={0}>
        <svg
          width={width}
          data-round-count={columns.length}
          viewBox={`0 ${-HEADING_HEIGHT} ${width} ${height + HEADING_HEIGHT}`}
        >
          {columns.map(({ round, x }) => (
            <text key={round} x={x} y={-12}>
              {words.rounds[round]}
            </text>
          ))}
          {links.map(({ from, path }) => (
            <path key={from.number} d={path} />
          ))}
          {boxes.map(({ match, x, y }) => (
            <foreignObject
              key={match.number}
              x={x}
              y={y}
              width={METRICS.boxWidth}
              height={METRICS.boxHeight}
            >
              <MatchBox {...page} match={match} />
            </foreignObject>
          ))}
        </svg>
      </div>
    </Card>
  );
}

/** A bracket too large to read on one page is cut into blocks, with a sheet for the last rounds. */
export function KnockoutSheets(page: DrawProps): ReactNode {
  const t = useTexts(drawTexts);
  const { draw } = page.division;
  const rounds = listBracketRounds(draw);
  if (rounds.length === 0) return null;
  if (rounds.length <= ROUNDS_ON_ONE_SHEET) return <Sheet {...page} title={t.knockout} />;

  const blockFinals = rounds[ROUNDS_IN_A_BLOCK - 1];
  return (
    <>
      {draw.matches
        .filter(({ round }) => round === blockFinals)
        .map((lastMatch, index) => (
          <Sheet key={lastMatch.number} {...page} title={t.block(index + 1)} part={{ lastMatch }} />
        ))}
      <Sheet {...page} title={t.lastRounds} part={{ firstRound: blockFinals }} />
    </>
  );
}
