import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { space } from '../../constants/tokens';
import { Button, type Action } from './Button';
import { Row, Stack } from './Layout';
import { Text } from './Text';

interface SectionProps {
  title: string;
  action?: Action;
  children?: ReactNode;
  testID?: string;
}

export function Section({ title, action, children, testID }: SectionProps): ReactElement {
  return (
    <Stack gap="md" testID={testID}>
      <Row wrap justify="space-between">
        <Text variant="subheading" role="heading" aria-level={2}>
          {title}
        </Text>
        {action && (
          // The button's padding overhangs, so that titles line up with and without one.
          <View style={{ marginVertical: -space.md, marginRight: -space.md }}>
            <Button {...action} variant="text" compact />
          </View>
        )}
      </Row>
      {children}
    </Stack>
  );
}
