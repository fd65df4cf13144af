import '@expo/metro-runtime';
import { registerRootComponent } from 'expo';
import { loadAsync } from 'expo-font';

import { App } from '@/app';
import { WORD_FONTS } from '@/components/words/with-word-fonts';
import type { NavigationOptions } from '@/navigation/app-navigation';
import { LINKING } from '@/navigation/linking';

import { ignoreDragClicks } from './ignore-drag-clicks';
import { createPreviewServices } from './preview-services';

ignoreDragClicks();
// In a browser, a font loaded later makes expo-font reload them all, and the open page blinks.
void loadAsync(WORD_FONTS);

const services = createPreviewServices();

/** The tab's title and address stay put, so that reloading the page is like restarting the app. */
const navigation: NavigationOptions = {
  documentTitle: { enabled: false },
  linking: { ...LINKING, getPathFromState: () => '/' },
};

registerRootComponent(() => <App services={services} navigation={navigation} />);
