import type { CostCategory, RecordOf } from '@hanekumi/shared';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../hooks/useFormat';
import { ListRow, Text, type IconName } from '../ui';

const categoryIcons: Record<CostCategory, IconName> = {
  shuttle: 'badminton',
  string: 'grid',
  equipment: 'shoe-sneaker',
  other: 'receipt-text-outline',
};

export function CostRow({ cost }: { cost: RecordOf<'cost'> }): ReactElement {
  const { t } = useTranslation('costs');
  const { shortDay, yen } = useFormat();
  const category = t(`categories.${cost.category}`);
  return (
    <ListRow
      icon={categoryIcons[cost.category]}
      tone="neutral"
      title={cost.memo || category}
      subtitle={cost.memo ? `${shortDay(cost.date)} · ${category}` : shortDay(cost.date)}
      trailing={
        <Text variant="strong" digits>
          {yen(cost.amountYen)}
        </Text>
      }
      chevron={false}
      onPress={() => router.push(`/costs/${cost.id}`)}
    />
  );
}
