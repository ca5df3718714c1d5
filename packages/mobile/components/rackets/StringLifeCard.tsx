import { daysSinceRestring, usualStringLife, type RecordOf } from '@hanekumi/shared';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useToday } from '../../hooks/useToday';
import { Card, ProgressBar, Row, Tag, Text } from '../ui';

export function StringLifeCard({ restrings }: { restrings: RecordOf<'restring'>[] }): ReactElement {
  const { t } = useTranslation('rackets');
  const days = daysSinceRestring(restrings, useToday()) ?? 0;
  const usual = usualStringLife(restrings);
  const due = usual !== null && days >= usual;
  return (
    <Card>
      <Text variant="heading">{t('daysSince', { count: days })}</Text>
      {usual !== null && (
        <ProgressBar label={t('lifeUsed')} value={days / usual} tone={due ? 'caution' : 'brand'} />
      )}
      <Row wrap justify="space-between">
        <Text variant="small" tone="secondary">
          {usual === null ? t('lifeUnknown') : t('usualLife', { count: usual })}
        </Text>
        {due && <Tag label={t('due')} tone="caution" />}
      </Row>
    </Card>
  );
}
