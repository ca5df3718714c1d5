import { isNearHalf, type Board } from '@hanekumi/shared';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle, type SharedValue } from 'react-native-reanimated';
import Svg, { Path } from 'react-native-svg';
import { fixedColors } from '../../constants/palettes';
import { radius } from '../../constants/tokens';
import { useTheme } from '../../hooks/useTheme';
import type { Pixel } from '../court/projection';
import { Text } from '../ui';

/** A finger on the board. With no piece under it, it is drawing an arrow. */
export interface Drag {
  piece: number | null;
  from: Pixel;
  to: Pixel;
}

interface BoardPieceProps {
  piece: number;
  /** Left out for the shuttle. */
  player?: Board['players'][number];
  size: number;
  /** Where the piece starts, and where it is as each shot arrives. */
  track: Pixel[];
  shotsPlayed: SharedValue<number>;
  drag?: SharedValue<Drag | null>;
  selected: boolean;
}

const SHUTTLE_GLYPH = 'M9 15L5 4h14l-4 11zM11 15L9.7 4M13 15l1.3-11M9 15v2.5a3 3 0 0 0 6 0V15';

const styles = StyleSheet.create({
  piece: {
    position: 'absolute',
    top: 0,
    left: 0,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.round,
    borderWidth: 2,
    pointerEvents: 'none',
  },
  selected: {
    outlineWidth: 3,
    outlineOffset: 2,
    outlineStyle: 'solid',
    outlineColor: fixedColors.white,
  },
});

function pointAlong(track: Pixel[], shotsPlayed: number): Pixel {
  'worklet';
  const shot = Math.min(Math.floor(shotsPlayed), track.length - 1);
  const from = track[shot] ?? { x: 0, y: 0 };
  const to = track[shot + 1] ?? from;
  // A shuttle leaves the racket fast and slows all the way.
  const share = 1 - (1 - (shotsPlayed % 1)) ** 2;
  return { x: from.x + (to.x - from.x) * share, y: from.y + (to.y - from.y) * share };
}

export function BoardPiece(props: BoardPieceProps): ReactElement {
  const { piece, player, size, track, shotsPlayed, drag, selected } = props;
  const { t } = useTranslation('board');
  const { colors } = useTheme();

  const position = useAnimatedStyle(() => {
    const finger = drag?.get();
    const held = finger?.piece === piece;
    const { x, y } = held ? finger.to : pointAlong(track, shotsPlayed.get());
    return {
      transform: [
        { translateX: x - size / 2 },
        { translateY: y - size / 2 },
        { scale: held ? 1.25 : 1 },
      ],
    };
  });

  const far = player && !isNearHalf(player);
  const ink = far ? fixedColors.white : fixedColors.ink;
  const shirt = far ? fixedColors.ink : fixedColors.white;
  const look = {
    width: size,
    height: size,
    borderColor: ink,
    backgroundColor: player ? shirt : colors.courtMark,
  };

  return (
    <Animated.View
      accessible
      role="img"
      aria-label={player ? t('player', { label: player.label }) : t('shuttle')}
      style={[styles.piece, look, selected && styles.selected, position]}
    >
      {player ? (
        <Text
          variant="numeral"
          size={Math.round(size / 2)}
          selectable={false}
          style={{ color: ink }}
        >
          {player.label}
        </Text>
      ) : (
        <Svg width="75%" height="75%" viewBox="0 0 24 24">
          <Path
            d={SHUTTLE_GLYPH}
            fill="none"
            stroke={ink}
            strokeWidth={1.8}
            strokeLinejoin="round"
          />
        </Svg>
      )}
    </Animated.View>
  );
}
