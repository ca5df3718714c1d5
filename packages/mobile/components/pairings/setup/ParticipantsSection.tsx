import type { PairingParticipant } from '@hanekumi/shared';
import { memo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState, Grid, Section, Sheet, Text, Touchable } from '../../ui';
import { MIN_TILE_WIDTH, PlayerTile, usePlayerLabel } from '../PlayerTile';
import { AddPlayerActions } from './AddPlayerActions';
import { PlayerEditor } from './PlayerEditor';
import type { SetupProps } from './setupProps';

const INITIAL_TILE_COUNT = 16;

interface ParticipantsSectionProps extends SetupProps {
  knownPlayers: PairingParticipant[];
  firstRoundIndex: number;
}

const ParticipantButton = memo(function ParticipantButton(props: {
  player: PairingParticipant;
  onPress: (playerId: string) => void;
}): ReactElement {
  const { player, onPress } = props;
  const { t } = useTranslation('pairingSetup');
  const label = usePlayerLabel(player);
  const memberCaption = player.profileLevel ? t('player.levelAdjusted') : undefined;
  return (
    <Touchable aria-label={label} onPress={() => onPress(player.id)} style={{ flexGrow: 1 }}>
      <PlayerTile player={player} caption={player.guest ? t('guest.tag') : memberCaption} />
    </Touchable>
  );
});

export function ParticipantsSection(props: ParticipantsSectionProps): ReactElement {
  const { setup, knownPlayers, firstRoundIndex, onChange } = props;
  const { t } = useTranslation('pairingSetup');
  const [editedId, setEditedId] = useState<string | null>(null);
  const editedPlayer = setup.participants.find(({ id }) => id === editedId);
  const closeSheet = (): void => setEditedId(null);

  return (
    <Section title={t('players', { total: setup.participants.length })} testID="participants">
      <AddPlayerActions setup={setup} knownPlayers={knownPlayers} onChange={onChange} />
      {setup.participants.length === 0 ? (
        <EmptyState
          compact
          icon="account-multiple-outline"
          title={t('empty.title')}
          message={t('empty.message')}
        />
      ) : (
        <>
          <Text variant="small" tone="secondary">
            {t('playersHint')}
          </Text>
          <Grid
            columns={4}
            minItemWidth={MIN_TILE_WIDTH}
            gap="sm"
            initialItemCount={INITIAL_TILE_COUNT}
          >
            {setup.participants.map((player) => (
              <ParticipantButton key={player.id} player={player} onPress={setEditedId} />
            ))}
          </Grid>
        </>
      )}
      <Sheet
        title={editedPlayer?.name ?? ''}
        open={editedPlayer !== undefined}
        onClose={closeSheet}
      >
        {editedPlayer && (
          <PlayerEditor
            key={editedPlayer.id}
            player={editedPlayer}
            setup={setup}
            firstRoundIndex={firstRoundIndex}
            onChange={onChange}
            onDone={closeSheet}
          />
        )}
      </Sheet>
    </Section>
  );
}
