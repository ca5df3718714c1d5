import {
  liveMatchLabel,
  nameKey,
  peopleInMatch,
  waitingMatches,
  type DivisionMatch,
} from '@hanekumi/shared';
import type { ReactElement } from 'react';
import type { DrawnDivision } from '../../modules/tournaments/draws.service';
import type { FormState } from '../readForm';
import { matchPath, tournamentPath, type PlayProps } from '../tournaments/requested';
import { Button, Card, Form, Muted, Row, SearchBox, Table, useViewer } from '../ui';
import { Sides } from './parts';
import { playTexts } from './playTexts';
import { ScoreField } from './scoreFields';

const SHOWN = 32;

type Waiting = DivisionMatch<DrawnDivision>;

function found(waiting: Waiting[], search: string): Waiting[] {
  const key = nameKey(search);
  const exact = waiting.filter(
    ({ match }) => key === `${match.number}` || key === match.league?.toLowerCase(),
  );
  return exact.length > 0
    ? exact
    : waiting.filter((each) => peopleInMatch(each).some((name) => name.includes(key)));
}

/** Scores can be typed here too, for leagues that run themselves and hand in a sheet. */
export function WaitingList({
  tournament,
  divisions,
  form,
}: PlayProps & { form?: FormState }): ReactElement {
  const { language, url } = useViewer();
  const t = playTexts[language];
  const waiting = found(waitingMatches(divisions), url.searchParams.get('q') ?? '');
  const title = ({ division, match }: Waiting): ReactElement => (
    <>
      <a href={matchPath({ tournament, division }, match)}>{liveMatchLabel(match, language)}</a>
      <small>{division.name}</small>
    </>
  );

  return (
    <Card id="waiting" title={t.waiting}>
      <SearchBox label={t.search} />
      <Form action={tournamentPath(tournament, `courts${url.search}#waiting`)} state={form}>
        {waiting.length === 0 ? (
          <Muted>{t.noneWaiting}</Muted>
        ) : (
          <>
            <Table
              stacked
              label={t.waiting}
              items={waiting.slice(0, SHOWN)}
              columns={[
                { heading: t.match, cell: title },
                { heading: t.sides, cell: (each) => <Sides {...each} /> },
                { heading: t.score, cell: (each) => <ScoreField {...each} /> },
              ]}
            />
            {waiting.length > SHOWN && <Muted>{t.moreWaiting(waiting.length - SHOWN)}</Muted>}
            <div className="pinned">
              <Row>
                <Button variant="outline">{t.saveScores}</Button>
              </Row>
            </div>
          </>
        )}
      </Form>
    </Card>
  );
}
