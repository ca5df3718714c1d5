import { theOther, type MatchState } from '@hanekumi/shared';
import type { ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { space } from '../../constants/tokens';
import { useIsLandscape } from '../../hooks/useIsLandscape';
import { Row, Stack } from '../ui';
import { CallCard } from './CallCard';
import { MatchActions } from './MatchActions';
import { ScoreTarget } from './ScoreTarget';
import { ServePositions } from './ServePositions';

const styles = StyleSheet.create({
  guidance: { gap: space.sm },
  underTargets: { flexGrow: 0, maxHeight: '52%' },
  betweenTargets: { flex: 1.3 },
});

/** Each target is on the side where the umpire sees its players, and moves when they change ends. */
export function Scoreboard({ state }: { state: MatchState }): ReactElement {
  const landscape = useIsLandscape();
  const left = <ScoreTarget side={state.leftSide} state={state} />;
  const right = <ScoreTarget side={theOther(state.leftSide)} state={state} />;
  const desk = (
    <>
      <ScrollView
        tabIndex={0}
        style={!landscape && styles.underTargets}
        contentContainerStyle={styles.guidance}
      >
        <CallCard state={state} />
        <ServePositions state={state} />
      </ScrollView>
      <MatchActions state={state} />
    </>
  );

  return (
    <Stack grow gap="sm" padding="md">
      <Row grow align="stretch">
        {left}
        {landscape && (
          <Stack gap="sm" style={styles.betweenTargets}>
            {desk}
          </Stack>
        )}
        {right}
      </Row>
      {!landscape && desk}
    </Stack>
  );
}
