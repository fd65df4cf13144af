import { useState } from 'react';
import type { Frame } from 'react-native-vision-camera';
import {
  type TextRecognitionOptions,
  useTextRecognition,
} from 'react-native-vision-camera-ocr-plus';
import { createSynchronizable } from 'react-native-worklets';

import type { TextRecognizer } from '@/types/camera';

import { linesInReadingOrder } from './reading-order';

// The plugin makes a new recogniser on each mount, and whenever this object changes.
const OPTIONS: TextRecognitionOptions = { language: 'latin', frameSkipThreshold: 1 };

/** Each call of `scanText` rebuilds thousands of objects, even for a frame that it skips. */
const MS_BETWEEN_SCANS = 200;

/** Runs on the camera's thread, and answers at once: with a result that is new, or with nothing. */
export function useDeviceRecognizer(): TextRecognizer<Frame, string[] | null> {
  const { scanText } = useTextRecognition(OPTIONS);
  const [lastScanAt] = useState(() => createSynchronizable(0));
  const [lastResult] = useState(() => createSynchronizable(''));

  const recognize = (frame: Frame): string[] | null => {
    'worklet';
    // Not the frame's timestamp, which is in seconds on iOS and nanoseconds on Android.
    if (Math.abs(Date.now() - lastScanAt.getBlocking()) < MS_BETWEEN_SCANS) return null;
    lastScanAt.setBlocking(Date.now());

    const blocks = [];
    for (const { blockFrame, blockText } of scanText(frame).blocks) {
      const { boundingCenterX, boundingCenterY, width } = blockFrame;
      blocks.push({ x: boundingCenterX, y: boundingCenterY, width, lines: blockText.split('\n') });
    }

    // While it is busy the plugin repeats its last result, which must not pass for a second
    // opinion. The same words read afresh lie a pixel or two away.
    const result = JSON.stringify(blocks);
    if (blocks.length > 0 && result === lastResult.getBlocking()) return null;
    lastResult.setBlocking(result);
    return linesInReadingOrder(blocks);
  };
  return { recognize };
}
