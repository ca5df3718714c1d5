import { findChangedEventFields, type PairedEvent, type PairedEventField } from '@hanekumi/shared';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../../hooks/useFormat';
import { List, Row, Section, Stack, Text } from '../../ui';

interface EventChangesProps {
  before: PairedEvent;
  after: PairedEvent;
}

export function EventChanges({ before, after }: EventChangesProps): ReactElement {
  const { t } = useTranslation('pairings', { keyPrefix: 'conflict' });
  const format = useFormat();
  const changedFields = findChangedEventFields(before, after);

  function formatValue(event: PairedEvent, field: PairedEventField): string {
    if (field === 'cancelled') return t(event.cancelled ? 'cancelled' : 'scheduled');
    const value = event[field];
    if (value === null || value === '') return t('emptyValue');
    const isInstant = field === 'start' || field === 'end' || field === 'answerBy';
    return isInstant ? format.dayTime(value) : String(value);
  }

  return (
    <Section title={t('eventChanges')} testID="event-changes">
      {changedFields.length === 0 ? (
        <Text tone="secondary">{t('noVisibleChange')}</Text>
      ) : (
        <List>
          {changedFields.map((field) => (
            <Stack key={field} accessible gap="xs" padding="md">
              <Text variant="label">{t(`fields.${field}`)}</Text>
              <Row align="flex-start">
                <Text tone="secondary" grow>
                  {t('before', { value: formatValue(before, field) })}
                </Text>
                <Text variant="strong" tone="caution" grow>
                  {t('after', { value: formatValue(after, field) })}
                </Text>
              </Row>
            </Stack>
          ))}
        </List>
      )}
    </Section>
  );
}
