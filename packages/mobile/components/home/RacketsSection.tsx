import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useRackets } from '../../hooks/records/useRackets';
import { RacketList } from '../rackets/RacketList';
import { Section } from '../ui';

export function RacketsSection(): ReactElement {
  const { t } = useTranslation(['rackets', 'common']);
  const rackets = useRackets();
  const add = {
    label: t('common:add'),
    'aria-label': t('add'),
    onPress: () => router.push('/rackets/new'),
  };
  return (
    <Section title={t('title')} action={rackets.length > 0 ? add : undefined}>
      <RacketList rackets={rackets} compact />
    </Section>
  );
}
