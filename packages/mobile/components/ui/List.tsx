import { Children, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card } from './Card';
import { Deferred } from './Deferred';
import { Divider } from './Layout';

interface ListProps {
  /** Later rows mount just after the first frame. The default fills a phone's viewport. */
  initialRowCount?: number;
  children: ReactNode;
  testID?: string;
}

const styles = StyleSheet.create({
  card: { overflow: 'hidden' },
  // Every row has a divider above it; the first one is tucked under the card's edge.
  rows: { marginTop: -1 },
});

/** Rows in one card, with hairlines between them. */
export function List({ initialRowCount = 14, children, testID }: ListProps): ReactElement {
  return (
    <Card padding="none" style={styles.card} testID={testID}>
      <View style={styles.rows}>
        {Children.map(children, (row, index) =>
          row ? (
            <Deferred when={index >= initialRowCount}>
              <Divider />
              {row}
            </Deferred>
          ) : null,
        )}
      </View>
    </Card>
  );
}
