import type { NightSetup, PairingParticipant } from '@hanekumi/shared';

export interface SetupProps {
  setup: NightSetup;
  onChange: (setup: NightSetup) => void;
}

export interface AddPlayersProps extends SetupProps {
  /** Group members and earlier guests. */
  knownPlayers: PairingParticipant[];
  onDone: () => void;
}
