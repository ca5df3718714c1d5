import { FlashList } from '@shopify/flash-list';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { radius, space } from '../../constants/tokens';
import { Stack } from './Layout';
import { refreshControl } from './refreshControl';
import { useColorStyles } from './tokenStyles';

interface VirtualListProps<Item> {
  items: readonly Item[];
  keyOf: (item: Item) => string;
  renderItem: (item: Item, index: number) => ReactElement;
  /** `rows` joins the items into one card, as `List` does; `cards` only spaces them. */
  look?: 'rows' | 'cards';
  /** Applies to the `cards` look. */
  twoColumns?: boolean;
  header?: ReactNode;
  footer?: ReactNode;
  empty?: ReactElement;
  onEndReached?: () => void;
  initialScrollIndex?: number;
}

const styles = StyleSheet.create({
  content: { padding: space.lg },
  header: { paddingBottom: space.md },
  footer: { paddingTop: space.lg },
  card: { paddingBottom: space.md },
  leftCard: { paddingRight: space.md / 2 },
  rightCard: { paddingLeft: space.md / 2 },
  row: { borderWidth: 1, borderBottomWidth: 0, overflow: 'hidden' },
  first: { borderTopLeftRadius: radius.card, borderTopRightRadius: radius.card },
  last: {
    borderBottomWidth: 1,
    borderBottomLeftRadius: radius.card,
    borderBottomRightRadius: radius.card,
  },
});

/** A list of any length. It scrolls by itself, so it belongs in a `<Screen fill>`. */
export function VirtualList<Item>({
  items,
  keyOf,
  renderItem,
  look = 'rows',
  twoColumns,
  header,
  footer,
  empty,
  onEndReached,
  initialScrollIndex,
}: VirtualListProps<Item>): ReactElement {
  const colorStyles = useColorStyles();
  const row = [styles.row, colorStyles.background.card, colorStyles.border.line];
  return (
    <FlashList
      data={items}
      keyExtractor={keyOf}
      numColumns={twoColumns ? 2 : 1}
      renderItem={({ item, index }) => (
        <View
          style={
            look === 'cards'
              ? [styles.card, twoColumns && (index % 2 === 0 ? styles.leftCard : styles.rightCard)]
              : [row, index === 0 && styles.first, index === items.length - 1 && styles.last]
          }
        >
          {renderItem(item, index)}
        </View>
      )}
      ListHeaderComponent={
        header ? (
          <Stack gap="xl" style={styles.header}>
            {header}
          </Stack>
        ) : null
      }
      ListFooterComponent={footer ? <Stack style={styles.footer}>{footer}</Stack> : null}
      ListEmptyComponent={empty}
      onEndReached={onEndReached}
      initialScrollIndex={initialScrollIndex}
      contentContainerStyle={styles.content}
      // Otherwise a row added at the top would be put out of sight.
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardShouldPersistTaps="handled"
      refreshControl={refreshControl}
      tabIndex={0}
    />
  );
}
