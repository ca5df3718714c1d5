/** A high clear, the longest that the shuttle flies between two hits. */
export const MAX_FLIGHT_SEC = 2.5;

/** Kept on each side of a rally. */
export const PADDING_SEC = 1;
