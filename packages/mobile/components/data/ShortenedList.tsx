import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, List } from '../ui';

interface ShortenedListProps<Item> {
  items: Item[];
  pageSize: number;
  initialRowCount?: number;
  renderItem: (item: Item, index: number) => ReactElement;
}

/** A list inside a scrolling screen, which draws more of a long one on request. */
export function ShortenedList<Item>({
  items,
  pageSize,
  initialRowCount,
  renderItem,
}: ShortenedListProps<Item>): ReactElement {
  const { t } = useTranslation();
  const [shown, setShown] = useState(pageSize);
  return (
    <List initialRowCount={initialRowCount}>
      {items.slice(0, shown).map(renderItem)}
      {items.length > shown && (
        <Button
          variant="text"
          label={t('showMore', { remaining: items.length - shown })}
          onPress={() => setShown(shown * 2)}
        />
      )}
    </List>
  );
}
