import type { ReactElement } from 'react';
import { contentWidth } from '../../constants/tokens';
import type { Tone } from '../../constants/palettes';
import { IconTile } from './Avatar';
import { Button, type Action } from './Button';
import { Card } from './Card';
import type { IconName } from './Icon';
import { Row, Stack } from './Layout';
import { RowContent } from './ListRow';
import { Text } from './Text';

interface EmptyStateProps {
  icon: IconName;
  title: string;
  message?: string;
  tone?: Tone;
  action?: Action;
  secondaryAction?: Action;
  /** One row in a card, for a section of a screen. */
  compact?: boolean;
}

export function EmptyState(props: EmptyStateProps): ReactElement {
  const { icon, title, message, tone, action, secondaryAction, compact } = props;
  if (compact) {
    return (
      <Card>
        <Row gap="md">
          <IconTile icon={icon} tone={tone ?? 'neutral'} size={44} round />
          <RowContent title={title} subtitle={message} />
        </Row>
        {action && <Button {...action} variant="tinted" compact />}
        {secondaryAction && <Button {...secondaryAction} variant="text" compact />}
      </Card>
    );
  }
  return (
    <Stack gap="lg" padding="xxl" align="center" justify="center" style={{ flexGrow: 1 }}>
      <IconTile icon={icon} tone={tone} size={80} round />
      <Stack gap="sm" style={{ maxWidth: contentWidth.narrow, width: '100%' }}>
        <Text variant="heading" align="center" role="heading" aria-level={2}>
          {title}
        </Text>
        {message ? (
          <Text tone="secondary" align="center">
            {message}
          </Text>
        ) : null}
      </Stack>
      <Stack gap="xs">
        {action && <Button {...action} />}
        {secondaryAction && <Button {...secondaryAction} variant="text" />}
      </Stack>
    </Stack>
  );
}
