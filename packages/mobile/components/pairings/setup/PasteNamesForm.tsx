import { PAIRING_LIMITS, parseGuestList, resolveGuests, withParticipants } from '@hanekumi/shared';
import { randomUUID } from 'expo-crypto';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { formatList } from '../../../services/pairings/planText';
import { clearDraft, readDraft, saveDraft } from '../../../store/drafts';
import { Button, Grid, Notice, TextField } from '../../ui';
import { PlayerTile } from '../PlayerTile';
import type { AddPlayersProps } from './setupProps';

const DRAFT_NAME = 'pairing-pasted-names';
const MAX_TEXT_LENGTH = 12_000;
const MAX_INPUT_HEIGHT = 180;

export function PasteNamesForm({
  setup,
  knownPlayers,
  onChange,
  onDone,
}: AddPlayersProps): ReactElement {
  const { t } = useTranslation('pairingSetup');
  const [text, setText] = useState(() => readDraft<string>(DRAFT_NAME) ?? '');
  const isTooLong = text.length > MAX_TEXT_LENGTH;
  const { players, duplicateNames } = resolveGuests(isTooLong ? [] : parseGuestList(text), {
    participants: setup.participants,
    knownPlayers,
    createId: randomUUID,
  });

  function getError(): string | undefined {
    if (isTooLong || setup.participants.length + players.length > PAIRING_LIMITS.players) {
      return t('errors.tooManyPlayers', { limit: PAIRING_LIMITS.players });
    }
    const limit = PAIRING_LIMITS.nameLength;
    const invalid = players.find(({ name }) => name.length > limit);
    return invalid && t('errors.nameTooLong', { name: invalid.name.slice(0, limit), limit });
  }

  function changeText(nextText: string): void {
    setText(nextText);
    if (nextText.length <= MAX_TEXT_LENGTH) saveDraft(DRAFT_NAME, nextText);
  }

  function addPlayers(): void {
    onChange(withParticipants(setup, players));
    clearDraft(DRAFT_NAME);
    onDone();
  }

  const error = getError();
  return (
    <>
      <TextField
        multiline
        autoCorrect={false}
        label={t('paste.label')}
        hint={t('paste.hint')}
        placeholder={t('paste.placeholder')}
        error={error}
        value={text}
        onChange={changeText}
        style={{ maxHeight: MAX_INPUT_HEIGHT }}
      />
      {!error && duplicateNames.length > 0 && (
        <Notice
          tone="caution"
          message={t('paste.duplicates', { names: formatList(duplicateNames) })}
        />
      )}
      <Button
        label={t('paste.add', { count: players.length })}
        disabled={players.length === 0 || error !== undefined}
        onPress={addPlayers}
      />
      {!error && (
        <Grid columns={2} gap="sm">
          {players.map((player) => (
            <PlayerTile key={player.name} player={player} />
          ))}
        </Grid>
      )}
    </>
  );
}
