import { type ReactElement, useEffect, useReducer } from 'react';
import { Platform, StyleSheet } from 'react-native';
import {
  Camera,
  CommonResolutions,
  type Frame,
  useCameraDevice,
  useFrameOutput,
} from 'react-native-vision-camera';
import { scheduleOnRN } from 'react-native-worklets';

import { logError } from '@/log';
import type { ViewfinderProps } from '@/types/camera';

import { STARTING, problemOf, statusAfter } from './camera-status';
import { useDeviceRecognizer } from './use-device-recognizer';

/** Many lenses cannot focus closer than 20 cm, and at this zoom a page fills the frame from there. */
const ZOOM = 1.6;

/** Frames are dropped whenever the recogniser is busy, and without a handler each one is logged. */
function ignoreDroppedFrame(): void {}

export function DeviceViewfinder({
  torchOn,
  onReading,
  onProblem,
}: ViewfinderProps): ReactElement | null {
  const device = useCameraDevice('back');
  const { recognize } = useDeviceRecognizer();
  const [status, report] = useReducer(statusAfter, STARTING);
  const isRunning = status.session === 'running';
  const problem = problemOf(status);
  useEffect(() => onProblem(problem), [problem, onProblem]);

  const onFrame = (frame: Frame): void => {
    'worklet';
    try {
      const lines = recognize(frame);
      if (lines) scheduleOnRN(onReading, lines);
    } catch (error) {
      scheduleOnRN(logError, String(error));
      scheduleOnRN(onReading, []);
    }
    frame.dispose();
  };

  const frameOutput = useFrameOutput({
    // The plugin's Android copy assumes four bytes a pixel.
    pixelFormat: Platform.OS === 'android' ? 'rgb' : 'yuv',
    // A whole page gets about 12 pixels a character. ML Kit advises 16.
    targetResolution: CommonResolutions.QHD_4_3,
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
      onStarted={() => report('started')}
      onStopped={() => report('stopped')}
      onInterruptionStarted={() => report('interrupted')}
      onInterruptionEnded={() => report('resumed')}
      onError={(error) => {
        logError(error);
        report('erred');
      }}
    />
  );
}
