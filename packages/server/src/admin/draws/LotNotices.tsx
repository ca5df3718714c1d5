import { drawWords, listLeaguesAwaitingLot } from '@hanekumi/shared';
import type { ReactElement } from 'react';
import { tournamentPath, type DrawProps } from '../tournaments/requested';
import { Notice, useTexts } from '../ui';
import { drawTexts } from './drawTexts';
import { getLeagueAnchor } from './LeagueTable';

/** One notice for each league whose tie blocks the knockout. */
export function LotNotices({ tournament, division }: DrawProps): ReactElement[] {
  const t = useTexts(drawTexts);
  const words = useTexts(drawWords);
  const drawPath = tournamentPath(tournament, 'draws', division.id);
  return listLeaguesAwaitingLot(division.draw).map(({ name }) => (
    <Notice key={name} tone="caution">
      <p>
        {t.lotNeeded(`${division.name} ${words.league(name)}`)}{' '}
        <a href={`${drawPath}#${getLeagueAnchor(name)}`}>{t.recordLot}</a>
      </p>
    </Notice>
  ));
}
