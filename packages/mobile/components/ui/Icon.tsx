import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import { memo, type ReactElement } from 'react';
import { Text } from 'react-native';
import { SvgXml } from 'react-native-svg';
import type { ColorName } from '../../constants/palettes';
import { buildRacketSvg } from '../../constants/racketIcon';
import { useTheme } from '../../hooks/useTheme';
import { memoizeSizeStyle, useColorStyles } from './tokenStyles';

export type IconName = keyof typeof MaterialCommunityIcons.glyphMap | 'badminton-racket';

interface IconProps {
  name: IconName;
  size?: number;
  tone?: ColorName;
  /** Without a label the icon is decoration, and screen readers skip it. */
  label?: string;
}

const getGlyphStyle = memoizeSizeStyle((size) => ({
  flexShrink: 0,
  width: size,
  height: size,
  fontFamily: MaterialCommunityIcons.getFontFamily(),
  fontSize: size,
  lineHeight: size,
  userSelect: 'none',
}));

function RacketIcon({ size, tone, label }: IconProps & { tone: ColorName }): ReactElement {
  const xml = buildRacketSvg(useTheme().colors[tone]);
  return <SvgXml xml={xml} width={size} height={size} aria-label={label} aria-hidden={!label} />;
}

/** One glyph of the icon font, which `UiRoot` loads, or the racket. */
export const Icon = memo(function Icon(props: IconProps): ReactElement {
  const { name, size = 22, tone = 'secondary', label } = props;
  const colorStyles = useColorStyles();
  if (name === 'badminton-racket') return <RacketIcon {...props} size={size} tone={tone} />;
  return (
    <Text
      accessible={Boolean(label)}
      role={label ? 'img' : undefined}
      aria-label={label}
      aria-hidden={!label}
      allowFontScaling={false}
      style={[getGlyphStyle(size), colorStyles.text[tone]]}
    >
      {String.fromCodePoint(Number(MaterialCommunityIcons.glyphMap[name]))}
    </Text>
  );
});
