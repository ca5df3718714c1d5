import { Tabs } from 'expo-router/js-tabs';
import type { ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';
import { TabBar } from '../../../components/navigation/TabBar';
import { RAIL_BREAKPOINT } from '../../../constants/tokens';

export default function TabsLayout(): ReactElement {
  const rail = useWindowDimensions().width >= RAIL_BREAKPOINT;
  return (
    <Tabs
      screenOptions={{ headerShown: false, tabBarPosition: rail ? 'left' : 'bottom' }}
      tabBar={(props) => <TabBar {...props} rail={rail} />}
    >
      <Tabs.Screen name="index" />
    </Tabs>
  );
}
