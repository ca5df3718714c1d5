import { StyleSheet, type TextStyle } from 'react-native';
import { palettes, type ColorName, type Palette } from '../../constants/palettes';
import { radius, space } from '../../constants/tokens';
import { useTheme } from '../../hooks/useTheme';

/**
 * Creates one static style per token. An inline style is allocated and compared on every render,
 * and react-native-web converts it each time as well.
 */
function createTokenStyles<Name extends string, Value, Style extends TextStyle>(
  tokens: Record<Name, Value>,
  createStyle: (value: Value) => Style,
): Record<Name, Style> {
  const entries = Object.entries<Value>(tokens).map(([name, value]) => [name, createStyle(value)]);
  return StyleSheet.create(Object.fromEntries(entries) as Record<string, Style>);
}

/** As `createTokenStyles`, for a property whose values are their own names. */
function createKeywordStyles<const Keyword extends string, Style extends TextStyle>(
  keywords: Keyword[],
  createStyle: (keyword: Keyword) => Style,
): Record<Keyword, Style> {
  const tokens = Object.fromEntries(keywords.map((keyword) => [keyword, keyword]));
  return createTokenStyles(tokens, createStyle);
}

/** Returns a getter that creates the static style for each `size` on its first use. */
export function memoizeSizeStyle<const Style extends TextStyle>(
  createStyle: (size: number) => Style,
): (size: number) => Style {
  const stylesBySize: Record<number, Style> = {};
  return (size) => (stylesBySize[size] ??= StyleSheet.create({ style: createStyle(size) }).style);
}

export const getSquareStyle = memoizeSizeStyle((size) => ({ width: size, height: size }));

export const gapStyles = createTokenStyles(space, (gap) => ({ gap }));
export const paddingStyles = createTokenStyles(space, (padding) => ({ padding }));
export const radiusStyles = createTokenStyles(radius, (borderRadius) => ({ borderRadius }));
export const alignStyles = createKeywordStyles(
  ['flex-start', 'center', 'flex-end', 'stretch', 'baseline'],
  (alignItems) => ({ alignItems }),
);
export const justifyStyles = createKeywordStyles(
  ['flex-start', 'center', 'flex-end', 'space-between', 'space-around', 'space-evenly'],
  (justifyContent) => ({ justifyContent }),
);
export const textAlignStyles = createKeywordStyles(['left', 'center', 'right'], (textAlign) => ({
  textAlign,
}));

interface ColorStyles {
  text: Record<ColorName, { color: string }>;
  background: Record<ColorName, { backgroundColor: string }>;
  border: Record<ColorName, { borderColor: string }>;
}

function createColorStyles(palette: Palette): ColorStyles {
  return {
    text: createTokenStyles(palette, (color) => ({ color })),
    background: createTokenStyles(palette, (backgroundColor) => ({ backgroundColor })),
    border: createTokenStyles(palette, (borderColor) => ({ borderColor })),
  };
}

const colorStylesByScheme = {
  light: createColorStyles(palettes.light),
  dark: createColorStyles(palettes.dark),
};

export function useColorStyles(): ColorStyles {
  return colorStylesByScheme[useTheme().scheme];
}
