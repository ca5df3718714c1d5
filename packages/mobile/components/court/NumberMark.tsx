import type { ReactElement } from 'react';
import { Circle, Text as SvgText } from 'react-native-svg';
import { fixedColors } from '../../constants/palettes';
import { DISPLAY_FONT, typography } from '../../constants/tokens';
import { useTheme } from '../../hooks/useTheme';
import type { Pixel } from './projection';

export const NUMBER_RADIUS = 10;

export function NumberMark({ at, number }: { at: Pixel; number: number }): ReactElement {
  const { colors } = useTheme();
  return (
    <>
      <Circle cx={at.x} cy={at.y} r={NUMBER_RADIUS} fill={colors.courtMark} />
      <SvgText
        x={at.x}
        y={at.y + 4}
        textAnchor="middle"
        fontFamily={DISPLAY_FONT}
        fontSize={typography.tag.fontSize}
        fill={fixedColors.ink}
      >
        {number}
      </SvgText>
    </>
  );
}
