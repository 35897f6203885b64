import { Tabs } from 'expo-router/js-tabs';
import type { ReactElement } from 'react';
import { Dock } from '@/components/navigation/Dock';

export default function TabsLayout(): ReactElement {
  return (
    <Tabs
      tabBar={({ state, navigation }) => (
        <Dock current={state.routes[state.index].name} navigate={navigation.navigate} />
      )}
      screenOptions={{ headerShown: false }}
    />
  );
}
