import { localDay, type ClubEvent } from '@hanekumi/shared';
import { randomUUID } from 'expo-crypto';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../../hooks/useFormat';
import { api } from '../../../services/api/api';
import { refreshEvents } from '../../../services/events/eventCache';
import {
  blankEventForm,
  detailsOf,
  formRepeating,
  getDefaultEventDay,
  seriesDates,
  type EventFormValues,
} from '../../../services/events/eventForm';
import { saveWithOverwritePrompt } from '../../../services/events/saveWithOverwritePrompt';
import { goBack } from '../../../services/goBack';
import { toast } from '../../ui';
import { EventEditor } from './EventEditor';

interface NewEventEditorProps extends Pick<ClubEvent, 'groupId' | 'groupName'> {
  /** The event whose details the form starts with. */
  model?: ClubEvent;
  day?: string;
  draft: string;
}

export function NewEventEditor({
  groupId,
  groupName,
  draft,
  ...start
}: NewEventEditorProps): ReactElement {
  const { t } = useTranslation(['eventEditor', 'common']);
  const format = useFormat();
  const [{ model, day, seriesId }] = useState(() => ({ ...start, seriesId: randomUUID() }));
  const initial = model
    ? formRepeating(model, localDay(), seriesId)
    : {
        ...blankEventForm(getDefaultEventDay(new Date()), seriesId),
        title: groupId ? t('practice') : '',
      };

  async function save(values: EventFormValues): Promise<void> {
    const dates = seriesDates(values);
    const body = { groupId, ...detailsOf(values), dates };
    // A save that timed out may have created the events, with other values than these.
    await saveWithOverwritePrompt(
      (expectedUpdatedAt) => api.createEvents({ body: { ...body, expectedUpdatedAt } }),
      format.language,
    );
    refreshEvents();
    toast.success(t('created', { count: dates.length }));
    goBack();
  }

  return (
    <EventEditor
      mode="new"
      groupName={groupName}
      initial={{ ...initial, day: day ?? initial.day }}
      // One draft per `day`, so that an abandoned draft does not override the calendar's selection.
      draft={day ? `${draft}:${day}` : draft}
      origin={model && t('filledFrom', { title: model.title, day: format.day(model.start) })}
      onSave={save}
    />
  );
}
