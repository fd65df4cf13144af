import { fork } from 'node:child_process';
import { once } from 'node:events';
import path from 'node:path';

import { CONTENT_NAMES, type ContentName } from '@/types/database';

import { isUpToDate } from './write-database';

/** Each database has a process to itself, so that what the process read is what it depends on. */
async function build(name: ContentName): Promise<void> {
  const [exitCode] = await once(fork(path.join(__dirname, `${name}-database.ts`)), 'exit');
  if (exitCode !== 0) throw new Error(`${name}.db could not be built.`);
}

async function buildAll(): Promise<void> {
  await Promise.all(CONTENT_NAMES.filter((name) => !isUpToDate(name)).map(build));
  // Not on standard output, where the commands that build first print their JSON.
  console.error('Content is up to date.');
}

void buildAll();
