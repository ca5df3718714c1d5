import { buildShareUrl } from '@hanekumi/shared';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { copyText } from '../../services/copyText';
import { toastError } from '../../services/errorText';
import { shareText } from '../../services/shareText';
import { Button, Card, QrCard, ResponsiveRow, Stack, Text } from '../ui';

export const LINK_CARD_HEIGHT = 480;

interface LinkCardProps {
  url: string;
  title: string;
  caption: string;
  /** The sentence that goes before the link when it is shared. */
  greeting: string;
  onHandedOut?: () => void;
}

/** A link to scan, share or copy. */
export function LinkCard({
  url,
  title,
  caption,
  greeting,
  onHandedOut,
}: LinkCardProps): ReactElement {
  const { t } = useTranslation(['invites', 'common']);
  const shareUrl = buildShareUrl(url);
  return (
    <Card gap="lg">
      <Stack gap="xs">
        <Text variant="subheading" align="center" aria-live="polite">
          {title}
        </Text>
        <Text variant="small" tone="secondary" align="center">
          {caption}
        </Text>
      </Stack>
      <QrCard value={shareUrl} label={t('qrCode')} />
      <Text variant="caption" tone="secondary" align="center" selectable>
        {url}
      </Text>
      <ResponsiveRow>
        <Button
          grow
          variant="outline"
          icon="content-copy"
          label={t('common:copy')}
          onPress={() => copyText(shareUrl).then(onHandedOut, toastError)}
        />
        <Button
          grow
          icon="share-variant-outline"
          label={t('common:share')}
          onPress={() => shareText(`${greeting}\n${shareUrl}`).then(onHandedOut, toastError)}
        />
      </ResponsiveRow>
    </Card>
  );
}
