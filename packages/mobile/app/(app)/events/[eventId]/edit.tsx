import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EventEditor } from '../../../../components/events/editor/EventEditor';
import { WithEditableEvent } from '../../../../components/events/editor/WithEditableEvent';
import { toast } from '../../../../components/ui';
import { api } from '../../../../services/api/api';
import { refreshEvents } from '../../../../services/events/eventCache';
import {
  detailsOf,
  formOfEvent,
  timesOf,
  type EventFormValues,
} from '../../../../services/events/eventForm';
import { goBack } from '../../../../services/goBack';

export default function EditEventScreen(): ReactElement {
  const { t } = useTranslation();

  async function save(eventId: string, values: EventFormValues): Promise<void> {
    await api.updateEvent({
      params: { eventId },
      body: { ...detailsOf(values), ...timesOf(values) },
    });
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
          initial={formOfEvent(event, event.id)}
          draft={`event:edit:${event.id}`}
          onSave={(values) => save(event.id, values)}
        />
      )}
    </WithEditableEvent>
  );
}
