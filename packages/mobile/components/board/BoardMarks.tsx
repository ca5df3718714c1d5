import { shuttleTrack, type Board } from '@hanekumi/shared';
import { Fragment, type ReactElement } from 'react';
import { Path } from 'react-native-svg';
import { fixedColors } from '../../constants/palettes';
import { useTheme } from '../../hooks/useTheme';
import { NUMBER_RADIUS, NumberMark } from '../court/NumberMark';
import { arrowHead, arrowPath, linePath, toPixel, type Projection } from '../court/projection';

/** The arrows and the numbered shots, to be drawn inside a `Court`. */
export function BoardMarks({
  board,
  projection,
}: {
  board: Board;
  projection: Projection;
}): ReactElement {
  const { colors } = useTheme();
  const track = shuttleTrack(board).map((point) => toPixel(projection, point));
  return (
    <>
      {board.arrows.map(({ from, to }, index) => (
        <Path
          key={index}
          testID="arrow"
          d={arrowPath(toPixel(projection, from), toPixel(projection, to))}
          stroke={fixedColors.white}
          strokeWidth={4}
        />
      ))}
      <Path d={linePath(track)} stroke={colors.courtMark} strokeWidth={2.5} strokeDasharray="6 7" />
      {track.slice(1).map((to, index) => (
        <Fragment key={index}>
          <Path
            d={arrowHead(track[index] ?? to, to, NUMBER_RADIUS + 2)}
            stroke={colors.courtMark}
            strokeWidth={2.5}
          />
          <NumberMark at={to} number={index + 1} />
        </Fragment>
      ))}
    </>
  );
}
