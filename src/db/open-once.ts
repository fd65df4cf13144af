import type { ContentName, Database, OpenContent } from '@/types/database';

/** Shares one connection among all callers. After a failure, the next call tries again. */
export function openOnce<Connection>(open: () => Promise<Connection>): () => Promise<Connection> {
  let opening: Promise<Connection> | undefined;
  return () => {
    opening ??= open().catch((error: unknown) => {
      opening = undefined;
      throw error;
    });
    return opening;
  };
}

export function openEachOnce(open: OpenContent): OpenContent {
  const openers: Partial<Record<ContentName, () => Promise<Database>>> = {};
  return (name) => {
    openers[name] ??= openOnce(() => open(name));
    return openers[name]();
  };
}
