import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { space } from '../../constants/tokens';
import { Card, Divider, IconButton, Stack } from '../ui';

interface MapControlsProps {
  onZoom: (steps: number) => void;
  onLocate: () => void;
  isLocating: boolean;
}

const styles = StyleSheet.create({
  corner: { position: 'absolute', right: space.lg, bottom: space.xxl },
});

export function MapControls({ onZoom, onLocate, isLocating }: MapControlsProps): ReactElement {
  const { t } = useTranslation('venues');
  return (
    <Stack gap="sm" style={styles.corner}>
      <Card padding="none" gap="none">
        <IconButton icon="plus" label={t('zoomIn')} onPress={() => onZoom(1)} />
        <Divider />
        <IconButton icon="minus" label={t('zoomOut')} onPress={() => onZoom(-1)} />
      </Card>
      <Card padding="none">
        <IconButton
          icon="crosshairs-gps"
          tone="brand"
          label={t('locate')}
          disabled={isLocating}
          onPress={onLocate}
        />
      </Card>
    </Stack>
  );
}
