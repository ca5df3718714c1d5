import { daysBetween, type SeniorFinals } from '@hanekumi/shared';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../hooks/useFormat';
import { useToday } from '../../hooks/useToday';
import { openLink } from '../../services/openLink';
import { VenueSheet } from '../map/VenueSheet';
import { Button, Card, IconTile, ResponsiveRow, Row, Sheet, Stack, Text } from '../ui';

export function FinalsCard({ name, date, venue, guidelines, url }: SeniorFinals): ReactElement {
  const { t } = useTranslation('ranking');
  const format = useFormat();
  const [sheet, setSheet] = useState<'venue' | 'guidelines' | null>(null);
  const days = daysBetween(useToday(), date);
  const countdown =
    days > 0 ? t('daysToGo', { count: days }) : t(days === 0 ? 'today' : 'finished');
  const hasGuidelines = guidelines !== '' || url !== null;

  return (
    <Card>
      <Row gap="md">
        <IconTile icon="trophy" tone="caution" size={48} />
        <Stack gap="none" grow>
          <Text variant="label" tone="secondary">
            {t('finals')}
          </Text>
          <Text variant="title" tone={days < 0 ? 'secondary' : 'brand'}>
            {countdown}
          </Text>
        </Stack>
      </Row>
      <Stack gap="none">
        <Text variant="strong">{name}</Text>
        <Text variant="small" tone="secondary">
          {[format.date(date), venue?.name].filter(Boolean).join(' · ')}
        </Text>
      </Stack>
      {(venue !== null || hasGuidelines) && (
        <ResponsiveRow>
          {venue && (
            <Button
              label={t('venue')}
              icon="map-marker-outline"
              variant="tinted"
              compact
              grow
              onPress={() => setSheet('venue')}
            />
          )}
          {hasGuidelines && (
            <Button
              label={t('guidelines')}
              icon="text-box-outline"
              variant="tinted"
              compact
              grow
              onPress={() => setSheet('guidelines')}
            />
          )}
        </ResponsiveRow>
      )}
      <VenueSheet venue={sheet === 'venue' ? venue : null} onClose={() => setSheet(null)} />
      <Sheet
        title={t('guidelines')}
        open={sheet === 'guidelines'}
        onClose={() => setSheet(null)}
        footer={
          url && (
            <Button label={t('officialPage')} icon="open-in-new" onPress={() => openLink(url)} />
          )
        }
      >
        <Text selectable>{guidelines || name}</Text>
      </Sheet>
    </Card>
  );
}
