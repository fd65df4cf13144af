import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { Literata_400Regular } from '@expo-google-fonts/literata/400Regular';
import { Literata_400Regular_Italic } from '@expo-google-fonts/literata/400Regular_Italic';
import { Literata_600SemiBold } from '@expo-google-fonts/literata/600SemiBold';
import Ionicons from '@expo/vector-icons/Ionicons';
import { QueryClientProvider } from '@tanstack/react-query';
import { useFonts } from 'expo-font';
import { StatusBar } from 'expo-status-bar';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { type ReactElement, useEffect, useState } from 'react';
import { useColorScheme } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider, initialWindowMetrics } from 'react-native-safe-area-context';
import { useStore } from 'zustand';

import { CrashGuard } from '@/components/ui/crash-guard';
import { TapShield } from '@/components/ui/tap-shield';
import { ToastHost, showToast } from '@/components/ui/toast';
import { FONTS, PALETTES } from '@/constants/theme';
import { FeaturesContext } from '@/contexts/features-context';
import { createQueryClient } from '@/contexts/query-client';
import { ThemeContext } from '@/contexts/theme-context';
import { type Features, launch } from '@/features/launch';
import { t } from '@/locales';
import { AppNavigation, type NavigationOptions } from '@/navigation/app-navigation';
import type { Services } from '@/types/services';

const START_UP_FONTS = {
  [FONTS.control]: Inter_400Regular,
  [FONTS.controlStrong]: Inter_600SemiBold,
  [FONTS.book]: Literata_400Regular,
  [FONTS.bookItalic]: Literata_400Regular_Italic,
  [FONTS.bookStrong]: Literata_600SemiBold,
  ...Ionicons.font,
};

type Props = { services: Services; navigation?: NavigationOptions };

function LaunchedApp({
  features,
  navigation,
}: Pick<Props, 'navigation'> & { features: Features }): ReactElement {
  const [queryClient] = useState(() => createQueryClient(features.notes));
  const phoneTheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const theme = useStore(features.settings, (settings) => settings.theme) ?? phoneTheme;

  useEffect(() => {
    void setBackgroundColorAsync(PALETTES[theme].ground);
  }, [theme]);

  // Android can close the app's window yet keep its process, and a voice must not outlive its player.
  useEffect(() => () => features.speech.stop(), [features]);

  return (
    <GestureHandlerRootView>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <QueryClientProvider client={queryClient}>
          <FeaturesContext value={features}>
            <ThemeContext value={theme}>
              <StatusBar style={theme === 'dark' ? 'light' : 'dark'} />
              <CrashGuard>
                <AppNavigation {...navigation} />
              </CrashGuard>
              <ToastHost />
              <TapShield />
            </ThemeContext>
          </FeaturesContext>
        </QueryClientProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

/** Draws nothing until it has launched, which keeps the splash screen up. */
export function App({ services, navigation }: Props): ReactElement | null {
  const [features, setFeatures] = useState<Features>();
  const [hasFonts, fontError] = useFonts(START_UP_FONTS);

  useEffect(() => {
    void launch(services, () => showToast(t('common.notSaved'))).then(setFeatures);
  }, [services]);

  return features && (hasFonts || fontError) ? (
    <LaunchedApp features={features} navigation={navigation} />
  ) : null;
}
