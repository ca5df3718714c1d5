/**
 * 64 chunks of this size take half of the 64 MB that `config/withAsyncStorageSize.ts` sets on
 * Android. Each is well below Android's read limit of 2 MB per entry.
 */
export const MAX_CHUNK_BYTES = 500_000;
