import { type ReactElement, useEffect, useState } from 'react';
import { Platform, StyleSheet } from 'react-native';
import {
  Camera,
  CommonResolutions,
  type Frame,
  useCameraDevice,
  useFrameOutput,
} from 'react-native-vision-camera';
import { scheduleOnRN } from 'react-native-worklets';

import type { ViewfinderProps } from '@/types/camera';

import { useDeviceRecognizer } from './use-device-recognizer';

/** Many lenses cannot focus closer than 20 cm, and at this zoom a page fills the frame from there. */
const ZOOM = 1.6;

/** Frames are dropped whenever the recogniser is busy, and without a handler each one is logged. */
function ignoreDroppedFrame(): void {}

export function DeviceViewfinder({
  torchOn,
  onReading,
  onError,
}: ViewfinderProps): ReactElement | null {
  const device = useCameraDevice('back');
  const { recognize } = useDeviceRecognizer();
  const [isRunning, setIsRunning] = useState(false);
  const [hasErred, setHasErred] = useState(false);

  // A refused zoom or torch is reported as an error too, but leaves the camera running.
  useEffect(() => {
    if (hasErred && !isRunning) onError();
  }, [hasErred, isRunning, onError]);

  const onFrame = (frame: Frame): void => {
    'worklet';
    try {
      scheduleOnRN(onReading, recognize(frame));
    } catch {
      scheduleOnRN(onReading, []);
    }
    frame.dispose();
  };

  const frameOutput = useFrameOutput({
    // The plugin's Android copy assumes four bytes a pixel.
    pixelFormat: Platform.OS === 'android' ? 'rgb' : 'yuv',
    targetResolution: CommonResolutions.FHD_4_3,
    onFrame,
    onFrameDropped: ignoreDroppedFrame,
  });

  if (!device) return null;
  const torchMode = torchOn ? 'on' : 'off';
  return (
    <Camera
      style={StyleSheet.absoluteFill}
      device={device}
      isActive
      outputs={[frameOutput]}
      orientationSource="interface"
      enableNativeTapToFocusGesture
      // Android rejects both of these until the camera has started.
      zoom={isRunning ? Math.min(ZOOM, device.maxZoom) : undefined}
      torchMode={isRunning && device.hasTorch ? torchMode : undefined}
      onStarted={() => setIsRunning(true)}
      onStopped={() => setIsRunning(false)}
      onError={() => setHasErred(true)}
    />
  );
}
