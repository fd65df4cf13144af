import {
  type CSSProperties,
  type ReactElement,
  useEffect,
  useEffectEvent,
  useRef,
  useState,
} from 'react';

import type { FrameReading, ViewfinderProps } from '@/types/camera';

import { SAMPLE_PAGES, paintSamplePage } from './sample-pages';
import { tesseractRecognizer } from './tesseract-recognizer';
import { hasWebcam, paintWebcam } from './webcam';

const WEBCAM = 'Webcam';
const REST_BETWEEN_FRAMES_MS = 400;

const PICTURE: CSSProperties = {
  position: 'absolute',
  width: '100%',
  height: '100%',
  objectFit: 'cover',
  objectPosition: 'top',
};
const MENU: CSSProperties = {
  position: 'absolute',
  zIndex: 2,
  top: 14,
  left: 16,
  width: '23%',
  height: 28,
  border: 0,
  borderRadius: 8,
};

async function readFrames(
  canvas: HTMLCanvasElement,
  signal: AbortSignal,
  onReading: (reading: FrameReading) => void,
): Promise<void> {
  while (!signal.aborted) {
    const reading = tesseractRecognizer.recognize(canvas);
    onReading(reading);
    await Promise.allSettled([reading]);
    await new Promise((resolve) => setTimeout(resolve, REST_BETWEEN_FRAMES_MS));
  }
}

/** Really reads whatever it shows: the webcam, or a sample page. */
export function PreviewViewfinder({
  torchOn,
  onReading,
  onProblem,
}: ViewfinderProps): ReactElement {
  const canvasRef = useRef<HTMLCanvasElement>(null);
  const [sources, setSources] = useState<string[]>([]);
  const [chosen, setChosen] = useState<string>();
  const source = chosen ?? sources.at(0);
  const fail = useEffectEvent(() => onProblem('failed'));

  useEffect(() => {
    const samples = SAMPLE_PAGES.map(({ name }) => name);
    void hasWebcam().then((found) => setSources(found ? [WEBCAM, ...samples] : samples));
  }, []);

  useEffect(() => {
    const canvas = canvasRef.current;
    if (!source || !canvas) return;
    const leaving = new AbortController();
    const sample = SAMPLE_PAGES.find(({ name }) => name === source);
    const painted = sample ? paintSamplePage(canvas, sample) : paintWebcam(canvas, leaving.signal);
    painted.then(
      () => readFrames(canvas, leaving.signal, onReading),
      () => leaving.signal.aborted || fail(),
    );
    return () => leaving.abort();
  }, [source, onReading]);

  return (
    <>
      <canvas
        ref={canvasRef}
        style={{ ...PICTURE, filter: torchOn ? 'brightness(1.2)' : undefined }}
      />
      <select
        aria-label="Picture to scan"
        value={source}
        onChange={(event) => setChosen(event.target.value)}
        style={MENU}>
        {sources.map((name) => (
          <option key={name}>{name}</option>
        ))}
      </select>
    </>
  );
}
