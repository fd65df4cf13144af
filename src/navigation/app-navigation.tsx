import {
  DefaultTheme,
  NavigationContainer,
  useNavigationContainerRef,
} from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { type ComponentProps, type ReactElement, useRef } from 'react';

import { SheetHost } from '@/components/ui/sheet-host';
import { useFeatures } from '@/contexts/features-context';
import { usePalette, useThemeName } from '@/contexts/theme-context';
import { AboutScreen } from '@/screens/about-screen';
import { MapScreen } from '@/screens/map-screen';
import { NoteEditorScreen } from '@/screens/note-editor-screen';
import { PickerScreen } from '@/screens/picker-screen';
import { PrivacyScreen } from '@/screens/privacy-screen';
import { SettingsScreen } from '@/screens/settings-screen';
import type { RootRoutes } from '@/types/navigation';

import { guardScreen } from './guard-screen';
import { LINKING } from './linking';
import { Tabs } from './tabs';

const Stack = createNativeStackNavigator<RootRoutes>();

export type NavigationOptions = Partial<ComponentProps<typeof NavigationContainer<RootRoutes>>>;

export function AppNavigation(options: NavigationOptions): ReactElement {
  const { analytics } = useFeatures();
  const container = useNavigationContainerRef<RootRoutes>();
  const viewedScreen = useRef<string>(undefined);
  const { ground } = usePalette();
  const theme = {
    ...DefaultTheme,
    dark: useThemeName() === 'dark',
    colors: { ...DefaultTheme.colors, background: ground },
  };

  function trackScreen(): void {
    const screen = container.getCurrentRoute()?.key;
    if (screen !== viewedScreen.current) analytics.track({ name: 'screen_viewed' });
    viewedScreen.current = screen;
  }

  // Imports are loaded on first use, so `getComponent` keeps a screen's code out of start-up.
  return (
    <NavigationContainer
      ref={container}
      theme={theme}
      linking={LINKING}
      onReady={trackScreen}
      onStateChange={trackScreen}
      {...options}>
      <SheetHost>
        <Stack.Navigator screenOptions={{ headerShown: false }} screenLayout={guardScreen}>
          <Stack.Screen name="Tabs" component={Tabs} />
          <Stack.Screen
            name="Picker"
            getComponent={() => PickerScreen}
            options={{ animation: 'fade_from_bottom' }}
          />
          <Stack.Screen name="Settings" getComponent={() => SettingsScreen} />
          <Stack.Screen name="About" getComponent={() => AboutScreen} />
          <Stack.Screen name="Privacy" getComponent={() => PrivacyScreen} />
          <Stack.Screen
            name="Map"
            getComponent={() => MapScreen}
            options={{ fullScreenGestureEnabled: false }}
          />
          <Stack.Screen name="NoteEditor" getComponent={() => NoteEditorScreen} />
        </Stack.Navigator>
      </SheetHost>
    </NavigationContainer>
  );
}
