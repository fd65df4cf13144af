/** The phone has no room for a bundled database's working copy. */
export class DiskFullError extends Error {}
