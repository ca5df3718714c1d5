import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card, EmptyState, Stack, Text } from '../ui';
import { QrCamera } from './QrCamera';
import { useCameraAccess } from './useCameraAccess';

export function QrScanner({ onScan }: { onScan: (text: string) => void }): ReactElement {
  const { t } = useTranslation(['invites', 'common']);
  const access = useCameraAccess();
  const [failed, setFailed] = useState(false);

  if (failed || access.state === 'refused') {
    const action =
      access.state === 'refused'
        ? { label: t('scan.allow'), onPress: access.allow }
        : { label: t('common:retry'), onPress: () => setFailed(false) };
    return (
      <Card>
        <EmptyState
          icon="camera-off-outline"
          tone="neutral"
          title={t('scan.noCamera')}
          message={t('scan.noCameraHint')}
          action={action}
        />
      </Card>
    );
  }
  return (
    <Stack>
      <Stack background="inset" rounded="sheet" style={{ aspectRatio: 1, overflow: 'hidden' }}>
        {access.state === 'granted' && (
          <QrCamera onScan={onScan} onFailure={() => setFailed(true)} />
        )}
      </Stack>
      <Text tone="secondary" align="center">
        {t('scan.hint')}
      </Text>
    </Stack>
  );
}
