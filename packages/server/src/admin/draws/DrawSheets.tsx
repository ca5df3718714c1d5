import { sideLabel, unstartedEntrants } from '@hanekumi/shared';
import type { ReactElement, ReactNode } from 'react';
import { tournamentPath, type DrawProps } from '../tournaments/requested';
import {
  Button,
  Card,
  Columns,
  Form,
  Hidden,
  Muted,
  Row,
  SelectField,
  useTexts,
  useViewer,
} from '../ui';
import { drawTexts } from './drawTexts';
import { KnockoutSheets } from './KnockoutSheets';
import { getLeagueAnchor, LeagueTable } from './LeagueTable';
import { LotNotices } from './LotNotices';

function SwapForm({ tournament, division }: DrawProps): ReactNode {
  const { language } = useViewer();
  const t = useTexts(drawTexts);
  const options = unstartedEntrants(division.draw).map((entrantId) => ({
    value: entrantId,
    label: sideLabel(division, { entrantId }, language),
  }));
  if (options.length < 2) return null;

  return (
    <div className="no-print">
      <Card title={t.swap}>
        <Muted>{t.swapHint}</Muted>
        <Form action={tournamentPath(tournament, 'draws', division.id, 'change')}>
          <Hidden values={{ type: 'swap' }} />
          <Columns>
            <SelectField name="entrantIds" label={t.swapFirst} options={options} />
            <SelectField name="entrantIds" label={t.swapSecond} options={options} />
          </Columns>
          <Row>
            <Button variant="outline">{t.swap}</Button>
          </Row>
        </Form>
      </Card>
    </div>
  );
}

const MIN_LEAGUES_FOR_INDEX = 4;

function LeagueIndex({ division }: DrawProps): ReactNode {
  const t = useTexts(drawTexts);
  const { leagues } = division.draw;
  if (leagues.length < MIN_LEAGUES_FOR_INDEX) return null;
  return (
    <nav className="chips no-print" aria-label={t.goToLeague}>
      {leagues.map(({ name }) => (
        <a key={name} href={`#${getLeagueAnchor(name)}`}>
          {name}
        </a>
      ))}
    </nav>
  );
}

export function DrawSheets(page: DrawProps): ReactElement {
  const { leagues, matches } = page.division.draw;
  const leaguesAreOver = matches.every(({ league, score }) => league === null || score);
  return (
    <>
      <LotNotices {...page} />
      {leaguesAreOver && <KnockoutSheets {...page} />}
      <LeagueIndex {...page} />
      {leagues.map((league) => (
        <LeagueTable key={league.name} {...page} league={league} />
      ))}
      {!leaguesAreOver && <KnockoutSheets {...page} />}
      <SwapForm {...page} />
    </>
  );
}
