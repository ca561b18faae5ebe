import { Tabs } from 'expo-router/js-tabs';
import type { ReactElement } from 'react';

import { MainTabBar } from './MainTabBar';

export function TabsLayout(): ReactElement {
  return (
    <Tabs screenOptions={{ headerShown: false }} tabBar={(props) => <MainTabBar {...props} />} />
  );
}
