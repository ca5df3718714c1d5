import { withoutParticipant, withParticipants } from '@hanekumi/shared';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Row, Text } from '../../ui';
import { PlayerChecklist } from './PlayerChecklist';
import type { AddPlayersProps } from './setupProps';

export function KnownPlayerPicker({
  setup,
  knownPlayers,
  onChange,
  onDone,
}: AddPlayersProps): ReactElement {
  const { t } = useTranslation(['pairingSetup', 'common']);
  const participantIds = setup.participants.map(({ id }) => id);
  // Ordered once, so that a row does not move when it is toggled.
  const [players] = useState(() => [
    ...knownPlayers.filter(({ id }) => !participantIds.includes(id)),
    ...setup.participants,
  ]);
  return (
    <>
      <Row>
        <Text variant="strong" grow>
          {t('players', { total: participantIds.length })}
        </Text>
        <Button compact label={t('common:done')} onPress={onDone} />
      </Row>
      <PlayerChecklist
        players={players}
        checkedIds={participantIds}
        onToggle={(player, isChecked) =>
          onChange(
            isChecked ? withParticipants(setup, [player]) : withoutParticipant(setup, player.id),
          )
        }
      />
    </>
  );
}
