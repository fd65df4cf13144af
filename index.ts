import { registerRootComponent } from 'expo';
import { type ReactElement, createElement } from 'react';

import { App } from '@/app';
import { createDeviceServices } from '@/services/device-services';
import { useFreshRuntime } from '@/services/use-fresh-runtime';

const services = createDeviceServices();

function Lampleaf(): ReactElement {
  useFreshRuntime();
  return createElement(App, { services });
}

registerRootComponent(Lampleaf);
