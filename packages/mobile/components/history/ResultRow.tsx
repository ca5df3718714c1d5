import type { MyResult } from '@hanekumi/shared';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { space } from '../../constants/tokens';
import { useFormat } from '../../hooks/useFormat';
import { ListRow, Row, Text } from '../ui';
import { PlacementTag } from './PlacementTag';

const styles = StyleSheet.create({ placement: { marginTop: space.xs } });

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
      onPress={onPress}
    >
      <Row wrap style={styles.placement}>
        <PlacementTag placement={result.placement} />
        {result.partners.length > 0 && (
          <Text variant="small" tone="secondary">
            {t('withPartner', { names: result.partners.join(' / ') })}
          </Text>
        )}
      </Row>
    </ListRow>
  );
}
