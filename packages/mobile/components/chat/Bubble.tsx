import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { radius, space } from '../../constants/tokens';
import { useTheme } from '../../hooks/useTheme';
import { Text, Touchable } from '../ui';

interface BubbleProps {
  text: string;
  mine: boolean;
  /** Beside the bubble's lower corner: its time or its state. */
  aside: ReactNode;
  /** Without it, the bubble is only the trace of a message. */
  onPress?: () => void;
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'flex-end', gap: space.xs },
  myLine: { flexDirection: 'row-reverse', paddingLeft: space.xxl },
  bubble: {
    flexShrink: 1,
    justifyContent: 'center',
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    borderRadius: radius.sheet,
    borderWidth: 1,
  },
  mine: { borderTopRightRadius: radius.tag },
  theirs: { borderTopLeftRadius: radius.tag },
});

export function Bubble({ text, mine, aside, onPress }: BubbleProps): ReactElement {
  const { colors } = useTheme();
  const shape = [styles.bubble, mine ? styles.mine : styles.theirs, { borderColor: colors.line }];
  const fill = mine
    ? { backgroundColor: colors.brand, borderColor: colors.brand }
    : { backgroundColor: colors.card };
  return (
    <View style={[styles.line, mine && styles.myLine]}>
      {onPress ? (
        <Touchable onPress={onPress} onLongPress={onPress} style={[shape, fill]}>
          <Text tone={mine ? 'onSolid' : 'text'}>{text}</Text>
        </Touchable>
      ) : (
        <View style={shape}>
          <Text variant="small" tone="secondary">
            {text}
          </Text>
        </View>
      )}
      <View style={{ alignItems: mine ? 'flex-end' : 'flex-start' }}>{aside}</View>
    </View>
  );
}
