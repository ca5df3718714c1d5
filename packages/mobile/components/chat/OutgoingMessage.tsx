import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { space } from '../../constants/tokens';
import { discardWrite, retryWrite } from '../../services/outbox/outbox';
import type { QueuedWrite } from '../../store/outbox';
import { ActionSheet, Text } from '../ui';
import { Bubble } from './Bubble';

/** A message of the user's that the server does not have yet. */
export function OutgoingMessage({ write }: { write: QueuedWrite<'sendMessage'> }): ReactElement {
  const { t } = useTranslation(['chat', 'common']);
  const [menuOpen, setMenuOpen] = useState(false);
  const state = t(write.refusal ? 'notSent' : 'sending');
  return (
    <View style={{ paddingTop: space.xs }}>
      <Bubble
        mine
        text={write.request.body.body}
        onPress={() => setMenuOpen(true)}
        aside={
          <Text variant="caption" tone={write.refusal ? 'danger' : 'faint'}>
            {state}
          </Text>
        }
      />
      <ActionSheet
        title={state}
        open={menuOpen}
        onClose={() => setMenuOpen(false)}
        actions={[
          { label: t('common:retry'), icon: 'refresh', onPress: () => retryWrite(write.id) },
          {
            label: t('common:discard'),
            icon: 'trash-can-outline',
            destructive: true,
            onPress: () => discardWrite(write.id),
          },
        ]}
      />
    </View>
  );
}
