import { SHUTTLE_SLIDER, SHUTTLE_SPEED_BANDS, suggestShuttleSpeed } from '@hanekumi/shared';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { MakersRanges } from '../../components/shuttle/MakersRanges';
import { SpeedBands } from '../../components/shuttle/SpeedBands';
import { TemperatureSlider } from '../../components/shuttle/TemperatureSlider';
import { TemperatureSource } from '../../components/shuttle/TemperatureSource';
import {
  Card,
  Divider,
  List,
  Notice,
  Row,
  Screen,
  Section,
  Stack,
  Text,
} from '../../components/ui';
import { useOutdoorTemperature } from '../../hooks/tools/useOutdoorTemperature';

export default function ShuttleGuideScreen(): ReactElement {
  const { t } = useTranslation('shuttle');
  const { reading, readAgain } = useOutdoorTemperature();
  // A reading that arrives late never moves a slider that the user has set.
  const [chosen, setChosen] = useState<number | null>(null);
  const celsius = chosen ?? (typeof reading === 'number' ? reading : SHUTTLE_SLIDER.defaultCelsius);
  const band = suggestShuttleSpeed(celsius);

  return (
    <Screen title={t('title')}>
      <Card>
        <Stack gap="none" align="center" accessible aria-live="polite">
          <Text variant="label" tone="secondary">
            {t('suggested')}
          </Text>
          <Row testID="suggested-speed" gap="none" align="baseline">
            <Text variant="numeralHuge" tone="brand">
              {band.speed}
            </Text>
            {band.alternative ? (
              <Text variant="strong" tone="brand">
                {t('alternative', { speed: band.alternative })}
              </Text>
            ) : null}
          </Row>
        </Stack>
        <TemperatureSlider celsius={celsius} onChange={setChosen} />
        <Divider />
        <TemperatureSource
          reading={reading}
          onLocate={() => {
            setChosen(null);
            readAgain();
          }}
        />
      </Card>
      <Notice tone="caution" message={t('caveat')} />
      <MakersRanges />
      <Section title={t('table')}>
        <List>
          <SpeedBands bands={SHUTTLE_SPEED_BANDS} current={band} />
        </List>
      </Section>
    </Screen>
  );
}
