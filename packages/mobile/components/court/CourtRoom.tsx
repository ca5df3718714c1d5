import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useMeasuredSize } from '../../hooks/useMeasuredSize';
import { Stack } from '../ui';
import { fitCourt, type Projection } from './projection';

/** Takes the room that is left, and centres the largest court that fits in it. */
export function CourtRoom({
  children,
}: {
  children: (projection: Projection) => ReactNode;
}): ReactElement {
  const { ref, onLayout, ...room } = useMeasuredSize();
  return (
    <Stack grow ref={ref} onLayout={onLayout}>
      <Stack align="center" justify="center" style={StyleSheet.absoluteFill}>
        {room.height > 0 && children(fitCourt(room))}
      </Stack>
    </Stack>
  );
}
