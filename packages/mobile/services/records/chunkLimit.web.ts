/** 64 chunks of this size leave room for the outbox within the 5 MB quota of localStorage. */
export const MAX_CHUNK_BYTES = 60_000;
