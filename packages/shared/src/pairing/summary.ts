import type { PairingSession, PairingSummary } from '../contract';

export type PairingHeadline = Omit<PairingSummary, 'id' | 'canEdit' | 'isActive' | 'savedAt'>;

/** What a list says about a session. */
export function pairingHeadline({
  event,
  createdAt,
  participants,
  courts,
}: PairingSession): PairingHeadline {
  return {
    groupId: event?.groupId ?? null,
    groupName: event?.groupName ?? null,
    title: event?.title ?? null,
    heldAt: event?.start ?? createdAt,
    players: participants.length,
    courts,
  };
}
