import { memo, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { space } from '../../constants/tokens';
import { useHardwareBack } from '../../hooks/useHardwareBack';
import { goBack } from '../../services/goBack';
import { IconButton } from './IconButton';
import { Row, Stack } from './Layout';
import { Text } from './Text';

export interface ScreenHeaderProps {
  title: string;
  subtitle?: string;
  actions?: ReactNode;
  /** One of the four tabs: a large title, and no way back. */
  tab?: boolean;
  /** Replaces going back, for Android's back button too; `null` hides the chevron. */
  onBack?: (() => unknown) | null;
}

const styles = StyleSheet.create({
  header: { minHeight: 60, paddingLeft: space.lg },
  tabHeader: { minHeight: 64 },
  withBackButton: { paddingLeft: space.xs },
});

export const ScreenHeader = memo(function ScreenHeader(props: ScreenHeaderProps): ReactElement {
  const { title, subtitle, actions, tab, onBack = tab ? null : goBack } = props;
  const { t } = useTranslation();
  useHardwareBack(onBack);
  return (
    <Row
      gap="xs"
      padding="sm"
      style={[styles.header, tab && styles.tabHeader, onBack && styles.withBackButton]}
    >
      {onBack && <IconButton icon="chevron-left" label={t('back')} onPress={onBack} />}
      <Stack gap="none" grow>
        <Text
          variant={tab ? 'heading' : 'subheading'}
          role="heading"
          numberOfLines={subtitle ? 1 : 2}
          maxFontSizeMultiplier={1.4}
        >
          {title}
        </Text>
        {subtitle ? (
          <Text variant="small" tone="secondary" numberOfLines={1} maxFontSizeMultiplier={1.4}>
            {subtitle}
          </Text>
        ) : null}
      </Stack>
      {actions}
    </Row>
  );
});
