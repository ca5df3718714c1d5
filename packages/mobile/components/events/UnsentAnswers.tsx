import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useQueuedAnswers } from '../../hooks/events/useQueuedAnswers';
import { discardWrite } from '../../services/outbox/outbox';
import { useIsOffline } from '../../store/connection';
import { Notice } from '../ui';

/** Says that answers to an event wait for the network, or why the server refused them. */
export function UnsentAnswers({ eventId }: { eventId: string }): ReactElement {
  const { t } = useTranslation(['attendance', 'errors']);
  const isOffline = useIsOffline();
  const writes = useQueuedAnswers().filter(({ request }) => request.params.eventId === eventId);
  return (
    <>
      {isOffline && writes.some(({ refusal }) => !refusal) && (
        <Notice icon="cloud-upload-outline" message={t('queued')} />
      )}
      {writes.map(
        ({ id, label, refusal }) =>
          refusal && (
            <Notice
              key={id}
              tone="danger"
              title={t('refused', { label })}
              message={t(`errors:${refusal.code}`)}
              onDismiss={() => discardWrite(id)}
            />
          ),
      )}
    </>
  );
}
