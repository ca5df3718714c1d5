import {
  formatChangedFields,
  hasErrorCode,
  type EventEditConflict,
  type Language,
} from '@hanekumi/shared';
import { confirm } from '../../store/confirmation';
import { i18n } from '../i18n';
import { refreshEvents } from './eventCache';

/** Runs `save`. If the stored event has changed, asks before overwriting, and rejects unless confirmed. */
export async function saveWithOverwritePrompt(
  save: (expectedUpdatedAt?: string) => Promise<void>,
  language: Language,
): Promise<void> {
  try {
    await save();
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
    await saveWithOverwritePrompt(() => save(updatedAt), language);
  }
}
