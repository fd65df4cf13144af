import type { LinkingOptions } from '@react-navigation/native';

import type { RootRoutes } from '@/types/navigation';

/** Every link goes to Read, which opens it or says that it cannot. No screen has a path of its own. */
export const LINKING: LinkingOptions<RootRoutes> = {
  prefixes: ['lampleaf://'],
  filter: (url) => !url.includes('expo-development-client'),
  getStateFromPath(path) {
    if (/^\/*([?#]|$)/.test(path)) return undefined;
    return {
      routes: [{ name: 'Tabs', state: { routes: [{ name: 'Read', params: { link: path } }] } }],
    };
  },
};
