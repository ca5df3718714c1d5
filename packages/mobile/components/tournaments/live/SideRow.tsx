import { sideLabel, type ScoreSide } from '@hanekumi/shared';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { space } from '../../../constants/tokens';
import { useFormat } from '../../../hooks/useFormat';
import { Icon, Row, Stack, Text } from '../../ui';
import { GameScores } from './GameScores';
import type { LiveMatchProps } from './liveProps';

interface SideRowProps extends LiveMatchProps {
  sideIndex: ScoreSide;
  /** One line without the club, for a bracket box of fixed height. */
  compact?: boolean;
}

const styles = StyleSheet.create({
  regular: { minHeight: 48, paddingHorizontal: space.md, paddingVertical: space.sm },
  compact: { flex: 1, paddingHorizontal: space.sm },
});

export function SideRow(props: SideRowProps): ReactElement {
  const { division, match, ownEntrantIds, sideIndex, compact } = props;
  const { t } = useTranslation('tournaments');
  const { language } = useFormat();
  const side = match.sides[sideIndex];
  const entrantId = side.entrantId ?? '';
  const club = division.entrants[entrantId]?.club;
  const isWinner = match.score?.winner === sideIndex;
  const winnerVariant = compact ? 'label' : 'strong';
  const defaultVariant = compact ? 'small' : 'body';
  return (
    <Row
      gap="xs"
      background={ownEntrantIds.includes(entrantId) ? 'brandTint' : undefined}
      style={compact ? styles.compact : styles.regular}
    >
      <Stack gap="none" grow>
        <Text
          variant={isWinner ? winnerVariant : defaultVariant}
          tone={entrantId ? 'text' : 'faint'}
          numberOfLines={compact ? 1 : undefined}
        >
          {sideLabel(division, side, language)}
        </Text>
        {club && !compact ? (
          <Text variant="caption" tone="secondary">
            {club}
          </Text>
        ) : null}
      </Stack>
      {isWinner && <Icon name="check-bold" size={16} tone="good" label={t('live.winner')} />}
      <GameScores match={match} sideIndex={sideIndex} compact={compact} />
    </Row>
  );
}
