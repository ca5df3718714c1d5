import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState, Screen } from '../components/ui';
import { homePath } from '../services/session/homePath';

export default function NotFoundScreen(): ReactElement {
  const { t } = useTranslation('system', { keyPrefix: 'noSuchPage' });
  return (
    <Screen>
      <EmptyState
        icon="map-marker-question-outline"
        title={t('title')}
        message={t('message')}
        action={{ label: t('action'), onPress: () => router.replace(homePath()) }}
      />
    </Screen>
  );
}
