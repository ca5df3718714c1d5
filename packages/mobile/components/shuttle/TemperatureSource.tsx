import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { TemperatureReading } from '../../hooks/tools/useOutdoorTemperature';
import { IconButton, Row, Spinner, Stack, Text } from '../ui';

interface TemperatureSourceProps {
  reading: TemperatureReading;
  onLocate: () => unknown;
}

export function TemperatureSource({ reading, onLocate }: TemperatureSourceProps): ReactElement {
  const { t } = useTranslation('shuttle');
  const status = typeof reading === 'number' ? 'found' : reading;
  return (
    <Row gap="md">
      <Stack gap="none" grow aria-live="polite">
        <Text variant="label">{t(`source.${status}.title`, { celsius: reading })}</Text>
        <Text variant="small" tone="secondary">
          {t(`source.${status}.hint`)}
        </Text>
      </Stack>
      {reading === 'reading' ? (
        <Spinner />
      ) : (
        <IconButton icon="crosshairs-gps" variant="tinted" label={t('locate')} onPress={onLocate} />
      )}
    </Row>
  );
}
