import {
  followAttendance,
  isSameSetup,
  type NightSetup,
  type PairingParticipant,
} from '@hanekumi/shared';
import { useState } from 'react';
import { clearDraft, readDraft, saveDraft } from '../../store/drafts';
import type { DraftControls } from '../useSchemaForm';

interface StoredSetup {
  setup: NightSetup;
  /** Who was attending when the draft was stored. */
  attendingIds: string[];
  /** The `defaultSetup` that the first edit was made to. */
  baseSetup: NightSetup;
}

interface SetupDraft extends DraftControls {
  setup: NightSetup;
  /** `defaultSetup` has changed since the first edit, and `setup` lacks that change. */
  isOutdated: boolean;
  setSetup: (setup: NightSetup) => void;
  /** Removes the stored copy and leaves the form as it is. */
  clearStoredDraft: () => void;
}

/** A setup that survives a restart, and applies changes in `attending` to its participants. */
export function useSetupDraft(
  draftName: string,
  defaultSetup: NightSetup,
  attending: PairingParticipant[] = [],
): SetupDraft {
  const [stored, setStored] = useState(() => readDraft<StoredSetup>(draftName));
  const [draftRestored, setDraftRestored] = useState(stored !== undefined);
  return {
    setup: followAttendance(stored?.setup ?? defaultSetup, stored?.attendingIds ?? [], attending),
    draftRestored,
    isOutdated: stored !== undefined && !isSameSetup(stored.baseSetup, defaultSetup),
    setSetup(setup) {
      const baseSetup = stored?.baseSetup ?? defaultSetup;
      const next = { setup, baseSetup, attendingIds: attending.map(({ id }) => id) };
      setStored(next);
      saveDraft(draftName, next);
    },
    clearStoredDraft: () => clearDraft(draftName),
    discardDraft() {
      clearDraft(draftName);
      setStored(undefined);
      setDraftRestored(false);
    },
  };
}
