import path from 'node:path';

import type { ContentName } from '@/types/database';

export function fromRoot(...parts: string[]): string {
  return path.join(__dirname, '..', ...parts);
}

export function contentDatabasePath(name: ContentName): string {
  return fromRoot('assets', 'content', `${name}.db`);
}
