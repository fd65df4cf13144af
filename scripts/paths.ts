import path from 'node:path';

import type { ContentName } from '@/types/database';

export function fromRoot(...parts: string[]): string {
  return path.join(__dirname, '..', ...parts);
}

export function contentDatabasePath(name: ContentName): string {
  return fromRoot('assets', 'content', `${name}.db`);
}

/** What Chromium's fake camera shows in the browser tests: one JPEG, which it takes for a video. */
export const CAMERA_PICTURE = fromRoot('test-results', 'john-3.mjpeg');
