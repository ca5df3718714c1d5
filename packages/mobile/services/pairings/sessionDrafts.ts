import type { PairedEvent, PairingNight } from '@hanekumi/shared';
import { randomUUID } from 'expo-crypto';
import { usePairingStore, type PairingDraft } from '../../store/pairings';
import { userStorage } from '../storage/userStorage';
import { createNextRevisions } from './revisionClock';

const storage = userStorage<PairingDraft>('pairing-draft');

const getStorageKey = ({ session }: PairingDraft): string => session.event?.id ?? 'no-event';

function listOtherDrafts(draft: PairingDraft): PairingDraft[] {
  const { drafts } = usePairingStore.getState();
  return drafts.filter((other) => getStorageKey(other) !== getStorageKey(draft));
}

export async function loadSessionDrafts(): Promise<void> {
  usePairingStore.setState({ drafts: Object.values(await storage.readAll()) });
}

/** Replaces any earlier draft for the same event. */
export async function storeSessionDraft(draft: PairingDraft): Promise<void> {
  await storage.write(getStorageKey(draft), draft);
  usePairingStore.setState({ drafts: [...listOtherDrafts(draft), draft] });
}

export async function removeSessionDraft(draft: PairingDraft): Promise<void> {
  usePairingStore.setState({ drafts: listOtherDrafts(draft) });
  await storage.remove(getStorageKey(draft));
}

/** Returns the id of the new session. */
export async function createSessionDraft(
  night: PairingNight,
  event: PairedEvent | null,
): Promise<string> {
  const id = randomUUID();
  const createdAt = new Date().toISOString();
  const session = { ...night, event, createdAt, revisions: createNextRevisions() };
  await storeSessionDraft({ id, session });
  return id;
}
