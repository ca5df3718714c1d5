import type { ReactElement } from 'react';
import type { ColorName } from '../../constants/palettes';
import { Card } from './Card';
import { Text } from './Text';

interface StatTileProps {
  label: string;
  value: string | number;
  caption?: string;
  tone?: ColorName;
  testID?: string;
}

export function StatTile({ label, value, caption, tone, testID }: StatTileProps): ReactElement {
  return (
    <Card
      accessible
      gap="xs"
      padding="md"
      testID={testID}
      style={{ flex: 1, alignSelf: 'stretch' }}
    >
      <Text variant="small" tone="secondary">
        {label}
      </Text>
      <Text variant="title" tone={tone} digits numberOfLines={1} adjustsFontSizeToFit>
        {value}
      </Text>
      {caption ? (
        <Text variant="caption" tone="faint">
          {caption}
        </Text>
      ) : null}
    </Card>
  );
}
