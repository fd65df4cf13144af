import '@expo/metro-runtime';
import { registerRootComponent } from 'expo';

import { App } from '@/app';

import { createPreviewServices } from './preview-services';

const services = createPreviewServices();

registerRootComponent(() => <App services={services} />);
