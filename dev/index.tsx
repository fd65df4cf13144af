import '@expo/metro-runtime';
import { registerRootComponent } from 'expo';

import { App } from '@/app';

import { ignoreDragClicks } from './ignore-drag-clicks';
import { createPreviewServices } from './preview-services';

ignoreDragClicks();

const services = createPreviewServices();

registerRootComponent(() => <App services={services} />);
