import type { SchemaForm } from '../../../hooks/useSchemaForm';
import type { EventFormInput, EventFormValues } from '../../../services/events/eventForm';

export interface EventFormProps {
  form: SchemaForm<EventFormInput, EventFormValues>;
}
