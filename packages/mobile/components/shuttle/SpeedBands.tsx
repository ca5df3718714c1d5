import type { ShuttleSpeedBand } from '@hanekumi/shared';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { space } from '../../constants/tokens';
import { Row, Stack, Text } from '../ui';

interface SpeedBandsProps {
  bands: readonly ShuttleSpeedBand[];
  current?: ShuttleSpeedBand;
}

export function SpeedBands({ bands, current }: SpeedBandsProps): ReactElement {
  const { t } = useTranslation('shuttle');
  const range = ({ from, to }: ShuttleSpeedBand): string => {
    if (to === undefined) return t('range.from', { from });
    return from === undefined
      ? t('range.below', { limit: to + 1 })
      : t('range.between', { from, to });
  };
  return (
    <Stack role="list" gap="none">
      {bands.map((band) => {
        const tone = band === current ? 'brand' : 'text';
        return (
          <Row
            key={band.speed}
            role="listitem"
            background={band === current ? 'brandTint' : undefined}
            style={{ paddingHorizontal: space.lg, paddingVertical: space.sm }}
          >
            <Text tone={tone} digits grow>
              {range(band)}
            </Text>
            <Text variant="strong" tone={tone} digits>
              {t('number', { speed: band.speed })}
              {band.alternative ? t('alternative', { speed: band.alternative }) : null}
            </Text>
          </Row>
        );
      })}
    </Stack>
  );
}
