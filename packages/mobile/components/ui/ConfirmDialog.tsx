import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { space } from '../../constants/tokens';
import { useConfirmation } from '../../store/confirmation';
import { Button } from './Button';
import { Stack } from './Layout';
import { Text } from './Text';

const styles = StyleSheet.create({
  centred: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', padding: space.xxl },
  dialog: { width: '100%', maxWidth: 360 },
});

export function ConfirmDialog(): ReactElement | null {
  const { t } = useTranslation();
  const { question } = useConfirmation();
  if (!question) return null;
  const { title, message, confirmLabel, cancelLabel = t('cancel'), destructive, answer } = question;
  return (
    <Stack background="scrim" style={StyleSheet.absoluteFill}>
      <ScrollView contentContainerStyle={styles.centred} alwaysBounceVertical={false}>
        <Stack
          role="alertdialog"
          aria-label={title}
          gap="xl"
          padding="xl"
          background="card"
          rounded="sheet"
          style={styles.dialog}
        >
          <Stack gap="sm">
            <Text variant="heading" role="heading" aria-level={2}>
              {title}
            </Text>
            {message ? <Text tone="secondary">{message}</Text> : null}
          </Stack>
          <Stack gap="xs">
            <Button
              label={confirmLabel}
              variant={destructive ? 'danger' : 'filled'}
              onPress={() => answer(true)}
            />
            <Button label={cancelLabel} variant="text" onPress={() => answer(false)} />
          </Stack>
        </Stack>
      </ScrollView>
    </Stack>
  );
}
