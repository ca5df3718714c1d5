import type { VideoPiece } from '@hanekumi/shared';
import type { ReactElement } from 'react';
import { type DimensionValue, StyleSheet, View } from 'react-native';
import { TOUCH_TARGET } from '../../constants/tokens';
import { useMeasuredSize } from '../../hooks/useMeasuredSize';
import { Stack } from '../ui';

interface TimelineProps {
  label: string;
  pieces: VideoPiece[];
  playhead: number;
  onTap: (moment: number) => void;
}

const styles = StyleSheet.create({
  target: { height: TOUCH_TARGET, justifyContent: 'center', pointerEvents: 'box-only' },
  track: { height: 22, overflow: 'hidden' },
  piece: { position: 'absolute', top: 0, bottom: 0 },
  playhead: { position: 'absolute', top: 5, bottom: 5, width: 3, marginLeft: -1.5 },
});

/** The original from end to end, with what is kept filled in. The list below it does the same job for screen readers. */
export function Timeline({ label, pieces, playhead, onTap }: TimelineProps): ReactElement {
  const { width, onLayout } = useMeasuredSize();
  const total = pieces[pieces.length - 1]?.span[1] ?? 1;
  const share = (seconds: number): DimensionValue => `${100 * Math.min(1, seconds / total)}%`;
  return (
    <View
      accessible
      role="img"
      aria-label={label}
      style={styles.target}
      onLayout={onLayout}
      onStartShouldSetResponder={() => true}
      onResponderRelease={({ nativeEvent }) => onTap((total * nativeEvent.locationX) / width)}
    >
      <Stack background="line" rounded="tag" style={styles.track}>
        {pieces.map(
          ({ kind, kept, span: [start, end] }) =>
            kept && (
              <Stack
                key={start}
                background={kind === 'rally' ? 'brand' : 'note'}
                style={[styles.piece, { left: share(start), width: share(end - start) }]}
              />
            ),
        )}
      </Stack>
      <Stack
        background="text"
        rounded="round"
        style={[styles.playhead, { left: share(playhead) }]}
      />
    </View>
  );
}
