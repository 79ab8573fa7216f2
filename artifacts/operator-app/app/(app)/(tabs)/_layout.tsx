import { Tabs } from 'expo-router/js-tabs';
import type { ReactElement } from 'react';
import { TabBar, TABS } from '@/components/TabBar';
import { useIsWide } from '@/hooks/useIsWide';

export default function TabsLayout(): ReactElement {
  const tabBarPosition = useIsWide() ? 'left' : 'bottom';
  return (
    <Tabs
      tabBar={(props) => <TabBar {...props} />}
      screenOptions={{ headerShown: false, tabBarPosition }}
    >
      {TABS.map(({ route }) => (
        <Tabs.Screen key={route} name={route} />
      ))}
    </Tabs>
  );
}
