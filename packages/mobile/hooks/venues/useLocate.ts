import type { Position } from '@hanekumi/shared';
import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { Linking, Platform } from 'react-native';
import { parts } from '../../services/parts';
import { toast } from '../../store/toasts';

/** Finds the device when asked, and says how to go on when it cannot. */
export function useLocate(
  onFound: (position: Position) => void,
): UseMutationResult<Position | 'denied', Error, void> {
  const { t } = useTranslation(['venues', 'common']);
  const openSettings = { label: t('common:openSettings'), onPress: () => Linking.openSettings() };
  return useMutation({
    mutationFn: () => parts().location.currentPosition(),
    onSuccess: (position) => {
      if (position !== 'denied') onFound(position);
      else toast.info(t('locationDenied'), Platform.OS === 'web' ? undefined : openSettings);
    },
    onError: () => toast.error(t('locationFailed')),
  });
}
