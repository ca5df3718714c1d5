import { affiliationLabel, type SeniorRank } from '@hanekumi/shared';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useIsLargeText } from '../../hooks/useFontScale';
import { useFormat } from '../../hooks/useFormat';
import { ListRow, Stack, Tag, Text } from '../ui';

const styles = StyleSheet.create({ rank: { minWidth: 36, minHeight: 36 } });

export function RankRow({
  player,
  isMyName,
}: {
  player: SeniorRank;
  isMyName: boolean;
}): ReactElement {
  const { t } = useTranslation('ranking');
  const format = useFormat();
  const { rank } = player;
  const isPodium = rank <= 3;
  const isLargeText = useIsLargeText();
  const points = (
    <Text variant="strong" digits>
      {t('points', { points: format.number(player.points) })}
    </Text>
  );
  return (
    <ListRow
      leading={
        <Stack
          accessible
          role="img"
          aria-label={t('rank', { rank })}
          align="center"
          justify="center"
          rounded="round"
          background={isPodium ? 'cautionTint' : undefined}
          style={styles.rank}
        >
          <Text variant="subheading" tone={isPodium ? 'caution' : 'secondary'} digits>
            {rank}
          </Text>
        </Stack>
      }
      title={player.playerName}
      badges={isMyName && <Tag label={t('yourName')} tone="brand" solid />}
      subtitle={affiliationLabel(player, format.language)}
      trailing={!isLargeText && points}
    >
      {isLargeText && points}
    </ListRow>
  );
}
