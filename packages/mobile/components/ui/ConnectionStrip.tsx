import { useEffect, useMemo, useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { SafeAreaInsetsContext, useSafeAreaInsets } from 'react-native-safe-area-context';
import { space } from '../../constants/tokens';
import { Icon } from './Icon';
import { Row, Stack } from './Layout';
import { Text } from './Text';

interface ConnectionStripProps {
  state: 'online' | 'offline' | 'unreachable';
  children: ReactNode;
}

/** A shorter gap in the signal is not worth moving the screen for. */
const PATIENCE_MS = 3000;

/** Sits above its children and pushes them down, so that it never covers a control. */
export function ConnectionStrip({ state, children }: ConnectionStripProps): ReactElement {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const [lasting, setLasting] = useState(false);
  const down = state !== 'online';

  useEffect(() => {
    if (!down) return;
    const timer = setTimeout(() => setLasting(true), PATIENCE_MS);
    return () => {
      clearTimeout(timer);
      setLasting(false);
    };
  }, [down]);

  const shown = down && lasting;
  const insetsBelow = useMemo(() => (shown ? { ...insets, top: 0 } : insets), [shown, insets]);
  return (
    <Stack gap="none" grow>
      {shown && (
        <Row
          role="status"
          justify="center"
          padding="xs"
          background="cautionTint"
          style={{ paddingTop: insets.top + space.xs }}
        >
          <Icon name="cloud-off-outline" size={16} tone="caution" />
          <Text variant="label" tone="caution">
            {t(state)}
          </Text>
        </Row>
      )}
      <SafeAreaInsetsContext value={insetsBelow}>{children}</SafeAreaInsetsContext>
    </Stack>
  );
}
