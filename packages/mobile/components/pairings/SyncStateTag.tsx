import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { Tone } from '../../constants/palettes';
import type { SyncState } from '../../services/pairings/localSessions';
import { Tag, type IconName } from '../ui';

const TAG_STYLES: Record<SyncState, { tone: Tone; icon: IconName }> = {
  unsaved: { tone: 'neutral', icon: 'pencil-outline' },
  local: { tone: 'caution', icon: 'cellphone' },
  synced: { tone: 'good', icon: 'cloud-check-outline' },
  conflict: { tone: 'danger', icon: 'alert-outline' },
  rejected: { tone: 'danger', icon: 'cloud-off-outline' },
};

export function SyncStateTag({ syncState }: { syncState: SyncState }): ReactElement {
  const { t } = useTranslation('pairings');
  return (
    <View testID="sync-state">
      <Tag label={t(`syncState.${syncState}`)} {...TAG_STYLES[syncState]} />
    </View>
  );
}
