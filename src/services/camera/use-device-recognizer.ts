import type { Frame } from 'react-native-vision-camera';
import {
  type TextRecognitionOptions,
  useTextRecognition,
} from 'react-native-vision-camera-ocr-plus';

import type { TextRecognizer } from '@/types/camera';

import { linesInReadingOrder } from './reading-order';

// The plugin makes a new recogniser whenever this object changes.
const OPTIONS: TextRecognitionOptions = { language: 'latin', frameSkipThreshold: 5 };

/** Runs on the camera's thread, and answers at once with the last result that it finished. */
export function useDeviceRecognizer(): TextRecognizer<Frame> {
  const { scanText } = useTextRecognition(OPTIONS);
  const recognize = (frame: Frame): string[] => {
    'worklet';
    const blocks = [];
    for (const { blockFrame, blockText } of scanText(frame).blocks) {
      const { boundingCenterX, boundingCenterY, width } = blockFrame;
      blocks.push({ x: boundingCenterX, y: boundingCenterY, width, lines: blockText.split('\n') });
    }
    return linesInReadingOrder(blocks);
  };
  return { recognize };
}
