import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { space } from '../../constants/tokens';
import { dismissToast, useToasts, type Toast } from '../../store/toasts';
import { Icon } from './Icon';
import { KeyboardStickyView } from './keyboard';
import { Row, Stack } from './Layout';
import { Text } from './Text';
import { Touchable } from './Touchable';

const icons = { info: 'information', success: 'check-circle', error: 'alert-circle' } as const;

/** Clears the tab bar, and a footer of one button and one line of text. */
const FOOTER_CLEARANCE = 112;

const styles = StyleSheet.create({
  host: { position: 'absolute', left: space.lg, right: space.lg, pointerEvents: 'box-none' },
  list: { pointerEvents: 'box-none' },
  toast: {
    minWidth: 200,
    maxWidth: 340,
    boxShadow: '0 4px 12px rgba(0, 0, 0, 0.2)',
    pointerEvents: 'box-none',
  },
  message: { flexGrow: 1, flexShrink: 1, pointerEvents: 'none' },
  action: { justifyContent: 'center', paddingHorizontal: space.lg },
  actionLabel: { textDecorationLine: 'underline' },
});

function ToastCard({ toast }: { toast: Toast }): ReactElement {
  const { kind, message, action } = toast;
  return (
    <Row
      gap="none"
      rounded="card"
      background={kind === 'error' ? 'danger' : 'text'}
      style={styles.toast}
    >
      <Row padding="md" style={styles.message}>
        <Icon name={icons[kind]} size={20} tone="onSolid" />
        <Text variant="label" tone="onSolid">
          {message}
        </Text>
      </Row>
      {action && (
        <Touchable
          style={styles.action}
          onPress={() => {
            dismissToast(toast);
            action.onPress();
          }}
        >
          <Text variant="label" tone="onSolid" style={styles.actionLabel}>
            {action.label}
          </Text>
        </Touchable>
      )}
    </Row>
  );
}

function ToastList(): ReactElement {
  const { toasts } = useToasts();
  return (
    <Stack role="status" gap="sm" align="center" style={styles.list}>
      {toasts.map((toast) => (
        <ToastCard key={toast.message} toast={toast} />
      ))}
    </Stack>
  );
}

/** Above the footer and the keyboard, so that a toast covers only content that can scroll. */
export function ScreenToasts(): ReactElement {
  const { bottom } = useSafeAreaInsets();
  return (
    <KeyboardStickyView
      offset={{ opened: bottom }}
      style={[styles.host, { bottom: bottom + FOOTER_CLEARANCE }]}
    >
      <ToastList />
    </KeyboardStickyView>
  );
}

/** At the top, because a sheet has its buttons at the bottom. */
export function OverlayToasts(): ReactElement {
  const { top } = useSafeAreaInsets();
  return (
    <View style={[styles.host, { top: top + space.lg }]}>
      <ToastList />
    </View>
  );
}
