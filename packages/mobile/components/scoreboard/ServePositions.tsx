import {
  enteredNames,
  SIDE_LETTERS,
  theOther,
  withPartnersSwapped,
  type MatchState,
  type ScoreSide,
} from '@hanekumi/shared';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { space, TOUCH_TARGET } from '../../constants/tokens';
import { useMeasuredSize } from '../../hooks/useMeasuredSize';
import { changeMatch, useScoreboard } from '../../store/scoreboard';
import { ServeDiagram } from '../court/ServeDiagram';
import { IconButton, Row } from '../ui';

const WIDEST_COURT = 420;

/** The small court, once any name is entered. At love all each pair chooses who starts. */
export function ServePositions({ state }: { state: MatchState }): ReactElement | null {
  const { t } = useTranslation('scoreboard');
  const { log, names } = useScoreboard();
  const room = useMeasuredSize();
  const named =
    enteredNames(names, 0, log.doubles).length + enteredNames(names, 1, log.doubles).length;
  if (named === 0 || state.gameOver) return null;

  const labels = (side: ScoreSide): [string, string] => [
    names[side][0].trim() || `${SIDE_LETTERS[side]}1`,
    names[side][1].trim() || `${SIDE_LETTERS[side]}2`,
  ];
  const swap = (side: ScoreSide): ReactElement | false =>
    log.doubles &&
    log.game.rallies.length === 0 && (
      <IconButton
        icon="swap-vertical"
        variant="tinted"
        tone="brand"
        label={t(side === state.serve.side ? 'otherServer' : 'otherReceiver')}
        onPress={() => changeMatch(() => withPartnersSwapped(log, side))}
      />
    );
  const width = Math.min(WIDEST_COURT, room.width - 2 * (TOUCH_TARGET + space.xs));

  return (
    <Row gap="xs" justify="center" onLayout={room.onLayout}>
      {swap(state.leftSide)}
      {width > 0 && (
        <ServeDiagram
          state={state}
          names={[labels(0), labels(1)]}
          doubles={log.doubles}
          width={width}
        />
      )}
      {swap(theOther(state.leftSide))}
    </Row>
  );
}
