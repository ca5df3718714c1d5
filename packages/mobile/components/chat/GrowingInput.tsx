import type { ComponentProps, ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { space, TOUCH_TARGET, typography } from '../../constants/tokens';
import { BareInput, Stack, Text } from '../ui';

const MAX_LINES = 5;
const { lineHeight } = typography.body;

const styles = StyleSheet.create({
  frame: { maxHeight: TOUCH_TARGET + (MAX_LINES - 1) * lineHeight, overflow: 'hidden' },
  text: {
    lineHeight,
    minHeight: TOUCH_TARGET,
    paddingHorizontal: space.lg,
    paddingVertical: (TOUCH_TARGET - lineHeight) / 2,
  },
  unseen: { opacity: 0 },
});

type GrowingInputProps = ComponentProps<typeof BareInput> & { label: string };

/** A browser's text area keeps its height, so an unseen copy of the text sizes the field. */
export function GrowingInput({ label, ...input }: GrowingInputProps): ReactElement {
  return (
    <Stack grow background="inset" rounded="sheet" style={styles.frame}>
      <Text aria-hidden style={[styles.text, styles.unseen]}>{`${input.value} `}</Text>
      <BareInput
        {...input}
        multiline
        aria-label={label}
        style={[StyleSheet.absoluteFill, styles.text]}
      />
    </Stack>
  );
}
