import { localDay } from '@hanekumi/shared';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useApiMutation } from '../../hooks/useApiMutation';
import { shareFile } from '../../services/files/shareFile';
import { Button, Card, Section, Text } from '../ui';

export function ExportSection(): ReactElement {
  const { t } = useTranslation('privacy');
  const exporting = useApiMutation('exportMyData', {
    onSuccess: (data) =>
      shareFile({
        name: `hanekumi-${localDay()}.json`,
        mimeType: 'application/json',
        text: JSON.stringify(data, null, 2),
      }),
  });
  return (
    <Section title={t('export.title')}>
      <Card gap="lg">
        <Text tone="secondary">{t('export.hint')}</Text>
        <Button
          variant="tinted"
          icon="tray-arrow-down"
          label={t('export.action')}
          busy={exporting.isPending}
          onPress={() => exporting.mutate()}
        />
      </Card>
    </Section>
  );
}
