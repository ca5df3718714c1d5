import { theOther, type MatchState } from '@hanekumi/shared';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { space } from '../../constants/tokens';
import { useIsLandscape } from '../../hooks/useIsLandscape';
import { useScoreboard } from '../../store/scoreboard';
import { Button, Row, Stack } from '../ui';
import { CallCard } from './CallCard';
import { MatchActions } from './MatchActions';
import { offerNewMatch } from './offerNewMatch';
import { ScoreTarget } from './ScoreTarget';
import { ServePositions } from './ServePositions';
import { TossSheet } from './TossSheet';

const styles = StyleSheet.create({
  guidance: { flexGrow: 1, justifyContent: 'center', gap: space.sm },
  underTargets: { flexGrow: 0, maxHeight: '52%' },
  betweenTargets: { flex: 1.6 },
});

/** Each target is on the side where the umpire sees its players, and moves when they change ends. */
export function Scoreboard({ state }: { state: MatchState }): ReactElement {
  const { t } = useTranslation('scoreboard');
  const rule = useScoreboard(({ log }) => log.rule);
  const isLandscape = useIsLandscape();
  const [isTossOpen, setIsTossOpen] = useState(false);
  const umpirePanel = (
    <>
      <ScrollView
        tabIndex={0}
        style={!isLandscape && styles.underTargets}
        contentContainerStyle={styles.guidance}
      >
        <CallCard state={state} />
        <ServePositions state={state} />
        {state.phase === 'matchOver' && (
          <Button
            variant="tinted"
            compact
            icon="restart"
            label={t('newMatch.next')}
            onPress={() => offerNewMatch(rule)}
          />
        )}
      </ScrollView>
      <MatchActions state={state} onOpenToss={() => setIsTossOpen(true)} />
    </>
  );

  return (
    <Stack grow gap="sm" padding="md">
      <Row grow align="stretch">
        <ScoreTarget side={state.leftSide} state={state} />
        {isLandscape && (
          <Stack gap="sm" style={styles.betweenTargets}>
            {umpirePanel}
          </Stack>
        )}
        <ScoreTarget side={theOther(state.leftSide)} state={state} />
      </Row>
      {!isLandscape && umpirePanel}
      <TossSheet open={isTossOpen} onClose={() => setIsTossOpen(false)} serve={state.serve} />
    </Stack>
  );
}
