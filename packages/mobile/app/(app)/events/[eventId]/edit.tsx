import type { ClubEvent } from '@hanekumi/shared';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EventEditor } from '../../../../components/events/editor/EventEditor';
import { WithEditableEvent } from '../../../../components/events/editor/WithEditableEvent';
import { toast } from '../../../../components/ui';
import { useFormat } from '../../../../hooks/useFormat';
import { api } from '../../../../services/api/api';
import { refreshEvents } from '../../../../services/events/eventCache';
import {
  detailsOf,
  formOfEvent,
  timesOf,
  type EventFormValues,
} from '../../../../services/events/eventForm';
import { saveWithOverwritePrompt } from '../../../../services/events/saveWithOverwritePrompt';
import { goBack } from '../../../../services/goBack';

export default function EditEventScreen(): ReactElement {
  const { t } = useTranslation();
  const { language } = useFormat();

  async function save(event: ClubEvent, values: EventFormValues): Promise<void> {
    const draftUpdatedAt = values.expectedUpdatedAt ?? event.updatedAt;
    await saveWithOverwritePrompt((expectedUpdatedAt = draftUpdatedAt) => {
      const body = { ...detailsOf(values), ...timesOf(values), expectedUpdatedAt };
      return api.updateEvent({ params: { eventId: event.id }, body });
    }, language);
    refreshEvents();
    toast.success(t('saved'));
    goBack();
  }

  return (
    <WithEditableEvent>
      {(event) => (
        <EventEditor
          // Another admin's edit refills the form, unless there is a draft to keep.
          key={event.updatedAt}
          mode="edit"
          groupName={event.groupName}
          initial={{ ...formOfEvent(event, event.id), expectedUpdatedAt: event.updatedAt }}
          draft={`event:edit:${event.id}`}
          onSave={(values) => save(event, values)}
        />
      )}
    </WithEditableEvent>
  );
}
