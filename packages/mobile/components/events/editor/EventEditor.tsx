import { EVENT_LIMITS } from '@hanekumi/shared';
import type { ReactElement } from 'react';
import { useController, useFormState, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useSchemaForm } from '../../../hooks/useSchemaForm';
import {
  eventFormSchema,
  seriesDays,
  type EventFormValues,
} from '../../../services/events/eventForm';
import { useIsOffline } from '../../../store/connection';
import { DraftNotice, FormTextField } from '../../form';
import { Button, Card, Deferred, Notice, Screen, Stepper, Text } from '../../ui';
import { AnswerRuleFields } from './AnswerRuleFields';
import { RepeatFields } from './RepeatFields';
import { VenueFields } from './VenueFields';
import { WhenFields } from './WhenFields';

interface EventEditorProps {
  mode: 'new' | 'edit';
  /** Null for a personal event. */
  groupName: string | null;
  initial: EventFormValues;
  draft: string;
  /** Says where the initial values came from. */
  origin?: string;
  onSave: (values: EventFormValues) => Promise<void>;
}

export function EventEditor(props: EventEditorProps): ReactElement {
  const { mode, groupName, initial, draft, origin, onSave } = props;
  const { t } = useTranslation(['eventEditor', 'events', 'common']);
  const isOffline = useIsOffline();
  const form = useSchemaForm(eventFormSchema, initial, { draft });
  const { control } = form;
  const { isSubmitting, errors } = useFormState({ control });
  const { field: courts } = useController({ control, name: 'courts' });
  const [day, repeat, weeks, otherDays] = useWatch({
    control,
    name: ['day', 'repeat', 'weeks', 'otherDays'],
  });
  const days = seriesDays({ day, repeat, weeks, otherDays });
  const inGroup = groupName !== null;

  return (
    <Screen
      title={t(`heading.${mode}`)}
      subtitle={groupName ?? t('events:onlyYou')}
      footer={
        <>
          {Object.keys(errors).length > 0 && (
            <Text variant="small" tone="danger" align="center">
              {t('checkFields')}
            </Text>
          )}
          <Button
            label={days.length > 1 ? t('saveSeries', { events: days.length }) : t('common:save')}
            busy={isSubmitting}
            onPress={form.submit(onSave)}
          />
        </>
      }
    >
      {isOffline && <Notice tone="caution" icon="wifi-off" message={t('needsNetwork')} />}
      <DraftNotice form={form} />
      {origin !== undefined && !form.draftRestored && (
        <Notice icon="content-copy" message={origin} />
      )}
      <Card gap="lg">
        <FormTextField control={control} name="title" label={t('title')} />
        <WhenFields form={form} />
        {mode === 'new' && <RepeatFields form={form} days={days} />}
      </Card>
      <Card gap="lg">
        <VenueFields form={form} />
        {inGroup && (
          <Stepper
            label={t('courts')}
            value={courts.value ?? 1}
            onChange={courts.onChange}
            min={1}
            max={EVENT_LIMITS.courts}
          />
        )}
        <FormTextField control={control} name="notes" optional multiline label={t('notes')} />
      </Card>
      {inGroup && (
        <Deferred>
          <Card gap="lg">
            <AnswerRuleFields form={form} />
          </Card>
          <Text variant="small" tone="secondary" align="center">
            {t('notifies')}
          </Text>
        </Deferred>
      )}
    </Screen>
  );
}
