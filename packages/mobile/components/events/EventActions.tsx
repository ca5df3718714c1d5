import { buildShareUrl, type ClubEvent } from '@hanekumi/shared';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useApiMutation } from '../../hooks/useApiMutation';
import { useFormat } from '../../hooks/useFormat';
import { appUrl } from '../../services/api/serverUrl';
import { toastError } from '../../services/errorText';
import { refreshEvents } from '../../services/events/eventCache';
import { goBack } from '../../services/goBack';
import { shareText } from '../../services/shareText';
import { confirm, IconButton, MenuButton, toast, type Action } from '../ui';

/** The header's buttons on an event's screen. */
export function EventActions({ event }: { event: ClubEvent }): ReactElement {
  const { t } = useTranslation(['events', 'common']);
  const format = useFormat();
  const { id: eventId, cancelled } = event;
  const inGroup = event.groupId !== null;

  const cancellation = useApiMutation('setEventCancelled', { onSuccess: refreshEvents });
  const deletion = useApiMutation('deleteEvent', {
    onSuccess: () => {
      goBack();
      toast.success(t('common:deleted'));
      refreshEvents();
    },
  });

  const ask = (action: 'cancel' | 'restore' | 'delete'): Promise<boolean> =>
    confirm({
      title: t(`${action}.question`),
      message: inGroup ? t(`${action}.effect`) : undefined,
      confirmLabel: t(`${action}.label`),
      cancelLabel: t('common:back'),
      destructive: action !== 'restore',
    });

  async function toggleCancelled(): Promise<void> {
    if (!(await ask(cancelled ? 'restore' : 'cancel'))) return;
    cancellation.mutate({ params: { eventId }, body: { cancelled: !cancelled } });
  }

  async function remove(): Promise<void> {
    if (await ask('delete')) deletion.mutate({ params: { eventId } });
  }

  const lines = [
    event.title,
    format.range(event.start, event.end),
    event.venueName,
    buildShareUrl(`${appUrl}/events/${eventId}`),
  ];
  const share = {
    label: t('common:share'),
    icon: 'share-variant-outline',
    onPress: () => shareText(lines.filter(Boolean).join('\n')).catch(toastError),
  } satisfies Action;

  if (!event.canEdit) return <IconButton {...share} />;
  return (
    <>
      <IconButton
        icon="pencil-outline"
        label={t('common:edit')}
        onPress={() => router.push(`/events/${eventId}/edit`)}
      />
      <MenuButton
        title={event.title}
        actions={[
          {
            label: t('copy'),
            icon: 'content-copy',
            href: `/events/${eventId}/copy`,
          },
          inGroup && share,
          inGroup && {
            label: t(cancelled ? 'restore.label' : 'cancel.label'),
            icon: cancelled ? 'restore' : 'calendar-remove-outline',
            onPress: toggleCancelled,
          },
          {
            label: t('delete.label'),
            icon: 'trash-can-outline',
            destructive: true,
            onPress: remove,
          },
        ]}
      />
    </>
  );
}
