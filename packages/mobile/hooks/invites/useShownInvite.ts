import type { Invite } from '@hanekumi/shared';
import { randomUUID } from 'expo-crypto';
import { useCallback, useEffect, useState } from 'react';
import { setCached } from '../../services/api/queries';
import { clearDraft, readDraft, saveDraft } from '../../store/drafts';
import { useApiMutation } from '../useApiMutation';

interface ShownInvite {
  invite: Invite | undefined;
  /** The invite that was on screen has been used up or revoked, or has run out. */
  spent: boolean;
  creating: boolean;
  error: Error | null;
  show: (invite: Invite) => void;
  create: (places: number) => void;
  noteHandedOut: () => void;
}

/**
 * The invite on an admin's screen. It returns on the next visit, unless it is for one person and
 * has been sent to them: then the next person gets a fresh one.
 */
export function useShownInvite(groupId: string, open: Invite[]): ShownInvite {
  const memory = `invite:${groupId}`;
  const [shownId, setShownId] = useState(() => open.find(({ id }) => id === readDraft(memory))?.id);
  const invite = open.find(({ id }) => id === shownId);

  function show({ id }: Invite): void {
    setShownId(id);
    saveDraft(memory, id);
  }

  const { mutate, isIdle, isPending, error } = useApiMutation('createInvite', {
    refresh: ['listOpenInvites'],
    onSuccess(created) {
      setCached('listOpenInvites', { params: { groupId } }, (others = []) => [
        created,
        ...others.filter(({ id }) => id !== created.id),
      ]);
      show(created);
    },
  });
  const create = useCallback(
    (places: number) => mutate({ body: { id: randomUUID(), groupId, places } }),
    [groupId, mutate],
  );
  useEffect(() => {
    if (!shownId && isIdle) create(1);
  }, [shownId, isIdle, create]);

  return {
    invite,
    spent: shownId !== undefined && !invite,
    creating: isPending,
    error,
    show,
    create,
    noteHandedOut() {
      if (invite?.places === 1) clearDraft(memory);
    },
  };
}
