import { SCENARIO } from '../scenario';

export async function hasWebcam(): Promise<boolean> {
  if (SCENARIO.camera === 'samples') return false;
  const devices = await navigator.mediaDevices.enumerateDevices();
  return devices.some(({ kind }) => kind === 'videoinput');
}

export function openWebcam(): Promise<MediaStream> {
  return navigator.mediaDevices.getUserMedia({
    video: { facingMode: 'environment', width: { ideal: 1920 } },
  });
}

export function closeWebcam(stream: MediaStream): void {
  for (const track of stream.getTracks()) track.stop();
}

/** Paints the webcam onto the canvas until the signal aborts. Resolves at the first picture. */
export async function paintWebcam(canvas: HTMLCanvasElement, signal: AbortSignal): Promise<void> {
  const stream = await openWebcam();
  if (signal.aborted) return closeWebcam(stream);
  signal.addEventListener('abort', () => closeWebcam(stream));

  const video = Object.assign(document.createElement('video'), { srcObject: stream, muted: true });
  await video.play();
  function paint(): void {
    if (signal.aborted) return;
    Object.assign(canvas, { width: video.videoWidth, height: video.videoHeight });
    canvas.getContext('2d')!.drawImage(video, 0, 0);
    video.requestVideoFrameCallback(paint);
  }
  paint();
}
