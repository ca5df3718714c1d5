import {
  pairingHeadline,
  type ErrorBody,
  type PairingHeadline,
  type PairingSession,
  type PairingSummary,
} from '@hanekumi/shared';
import { queuedWrites, type QueuedWrite } from '../../store/outbox';
import type { PairingDraft } from '../../store/pairings';

export type SyncState = 'unsaved' | 'local' | 'synced' | 'conflict' | 'rejected';

export interface LoadedSession {
  id: string;
  session: PairingSession;
  syncState: SyncState;
  canEdit: boolean;
  /** The server's response when `syncState` is `conflict` or `rejected`. */
  error?: ErrorBody;
}

/** The changes that this device holds and the server does not. */
export interface LocalSessions {
  byId: Map<string, LoadedSession>;
  deletedIds: Set<string>;
}

export interface SessionListItem extends PairingHeadline {
  id: string;
  syncState: SyncState;
  canEdit: boolean;
  isActive: boolean;
}

function getSyncState({ refusal }: QueuedWrite<'savePairingSession'>): SyncState {
  if (!refusal) return 'local';
  return refusal.code === 'conflict' ? 'conflict' : 'rejected';
}

export function collectLocalSessions(drafts: PairingDraft[], writes: QueuedWrite[]): LocalSessions {
  const byId = new Map<string, LoadedSession>();
  for (const draft of drafts) byId.set(draft.id, { ...draft, syncState: 'unsaved', canEdit: true });
  for (const write of queuedWrites('savePairingSession', { writes })) {
    const id = write.request.params.sessionId;
    const session = write.request.body as PairingSession;
    byId.set(id, {
      id,
      session,
      syncState: getSyncState(write),
      canEdit: true,
      error: write.refusal,
    });
  }

  const deletedIds = new Set(
    queuedWrites('deletePairingSession', { writes })
      .filter((write) => !write.refusal)
      .map((write) => write.request.params.sessionId),
  );
  for (const id of deletedIds) byId.delete(id);
  return { byId, deletedIds };
}

/** The server's list with local changes applied, newest first. */
export function mergeSessionList(
  summaries: PairingSummary[],
  { byId, deletedIds }: LocalSessions,
): SessionListItem[] {
  const localItems = [...byId.values()].map(({ id, session, syncState, canEdit }) => ({
    ...pairingHeadline(session),
    id,
    syncState,
    canEdit,
    isActive: summaries.find((summary) => summary.id === id)?.isActive ?? true,
  }));
  const syncedItems = summaries
    .filter(({ id }) => !byId.has(id) && !deletedIds.has(id))
    .map((summary): SessionListItem => ({ ...summary, syncState: 'synced' }));
  return [...localItems, ...syncedItems].sort((a, b) => b.heldAt.localeCompare(a.heldAt));
}
