import { getStringLife, type StrungRacket } from '@hanekumi/shared';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormatTension } from '../../hooks/records/useFormatTension';
import { useToday } from '../../hooks/useToday';
import { ListRow, Tag, Text } from '../ui';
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
      badges={life?.isDue && <Tag label={t('due')} tone="caution" />}
      onPress={() => router.push(`/rackets/${racket.id}`)}
    >
      <Text>{life ? t('daysSince', { count: life.days }) : t('noRecord')}</Text>
      {latest && (
        <Text variant="small" tone="secondary" numberOfLines={1}>
          {`${formatTension(latest.tensionKg)} · ${latest.stringName}`}
        </Text>
      )}
    </ListRow>
  );
}
