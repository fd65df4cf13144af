import type { Camera, CameraPermission } from '@/types/camera';

import { SCENARIO } from '../scenario';
import { PreviewViewfinder } from './preview-viewfinder';
import { closeWebcam, hasWebcam, openWebcam } from './webcam';

const GRANTED_KEY = 'preview-camera-granted';

let permission: CameraPermission = localStorage.getItem(GRANTED_KEY) ? 'granted' : 'askable';
if (SCENARIO.camera === 'denied') permission = 'denied';

export const previewCamera: Camera = {
  find: async () => (SCENARIO.camera === 'none' ? null : { hasTorch: true }),
  getPermission: async () => permission,
  async requestPermission() {
    try {
      if (await hasWebcam()) closeWebcam(await openWebcam());
      localStorage.setItem(GRANTED_KEY, 'yes');
      permission = 'granted';
    } catch {
      permission = 'denied';
    }
    return permission === 'granted';
  },
  async openSettings() {
    window.alert(
      'A phone opens its settings here. Allow the camera for this site and reload, or open /?camera=samples.',
    );
  },
  Viewfinder: (props) => <PreviewViewfinder {...props} />,
};
