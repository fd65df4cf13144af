import type { CameraProblem } from '@/types/camera';

type CameraEvent = 'started' | 'stopped' | 'erred' | 'interrupted' | 'resumed';

type CameraStatus = {
  session: 'starting' | 'running' | 'stopped' | 'failed';
  isInterrupted: boolean;
};

export const STARTING: CameraStatus = { session: 'starting', isInterrupted: false };

export function statusAfter(status: CameraStatus, event: CameraEvent): CameraStatus {
  const { session } = status;
  switch (event) {
    case 'started':
      return { ...status, session: 'running' };
    case 'stopped':
      return session === 'failed' ? status : { ...status, session: 'stopped' };
    case 'erred':
      // A refused zoom or torch is reported as an error too, but leaves the camera running.
      return session === 'running' ? status : { ...status, session: 'failed' };
    case 'interrupted':
      // On Android an interruption can end while the camera is still waiting to open.
      return { session: session === 'starting' ? 'stopped' : session, isInterrupted: true };
    case 'resumed':
      return { ...status, isInterrupted: false };
  }
}

/** The app never stops a camera that it shows, so one that has stopped was taken from it. */
export function problemOf({ session, isInterrupted }: CameraStatus): CameraProblem | null {
  if (session === 'failed') return 'failed';
  return isInterrupted || session === 'stopped' ? 'busy' : null;
}
