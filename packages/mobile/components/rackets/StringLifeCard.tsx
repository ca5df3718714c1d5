import type { StringLife } from '@hanekumi/shared';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card, ProgressBar, Row, Tag, Text } from '../ui';

export function StringLifeCard({ days, usualDays, isDue }: StringLife): ReactElement {
  const { t } = useTranslation('rackets');
  return (
    <Card>
      <Text variant="heading">{t('daysSince', { count: days })}</Text>
      {usualDays !== null && (
        <ProgressBar
          label={t('lifeUsed')}
          value={days / usualDays}
          tone={isDue ? 'caution' : 'brand'}
        />
      )}
      <Row wrap justify="space-between">
        <Text variant="small" tone="secondary">
          {usualDays === null ? t('lifeUnknown') : t('usualLife', { count: usualDays })}
        </Text>
        {isDue && <Tag label={t('due')} tone="caution" />}
      </Row>
    </Card>
  );
}
