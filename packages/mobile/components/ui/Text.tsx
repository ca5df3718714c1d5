import { Children, memo, type ReactElement } from 'react';
import { Text as NativeText, StyleSheet, type TextProps as NativeTextProps } from 'react-native';
import type { ColorName } from '../../constants/palettes';
import { typography, type TextVariant } from '../../constants/tokens';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { memoizeSizeStyle, textAlignStyles, useColorStyles } from './tokenStyles';

interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  tone?: ColorName;
  align?: 'left' | 'center' | 'right';
  /** Fixed-width digits. The numeral variants always have them. */
  digits?: boolean;
  /** A size worked out from the room available, which the system's text size leaves alone. */
  size?: number;
  /** Takes the rest of a row, and wraps within it. */
  grow?: boolean;
}

/** Text of this size is legible as it is, and would overflow if the system enlarged it. */
const POSTER_SIZE = 56;

const variants = StyleSheet.create(typography);
const styles = StyleSheet.create({
  base: { flexShrink: 1 },
  digits: { fontVariant: ['tabular-nums'] },
  grow: { flex: 1 },
});

const getFontSizeStyle = memoizeSizeStyle((fontSize) => ({
  fontSize,
  lineHeight: Math.ceil(fontSize * 1.2),
}));

function AnnouncedText(props: NativeTextProps): ReactElement {
  const strings = Children.toArray(props.children).filter((child) => typeof child !== 'object');
  useAnnouncement(strings.join(''), { onMount: props.role === 'alert' });
  return <NativeText {...props} />;
}

export const Text = memo(function Text({
  variant = 'body',
  tone = 'text',
  align,
  digits = variant.startsWith('numeral'),
  size,
  grow,
  style,
  ...rest
}: TextProps): ReactElement {
  const colorStyles = useColorStyles();
  const BaseText = rest['aria-live'] || rest.role === 'alert' ? AnnouncedText : NativeText;
  return (
    <BaseText
      maxFontSizeMultiplier={size || typography[variant].fontSize >= POSTER_SIZE ? 1 : 2}
      {...rest}
      style={[
        styles.base,
        variants[variant],
        digits && styles.digits,
        grow && styles.grow,
        colorStyles.text[tone],
        align && textAlignStyles[align],
        size ? getFontSizeStyle(Math.floor(size)) : null,
        style,
      ]}
    />
  );
});
