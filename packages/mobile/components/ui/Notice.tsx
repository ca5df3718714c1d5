import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Tone } from '../../constants/palettes';
import { space } from '../../constants/tokens';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import type { Action } from './Button';
import { Icon, type IconName } from './Icon';
import { IconButton } from './IconButton';
import { Row, Stack } from './Layout';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface NoticeProps {
  message: string;
  title?: string;
  tone?: Tone;
  icon?: IconName;
  action?: Action;
  onDismiss?: () => unknown;
}

const icons: Partial<Record<Tone, IconName>> = {
  good: 'check-circle-outline',
  caution: 'alert-outline',
  danger: 'alert-circle-outline',
};

const styles = StyleSheet.create({
  action: { alignSelf: 'flex-start', justifyContent: 'center', marginBottom: -space.sm },
  link: { textDecorationLine: 'underline' },
  dismiss: { margin: -space.sm },
});

export function Notice({
  message,
  title,
  tone = 'neutral',
  icon,
  action,
  onDismiss,
}: NoticeProps): ReactElement {
  const { t } = useTranslation();
  useAnnouncement(tone === 'danger' ? message : '', { onMount: true });
  return (
    <Row
      role={tone === 'danger' ? 'alert' : undefined}
      align="flex-start"
      padding="md"
      rounded="card"
      background={`${tone}Tint`}
    >
      <Icon name={icon ?? icons[tone] ?? 'information-outline'} size={20} tone={tone} />
      <Stack gap="none" grow>
        {title ? <Text variant="label">{title}</Text> : null}
        <Text variant="small">{message}</Text>
        {action && (
          <Touchable onPress={action.onPress} style={styles.action}>
            <Text variant="label" tone={tone} style={styles.link}>
              {action.label}
            </Text>
          </Touchable>
        )}
      </Stack>
      {onDismiss && (
        <View style={styles.dismiss}>
          <IconButton icon="close" label={t('dismiss')} onPress={onDismiss} />
        </View>
      )}
    </Row>
  );
}
