import {
  changedFieldSchema,
  type ChangedField,
  type ClubEvent,
  type EventDetails,
  type EventTimes,
} from '@hanekumi/shared';

export type EventChange = Partial<EventDetails & EventTimes & { cancelled: boolean }>;

const fieldByColumn: Record<keyof EventChange, ChangedField> = {
  cancelled: 'cancellation',
  start: 'time',
  end: 'time',
  venueName: 'venue',
  venueId: 'venue',
  title: 'title',
  answerBy: 'deadline',
  capacity: 'capacity',
  courts: 'courts',
  notes: 'notes',
};

/** The fields in which `change` differs from `event`, in display order. */
export function listChangedFields(event: ClubEvent, change: EventChange): ChangedField[] {
  const columns = Object.keys(change) as (keyof EventChange)[];
  const changedFields = columns
    .filter((column) => event[column] !== change[column])
    .map((column) => fieldByColumn[column]);
  return changedFieldSchema.options.filter((field) => changedFields.includes(field));
}
