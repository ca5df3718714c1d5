import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useEngineProgress } from '../../store/pairings';
import { ProgressBar, Stack, Text } from '../ui';

export function EngineProgress(): ReactElement {
  const { t } = useTranslation('pairings');
  const { fraction } = useEngineProgress();
  return (
    <Stack gap="sm">
      <Text variant="label" tone="secondary" align="center" aria-live="polite">
        {t('generating')}
      </Text>
      <ProgressBar label={t('generating')} value={fraction} />
    </Stack>
  );
}
