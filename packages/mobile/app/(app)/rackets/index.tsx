import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { RacketList } from '../../../components/rackets/RacketList';
import { Button, Screen } from '../../../components/ui';
import { useRackets } from '../../../hooks/records/useRackets';

export default function RacketsScreen(): ReactElement {
  const { t } = useTranslation('rackets');
  const rackets = useRackets();
  const add = <Button label={t('add')} icon="plus" onPress={() => router.push('/rackets/new')} />;
  return (
    <Screen refreshable title={t('title')} footer={rackets.length > 0 && add}>
      <RacketList rackets={rackets} />
    </Screen>
  );
}
