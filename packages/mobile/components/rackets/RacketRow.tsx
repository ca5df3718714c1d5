import { getStringLife, type StrungRacket } from '@hanekumi/shared';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormatTension } from '../../hooks/useFormatTension';
import { useToday } from '../../hooks/useToday';
import { ListRow, Text } from '../ui';
import { StringLifeGauge } from './StringLifeGauge';

export function RacketRow({ racket, restrings }: StrungRacket): ReactElement {
  const { t } = useTranslation('rackets');
  const formatTension = useFormatTension();
  const life = getStringLife(restrings, useToday());
  const [latest] = restrings;
  return (
    <ListRow
      leading={<StringLifeGauge life={life} />}
      title={racket.name}
      subtitle={latest && `${latest.stringName} · ${formatTension(latest.tensionKg)}`}
      onPress={() => router.push(`/rackets/${racket.id}`)}
    >
      <Text variant="label" tone={life ? 'text' : 'secondary'}>
        {life ? t('daysSince', { count: life.days }) : t('noRecord')}
      </Text>
      {life?.isDue && (
        <Text variant="label" tone="caution">
          {t('due')}
        </Text>
      )}
    </ListRow>
  );
}
