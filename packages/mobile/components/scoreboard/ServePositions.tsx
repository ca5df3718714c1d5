import { getPlayerLabels, hasNamedPlayer, type MatchState } from '@hanekumi/shared';
import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { useMeasuredSize } from '../../hooks/useMeasuredSize';
import { useScoreboard } from '../../store/scoreboard';
import { SERVE_DIAGRAM_ASPECT_RATIO, ServeDiagram } from '../court/ServeDiagram';
import { Stack } from '../ui';

const MIN_HEIGHT = 96;
const MAX_HEIGHT = 260;
const WINDOW_HEIGHT_FRACTION = 0.17;

/** The small court, once any name is entered. It grows into the height that the call leaves. */
export function ServePositions({ state }: { state: MatchState }): ReactElement | null {
  const { log, names } = useScoreboard();
  const windowHeight = useWindowDimensions().height;
  const container = useMeasuredSize();
  if (!hasNamedPlayer(names, log.doubles) || state.gameOver) return null;

  const minHeight = Math.max(MIN_HEIGHT, windowHeight * WINDOW_HEIGHT_FRACTION);
  const width = Math.min(container.width, container.height * SERVE_DIAGRAM_ASPECT_RATIO);
  return (
    <Stack onLayout={container.onLayout} style={{ flexGrow: 1, minHeight, maxHeight: MAX_HEIGHT }}>
      <Stack align="center" justify="center" style={StyleSheet.absoluteFill}>
        {width > 0 && (
          <ServeDiagram
            state={state}
            names={[getPlayerLabels(names, 0), getPlayerLabels(names, 1)]}
            doubles={log.doubles}
            width={width}
          />
        )}
      </Stack>
    </Stack>
  );
}
