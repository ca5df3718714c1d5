import type { StringLife } from '@hanekumi/shared';
import type { ReactElement } from 'react';
import Svg, { Circle, Ellipse, G, Path } from 'react-native-svg';
import type { Tone } from '../../constants/palettes';
import { useTheme } from '../../hooks/useTheme';

const SIZE = 48;
const RING = { cx: 24, cy: 24, r: 22, strokeWidth: 4 };
const CIRCUMFERENCE = 2 * Math.PI * RING.r;

function getTone(life: StringLife | null): Tone {
  if (!life) return 'neutral';
  return life.isDue ? 'caution' : 'brand';
}

/** A badminton racket inside a ring that fills as the strings reach their usual life. */
export function StringLifeGauge({ life }: { life: StringLife | null }): ReactElement {
  const { colors } = useTheme();
  const color = colors[getTone(life)];
  const usedFraction = life?.usualDays ? Math.min(1, life.days / life.usualDays) : 0;
  return (
    <Svg width={SIZE} height={SIZE} fill="none" strokeLinecap="round" aria-hidden>
      <Circle {...RING} stroke={colors.line} />
      {usedFraction > 0 && (
        <Circle
          {...RING}
          stroke={color}
          strokeDasharray={`${usedFraction * CIRCUMFERENCE} ${CIRCUMFERENCE}`}
          transform="rotate(-90 24 24)"
        />
      )}
      <G stroke={color} transform="rotate(45 24 24)">
        <Ellipse cx={24} cy={17} rx={6} ry={7.5} strokeWidth={1.6} />
        <Path d="M22 10v14M26 10v14M19 13.5h10M18 17h12M19 20.5h10" strokeWidth={0.6} />
        <Path d="M24 24.5V33" strokeWidth={1.4} />
        <Path d="M24 33v5.5" strokeWidth={3} />
      </G>
    </Svg>
  );
}
