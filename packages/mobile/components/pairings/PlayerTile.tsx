import type { PairingParticipant } from '@hanekumi/shared';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import type { ColorName } from '../../constants/palettes';
import { space, TOUCH_TARGET } from '../../constants/tokens';
import { useCommonTranslation } from '../../hooks/useCommonTranslation';
import { useTheme } from '../../hooks/useTheme';
import { GenderMarker, LevelBadge, Row, Stack, Text } from '../ui';

export const MIN_TILE_WIDTH = 140;

export interface PlayerTileProps {
  player: PairingParticipant;
  caption?: string;
  isSelected?: boolean;
  isCurrentUser?: boolean;
}

const styles = StyleSheet.create({
  tile: {
    flexGrow: 1,
    minHeight: TOUCH_TARGET,
    paddingLeft: 5,
    paddingRight: 2,
    paddingVertical: 2,
    borderWidth: 1,
  },
  // The gender icon has blank margins. Using them fits five kanji on one line at a width of 360.
  label: { paddingLeft: 1, marginRight: -space.xs },
  name: { lineHeight: 19 },
});

function getTileColors(props: PlayerTileProps): { background: ColorName; border: ColorName } {
  if (props.isSelected) return { background: 'cautionTint', border: 'caution' };
  if (props.isCurrentUser) return { background: 'brandTint', border: 'brand' };
  return { background: 'card', border: 'line' };
}

/** The accessible name of a button that wraps a `PlayerTile`. */
export function usePlayerLabel({ name, level, gender }: PairingParticipant): string {
  const t = useCommonTranslation();
  const parts = [name, t('levelNumber', { level })];
  if (gender !== 'unspecified') parts.push(t(`gender.${gender}`));
  return parts.join(', ');
}

export function PlayerTile(props: PlayerTileProps): ReactElement {
  const { player, caption } = props;
  const { colors } = useTheme();
  const { background, border } = getTileColors(props);
  return (
    <Row
      gap="xs"
      rounded="field"
      background={background}
      style={[styles.tile, { borderColor: colors[border] }]}
    >
      <LevelBadge level={player.level} size={20} />
      <Stack gap="none" grow style={styles.label}>
        <Text
          testID="player-name"
          variant="strong"
          numberOfLines={2}
          maxFontSizeMultiplier={1.5}
          style={styles.name}
        >
          {player.name}
        </Text>
        {caption ? (
          <Text variant="caption" tone="secondary" numberOfLines={1}>
            {caption}
          </Text>
        ) : null}
      </Stack>
      <GenderMarker gender={player.gender} size={16} />
    </Row>
  );
}
