import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';

import { useCameraDevice } from '@/hooks/use-camera-device';
import { NotesScreen } from '@/screens/notes-screen';
import { ReadScreen } from '@/screens/read-screen';
import { ScanScreen } from '@/screens/scan-screen';
import { TodayScreen } from '@/screens/today-screen';
import type { TabRoutes } from '@/types/navigation';

import { guardScreen } from './guard-screen';
import { StudyStack } from './study-stack';
import { TabBar } from './tab-bar';

const Tab = createBottomTabNavigator<TabRoutes>();

export function Tabs(): ReactElement {
  const hasCamera = useCameraDevice() !== null;
  return (
    <Tab.Navigator
      screenOptions={{ headerShown: false }}
      screenLayout={guardScreen}
      tabBar={(props) => <TabBar {...props} />}>
      <Tab.Screen name="Read" component={ReadScreen} />
      {hasCamera && <Tab.Screen name="Scan" getComponent={() => ScanScreen} />}
      <Tab.Screen name="Study" getComponent={() => StudyStack} />
      <Tab.Screen name="Today" getComponent={() => TodayScreen} />
      <Tab.Screen name="Notes" getComponent={() => NotesScreen} />
    </Tab.Navigator>
  );
}
