import type { BottomTabBarProps } from 'expo-router/js-tabs';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { radius, space } from '../../constants/tokens';
import { useTheme } from '../../hooks/useTheme';
import { useUnreadChats } from '../../hooks/chat/useUnreadChats';
import { CountBadge, Icon, Logo, Row, Stack, Text, Touchable } from '../ui';

const tabs = [
  { route: 'index', id: 'home', icon: 'home-variant' },
  { route: 'groups', id: 'groups', icon: 'account-group' },
  { route: 'calendar', id: 'calendar', icon: 'calendar-month' },
  { route: 'more', id: 'more', icon: 'view-grid' },
] as const;

const RAIL_WIDTH = 200;

const styles = StyleSheet.create({
  barTab: { flex: 1, alignItems: 'center', justifyContent: 'center', gap: 2, minHeight: 58 },
  barBadge: { position: 'absolute', top: 2, left: '50%', marginLeft: space.sm },
  railBadge: { marginLeft: 'auto' },
  railTab: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    padding: space.md,
    borderRadius: radius.card,
  },
});

interface TabButtonProps extends Pick<BottomTabBarProps, 'navigation'> {
  tab: (typeof tabs)[number];
  active: boolean;
  badgeCount: number;
  rail: boolean;
}

// Memoized because the tab bar re-renders on every navigation, even while it is covered.
const TabButton = memo(function TabButton(props: TabButtonProps): ReactElement {
  const { tab, active, badgeCount, rail, navigation } = props;
  const { route, id, icon } = tab;
  const { t } = useTranslation();
  const { colors } = useTheme();
  const tone = active ? 'brand' : 'secondary';
  return (
    <Touchable
      key={id}
      role="tab"
      aria-selected={active}
      onPress={() => navigation.navigate(route)}
      style={
        rail ? [styles.railTab, active && { backgroundColor: colors.brandTint }] : styles.barTab
      }
    >
      <Icon name={active ? icon : `${icon}-outline`} size={24} tone={tone} />
      <Text
        variant={rail ? 'strong' : 'tag'}
        tone={tone}
        numberOfLines={1}
        maxFontSizeMultiplier={1.3}
      >
        {t(`tabs.${id}`)}
      </Text>
      <View style={rail ? styles.railBadge : styles.barBadge}>
        <CountBadge count={badgeCount} />
      </View>
    </Touchable>
  );
});

export function TabBar({
  state,
  navigation,
  insets,
  rail,
}: BottomTabBarProps & { rail: boolean }): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const unreadCount = [...useUnreadChats().values()].reduce((sum, count) => sum + count, 0);

  const buttons = tabs.map((tab) => (
    <TabButton
      key={tab.id}
      tab={tab}
      active={state.routes[state.index]?.name === tab.route}
      badgeCount={tab.id === 'groups' ? unreadCount : 0}
      rail={rail}
      navigation={navigation}
    />
  ));

  if (!rail) {
    return (
      <Row
        role="tablist"
        gap="none"
        background="card"
        style={{ paddingBottom: insets.bottom, borderTopWidth: 1, borderColor: colors.line }}
      >
        {buttons}
      </Row>
    );
  }
  return (
    <Stack
      background="card"
      padding="sm"
      style={{
        width: RAIL_WIDTH + insets.left,
        paddingTop: insets.top,
        paddingLeft: insets.left + space.sm,
        borderRightWidth: 1,
        borderColor: colors.line,
      }}
    >
      <Row padding="md">
        <Logo size={32} />
        <Text variant="subheading" maxFontSizeMultiplier={1.3}>
          {t('appName')}
        </Text>
      </Row>
      <Stack role="tablist" gap="xs">
        {buttons}
      </Stack>
    </Stack>
  );
}
