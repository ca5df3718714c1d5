import { createSignal } from '../signal';

type Stop = () => void;

/**
 * Runs when a user's session opens, before the first screen and before the outbox drains.
 * What it returns runs when the session closes.
 */
export type Startup = (userId: string) => Stop | Promise<Stop>;

const signOut = createSignal();

/** Runs at a deliberate sign-out, for clearing what lies outside the app's own storage. */
export const onSignOut = signOut.listen;
export const announceSignOut = signOut.emit;
