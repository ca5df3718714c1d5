import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';
import { dismissCalendarBanner, useCalendarBanner } from '../../store/calendarBanner';
import { Notice } from '../ui';

export function CalendarBanner(): ReactElement | null {
  const { t } = useTranslation(['calendar', 'common']);
  if (!useCalendarBanner()) return null;
  return (
    <Notice
      icon="calendar-remove-outline"
      message={t('permissionDenied')}
      action={{ label: t('common:openSettings'), onPress: () => Linking.openSettings() }}
      onDismiss={dismissCalendarBanner}
    />
  );
}
