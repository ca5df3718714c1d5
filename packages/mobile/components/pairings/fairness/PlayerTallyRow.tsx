import type { PlayerTally, RoundPlace } from '@hanekumi/shared';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { ColorName } from '../../../constants/palettes';
import { Row, Stack, Text } from '../../ui';

type RoundStatus = RoundPlace['kind'];

/** The heights differ so that colour is not the only cue. */
const CELL_STYLES: Record<RoundStatus, { color: ColorName; height: number }> = {
  court: { color: 'chartBarMuted', height: 12 },
  resting: { color: 'caution', height: 5 },
  away: { color: 'outline', height: 1 },
};
const STATUSES: RoundStatus[] = ['court', 'resting', 'away'];

const styles = StyleSheet.create({ legendCell: { width: 20 } });

function RoundCell({ status }: { status: RoundStatus }): ReactElement {
  const { color, height } = CELL_STYLES[status];
  return <Stack grow background={color} rounded="tag" style={{ height }} />;
}

export function TallyLegend(): ReactElement {
  const { t } = useTranslation('pairings', { keyPrefix: 'fairness' });
  return (
    <Row aria-hidden gap="lg" wrap>
      {STATUSES.map((status) => (
        <Row key={status} gap="xs">
          <Row style={styles.legendCell}>
            <RoundCell status={status} />
          </Row>
          <Text variant="small" tone="secondary">
            {t(`legend.${status}`)}
          </Text>
        </Row>
      ))}
    </Row>
  );
}

/** A player's totals above a timeline with one cell per round. */
export function PlayerTallyRow({ tally }: { tally: PlayerTally }): ReactElement {
  const { t } = useTranslation('pairings', { keyPrefix: 'fairness' });
  return (
    <Stack accessible testID="player-tally" gap="sm" padding="md">
      <Row>
        <Text variant="strong" numberOfLines={2} grow>
          {tally.player.name}
        </Text>
        <Text variant="small" tone="secondary" digits>
          {t('gameCount', { count: tally.games })} · {t('restCount', { count: tally.rests })}
        </Text>
      </Row>
      <Row aria-hidden style={{ gap: 2 }}>
        {tally.places.map((status, roundIndex) => (
          <RoundCell key={roundIndex} status={status} />
        ))}
      </Row>
    </Stack>
  );
}
