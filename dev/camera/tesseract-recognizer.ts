import { OEM, PSM, createWorker } from 'tesseract.js';

import { openOnce } from '@/db/open-once';
import type { TextRecognizer } from '@/types/camera';

const startWorker = openOnce(async () => {
  // Each of these paths defaults to a CDN.
  const worker = await createWorker('eng', OEM.LSTM_ONLY, {
    workerPath: '/vendor/tesseract/worker.min.js',
    corePath: '/vendor/tesseract-core',
    langPath: '/vendor/tesseract-english',
    cacheMethod: 'none',
  });
  // The default mode reads straight across two columns, and the debug file defaults to the console.
  await worker.setParameters({ tessedit_pageseg_mode: PSM.AUTO, debug_file: '/dev/null' });
  return worker;
});

export const tesseractRecognizer: TextRecognizer<HTMLCanvasElement> = {
  async recognize(frame) {
    const { data } = await (await startWorker()).recognize(frame);
    return data.text.split('\n').filter((line) => line.trim() !== '');
  },
};
