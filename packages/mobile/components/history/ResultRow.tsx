import type { MyResult } from '@hanekumi/shared';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../hooks/useFormat';
import { ListRow, Text } from '../ui';
import { PlacementTag } from './PlacementTag';

export function ResultRow({
  result,
  onPress,
}: {
  result: MyResult;
  onPress: () => void;
}): ReactElement {
  const { t } = useTranslation('history');
  const format = useFormat();
  return (
    <ListRow
      title={result.tournamentName}
      subtitle={`${format.date(result.date)} · ${result.division}`}
      trailing={<PlacementTag placement={result.placement} />}
      chevron={false}
      onPress={onPress}
    >
      {result.partners.length > 0 && (
        <Text variant="small" tone="secondary">
          {t('withPartner', { names: result.partners.join(' / ') })}
        </Text>
      )}
    </ListRow>
  );
}
