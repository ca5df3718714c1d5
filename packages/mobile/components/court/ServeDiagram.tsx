import {
  COURT_METRES,
  theOther,
  type MatchState,
  type PlayerNames,
  type ScoreSide,
} from '@hanekumi/shared';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Path } from 'react-native-svg';
import { fixedColors } from '../../constants/palettes';
import { space } from '../../constants/tokens';
import { useTheme } from '../../hooks/useTheme';
import { Stack, Text } from '../ui';
import { Court } from './Court';
import { arrowPath, fitCourt, type Pixel } from './projection';

interface ServeDiagramProps {
  state: Pick<MatchState, 'serve' | 'leftSide'>;
  names: PlayerNames;
  doubles: boolean;
  width: number;
}

const SURROUND_METRES = 0.4;
const NAME_METRES = { fromNet: 4.2, width: 5.2 };
const ARROW_METRES_FROM_NET = 1.4;
const NAME_HEIGHT = 28;

export const SERVE_DIAGRAM_ASPECT_RATIO =
  (COURT_METRES.length + 2 * SURROUND_METRES) / (COURT_METRES.width + 2 * SURROUND_METRES);

const styles = StyleSheet.create({
  spot: {
    position: 'absolute',
    height: NAME_HEIGHT,
    alignItems: 'center',
    justifyContent: 'center',
  },
  name: { maxWidth: '100%', minWidth: NAME_HEIGHT, padding: space.xs },
});

/** Who stands where for the next serve, as the umpire sees it. */
export function ServeDiagram({
  state: { serve, leftSide },
  names,
  doubles,
  width,
}: ServeDiagramProps): ReactElement {
  const { t } = useTranslation('scoreboard');
  const { colors } = useTheme();
  const projection = fitCourt({ width, height: width - 1 }, SURROUND_METRES);
  const { pixelsPerMetre, height } = projection;
  const receivingSide = theOther(serve.side);

  const spot = (side: ScoreSide, inPlay: boolean, metresFromNet: number): Pixel => {
    const onLeft = side === leftSide;
    const inRightCourt = inPlay === (serve.court === 'right');
    // A player on the umpire's left has the umpire on their right.
    const towardsUmpire = onLeft === inRightCourt ? 1 : -1;
    return {
      x: width / 2 + (onLeft ? -1 : 1) * metresFromNet * pixelsPerMetre,
      y: height / 2 + (towardsUmpire * COURT_METRES.centre * pixelsPerMetre) / 2,
    };
  };

  const inPlay = [
    { side: serve.side, index: serve.server, fill: colors.courtMark },
    { side: receivingSide, index: serve.receiver, fill: fixedColors.white },
  ];
  const partners = inPlay.map(({ side, index }) => ({ side, index: theOther(index), fill: null }));
  const nameWidth = NAME_METRES.width * pixelsPerMetre;

  return (
    <View
      accessible
      role="img"
      aria-label={t(`servesTo.${serve.court}`, {
        server: names[serve.side][serve.server],
        receiver: names[receivingSide][serve.receiver],
      })}
    >
      <Court projection={projection}>
        <Path
          d={arrowPath(
            spot(serve.side, true, ARROW_METRES_FROM_NET),
            spot(receivingSide, true, ARROW_METRES_FROM_NET),
          )}
          stroke={colors.courtMark}
          strokeWidth={3}
        />
      </Court>
      {[...inPlay, ...(doubles ? partners : [])].map(({ side, index, fill }) => {
        const { x, y } = spot(side, fill !== null, NAME_METRES.fromNet);
        return (
          <View
            key={`${side}${index}`}
            style={[
              styles.spot,
              { left: x - nameWidth / 2, top: y - NAME_HEIGHT / 2, width: nameWidth },
            ]}
          >
            <Stack
              rounded="tag"
              style={[styles.name, { backgroundColor: fill ?? colors.courtSurround }]}
            >
              <Text
                variant="label"
                size={14}
                align="center"
                numberOfLines={1}
                style={{ color: fill ? fixedColors.ink : fixedColors.white }}
              >
                {names[side][index]}
              </Text>
            </Stack>
          </View>
        );
      })}
    </View>
  );
}
