import type { TimerSegment } from '@hanekumi/shared';
import type { ReactElement } from 'react';
import { Row, Stack } from '../ui';

/** The whole session at a glance. */
export function SegmentStrip({ segments }: { segments: TimerSegment[] }): ReactElement {
  return (
    <Row aria-hidden gap="none" rounded="round" style={{ overflow: 'hidden' }}>
      {segments.map(({ kind, seconds }, index) => (
        <Stack
          key={index}
          background={kind === 'work' ? 'brand' : 'line'}
          style={{ flex: seconds, height: 8 }}
        />
      ))}
    </Row>
  );
}
