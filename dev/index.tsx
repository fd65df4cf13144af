import '@expo/metro-runtime';
import { registerRootComponent } from 'expo';

import { App } from '@/app';
import type { NavigationOptions } from '@/navigation/app-navigation';
import { LINKING } from '@/navigation/linking';

import { ignoreDragClicks } from './ignore-drag-clicks';
import { createPreviewServices } from './preview-services';

ignoreDragClicks();

const services = createPreviewServices();

/** The tab's title and address stay put, so that reloading the page is like restarting the app. */
const navigation: NavigationOptions = {
  documentTitle: { enabled: false },
  linking: { ...LINKING, getPathFromState: () => '/' },
};

registerRootComponent(() => <App services={services} navigation={navigation} />);
