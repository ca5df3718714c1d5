import type { ReactElement } from 'react';
import { Icon, Row, Stack, Text, type IconName } from '../ui';

export function EventFact({ icon, text }: { icon: IconName; text: string }): ReactElement | null {
  if (!text) return null;
  return (
    <Row align="flex-start">
      <Stack style={{ paddingTop: 2 }}>
        <Icon name={icon} size={20} tone="faint" />
      </Stack>
      <Text grow>{text}</Text>
    </Row>
  );
}
