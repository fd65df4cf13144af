import { Linking } from 'react-native';
import { VisionCamera } from 'react-native-vision-camera';

import type { Camera } from '@/types/camera';

import { DeviceViewfinder } from './device-viewfinder';

const PERMISSIONS = {
  'not-determined': 'askable',
  authorized: 'granted',
  denied: 'denied',
  restricted: 'denied',
} as const;

export const deviceCamera: Camera = {
  async find() {
    const device = (await VisionCamera.createDeviceFactory()).getDefaultCamera('back');
    return device ? { hasTorch: device.hasTorch } : null;
  },
  getPermission: async () => PERMISSIONS[VisionCamera.cameraPermissionStatus],
  requestPermission: () => VisionCamera.requestCameraPermission(),
  openSettings: () => Linking.openSettings(),
  // Wrapped, so that the recogniser's code is not loaded until Scan opens.
  Viewfinder: (props) => <DeviceViewfinder {...props} />,
};
