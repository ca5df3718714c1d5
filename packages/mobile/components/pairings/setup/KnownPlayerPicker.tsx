import { withoutParticipant, withParticipants } from '@hanekumi/shared';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../ui';
import { PlayerChecklist } from './PlayerChecklist';
import type { AddPlayersProps } from './setupProps';

export function KnownPlayerPicker({
  setup,
  knownPlayers,
  onChange,
  onDone,
}: AddPlayersProps): ReactElement {
  const { t } = useTranslation();
  const participantIds = setup.participants.map(({ id }) => id);
  // Ordered once, so that a row does not move when it is toggled.
  const [players] = useState(() => [
    ...knownPlayers.filter(({ id }) => !participantIds.includes(id)),
    ...setup.participants,
  ]);
  return (
    <>
      <PlayerChecklist
        players={players}
        checkedIds={participantIds}
        onToggle={(player, isChecked) =>
          onChange(
            isChecked ? withParticipants(setup, [player]) : withoutParticipant(setup, player.id),
          )
        }
      />
      <Button label={t('done')} onPress={onDone} />
    </>
  );
}
