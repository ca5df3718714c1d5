import type { ClubEvent } from '@hanekumi/shared';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EventEditor } from '../../../../components/events/editor/EventEditor';
import { WithEditableEvent } from '../../../../components/events/editor/WithEditableEvent';
import { toast } from '../../../../components/ui';
import { useFormat } from '../../../../hooks/useFormat';
import { refreshEvents } from '../../../../services/events/eventCache';
import {
  detailsOf,
  formOfEvent,
  timesOf,
  type EventFormValues,
} from '../../../../services/events/eventForm';
import { saveEventEdit } from '../../../../services/events/saveEventEdit';
import { goBack } from '../../../../services/goBack';

export default function EditEventScreen(): ReactElement {
  const { t } = useTranslation();
  const { language } = useFormat();

  async function save(event: ClubEvent, values: EventFormValues): Promise<void> {
    const { expectedUpdatedAt = event.updatedAt } = values;
    const body = { ...detailsOf(values), ...timesOf(values), expectedUpdatedAt };
    await saveEventEdit({ params: { eventId: event.id }, body }, language);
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
