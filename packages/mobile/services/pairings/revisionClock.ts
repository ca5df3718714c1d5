import { mergeRevisions, type PairingRevisions } from '@hanekumi/shared';
import { randomUUID } from 'expo-crypto';

let writerId: string | undefined;
let editCount = 0;

/** Returns the version vector of an edit that was made with knowledge of all `baseVersions`. */
export function createNextRevisions(...baseVersions: PairingRevisions[]): PairingRevisions {
  writerId ??= randomUUID();
  editCount += 1;
  return mergeRevisions(...baseVersions, [{ writer: writerId, edit: editCount }]);
}

/** Two users of one device have separate outboxes, so they must not share a writer id. */
export function resetWriterId(): void {
  writerId = undefined;
}
