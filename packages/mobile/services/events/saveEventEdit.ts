import {
  formatChangedFields,
  hasErrorCode,
  type EventEditConflict,
  type Language,
  type RequestOf,
} from '@hanekumi/shared';
import { confirm } from '../../store/confirmation';
import { api } from '../api/api';
import { i18n } from '../i18n';
import { refreshEvents } from './eventCache';

/** If someone else has edited the event, asks before overwriting, and rejects unless confirmed. */
export async function saveEventEdit(
  { params, body }: RequestOf<'updateEvent'>,
  language: Language,
): Promise<void> {
  try {
    await api.updateEvent({ params, body });
  } catch (error) {
    if (!hasErrorCode(error, 'event_edit_conflict')) throw error;
    refreshEvents();
    const { updatedAt, changedFields } = error.details as EventEditConflict;
    const shouldOverwrite = await confirm({
      title: i18n.t('eventEditor:conflict.title'),
      message: i18n.t('eventEditor:conflict.message', {
        fields: formatChangedFields(changedFields, language),
      }),
      confirmLabel: i18n.t('eventEditor:conflict.overwrite'),
      destructive: true,
    });
    if (!shouldOverwrite) throw error;
    await saveEventEdit({ params, body: { ...body, expectedUpdatedAt: updatedAt } }, language);
  }
}
