import { listUniqueGuests, type PairingParticipant } from '@hanekumi/shared';
import { usePairingStore } from '../../store/pairings';
import { userStorage } from '../storage/userStorage';

const MAX_STORED_GUESTS = 200;
const STORAGE_KEY = 'all';

const storage = userStorage<PairingParticipant[]>('pairing-guests');

export async function loadGuests(): Promise<void> {
  usePairingStore.setState({ guests: (await storage.read(STORAGE_KEY)) ?? [] });
}

/** Stores the guests among `participants`, so that later setups can offer them. */
export async function storeGuests(participants: PairingParticipant[]): Promise<void> {
  const previousGuests = usePairingStore.getState().guests;
  const guests = listUniqueGuests([...participants, ...previousGuests]).slice(0, MAX_STORED_GUESTS);
  await storage.write(STORAGE_KEY, guests);
  usePairingStore.setState({ guests });
}
