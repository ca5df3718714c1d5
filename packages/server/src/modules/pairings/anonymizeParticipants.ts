import type { PairingSession } from '@hanekumi/shared';

const ANONYMOUS_FIELDS = { name: '—', gender: 'unspecified' } as const;

export function anonymizeParticipants(session: PairingSession, userIds: string[]): PairingSession {
  const participants = session.participants.map((player) =>
    userIds.includes(player.id) ? { ...player, ...ANONYMOUS_FIELDS } : player,
  );
  return { ...session, participants };
}

export function listAnonymizedIds({ participants }: PairingSession): string[] {
  return participants
    .filter(({ name, guest }) => !guest && name === ANONYMOUS_FIELDS.name)
    .map(({ id }) => id);
}
