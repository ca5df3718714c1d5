import { Children, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card } from './Card';
import { Divider } from './Layout';

const styles = StyleSheet.create({
  card: { overflow: 'hidden' },
  // Every row has a divider above it; the first one is tucked under the card's edge.
  rows: { marginTop: -1 },
});

/** Rows in one card, with hairlines between them. */
export function List({ children, testID }: { children: ReactNode; testID?: string }): ReactElement {
  return (
    <Card padding="none" style={styles.card} testID={testID}>
      <View style={styles.rows}>
        {Children.map(children, (row) =>
          row ? (
            <>
              <Divider />
              {row}
            </>
          ) : null,
        )}
      </View>
    </Card>
  );
}
