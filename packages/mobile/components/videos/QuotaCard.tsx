import { VIDEO_LIMITS, type VideoQuota } from '@hanekumi/shared';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card, Divider, Icon, ProgressBar, Row, Stack, Text } from '../ui';

const TIPS = [
  ['camera', 'camera-outline'],
  ['errors', 'content-cut'],
  ['limits', 'clock-outline'],
] as const;

export function QuotaCard({ quota: { used, limit } }: { quota: VideoQuota }): ReactElement {
  const { t } = useTranslation('videos');
  const left = limit - used;
  return (
    <Card>
      <Stack gap="sm">
        <Row justify="space-between" wrap>
          <Text variant="strong">
            {left > 0 ? t('quota.left', { count: left }) : t('quota.none')}
          </Text>
          <Text variant="small" tone="secondary" digits>
            {t('quota.used', { used, limit })}
          </Text>
        </Row>
        <ProgressBar
          label={t('quota.label')}
          value={used / limit}
          tone={left > 0 ? 'brand' : 'caution'}
        />
        {left <= 0 && (
          <Text variant="small" tone="secondary">
            {t('quota.renews')}
          </Text>
        )}
      </Stack>
      <Divider />
      <Stack gap="sm">
        {TIPS.map(([tip, icon]) => (
          <Row key={tip} align="flex-start">
            <Icon name={icon} size={20} tone="faint" />
            <Text variant="small" tone="secondary" grow>
              {t(`tips.${tip}`, { days: VIDEO_LIMITS.keptDays })}
            </Text>
          </Row>
        ))}
      </Stack>
    </Card>
  );
}
