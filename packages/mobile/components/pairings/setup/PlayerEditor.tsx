import {
  fixedMateOf,
  getPlayerName,
  guestSchema,
  isNameListed,
  PAIRING_LIMITS,
  restRoundsOf,
  withFixedMate,
  withoutParticipant,
  withPairingLevel,
  withParticipants,
  withRestToggled,
  type PairingParticipant,
} from '@hanekumi/shared';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Chip, Field, List, ListRow, ResponsiveRow, Row, TextField } from '../../ui';
import { GenderField, LevelField } from '../../people/PlayerAttributeFields';
import { PlayerChecklist } from './PlayerChecklist';
import type { SetupProps } from './setupProps';

interface PlayerEditorProps extends SetupProps {
  player: PairingParticipant;
  /** The first round that the setup applies to. */
  firstRoundIndex: number;
  onDone: () => void;
}

function GuestFields({ player, setup, onChange }: PlayerEditorProps): ReactElement {
  const { t } = useTranslation('pairingSetup');
  const [initialName] = useState(player.name);
  const [text, setText] = useState(initialName);
  const updateGuest = (fields: Partial<PairingParticipant>): void =>
    onChange(withParticipants(setup, [{ ...player, ...fields }]));

  function getNameError(name: string): string | undefined {
    if (name.trim() === '') return t('errors.nameRequired');
    const otherPlayers = setup.participants.filter(({ id }) => id !== player.id);
    return isNameListed(otherPlayers, name) ? t('guest.duplicate') : undefined;
  }

  // An invalid text restores the initial name, and not the last valid prefix that was typed.
  function changeName(nextText: string): void {
    setText(nextText);
    const { data: name } = guestSchema.shape.name.safeParse(nextText);
    updateGuest({ name: name && !getNameError(name) ? name : initialName });
  }

  return (
    <>
      <TextField
        label={t('player.name')}
        maxLength={PAIRING_LIMITS.nameLength}
        error={getNameError(text)}
        value={text}
        onChange={changeName}
      />
      <GenderField value={player.gender} onChange={(gender) => updateGuest({ gender })} />
    </>
  );
}

function RestRoundsField({
  player,
  setup,
  firstRoundIndex,
  onChange,
}: PlayerEditorProps): ReactElement {
  const { t } = useTranslation('pairingSetup');
  const restIndexes = restRoundsOf(setup, player.id);
  const roundIndexes = [...Array(setup.rounds).keys()].slice(firstRoundIndex);
  return (
    <Field label={t('player.rests')}>
      <Row gap="xs" wrap style={{ rowGap: 0 }}>
        {roundIndexes.map((roundIndex) => (
          <Chip
            key={roundIndex}
            tone="caution"
            label={String(roundIndex + 1)}
            aria-label={t('player.restInRound', { round: roundIndex + 1 })}
            selected={restIndexes.includes(roundIndex)}
            onPress={() => onChange(withRestToggled(setup, player.id, roundIndex))}
          />
        ))}
      </Row>
    </Field>
  );
}

export function PlayerEditor(props: PlayerEditorProps): ReactElement {
  const { player, setup, firstRoundIndex, onChange, onDone } = props;
  const { t } = useTranslation(['pairingSetup', 'common']);
  const [isChoosingPartner, setIsChoosingPartner] = useState(false);
  const partnerId = fixedMateOf(setup, player.id);

  if (isChoosingPartner) {
    return (
      <Field label={t('player.fixedPartner')}>
        <PlayerChecklist
          players={setup.participants.filter(({ id }) => id !== player.id)}
          checkedIds={partnerId ? [partnerId] : []}
          onToggle={({ id }, isChecked) => {
            onChange(withFixedMate(setup, player.id, isChecked ? id : null));
            setIsChoosingPartner(false);
          }}
        />
        <Button
          variant="text"
          label={t('common:cancel')}
          onPress={() => setIsChoosingPartner(false)}
        />
      </Field>
    );
  }

  return (
    <>
      {player.guest && <GuestFields {...props} />}
      <LevelField
        value={player.level}
        hint={
          player.guest
            ? undefined
            : t('player.levelHint', { level: player.profileLevel ?? player.level })
        }
        onChange={(level) => onChange(withParticipants(setup, [withPairingLevel(player, level)]))}
      />
      <List>
        <ListRow
          icon="link-variant"
          title={t('player.fixedPartner')}
          subtitle={partnerId ? getPlayerName(setup, partnerId) : t('player.noPartner')}
          disabled={setup.participants.length < 2}
          onPress={() => setIsChoosingPartner(true)}
        />
      </List>
      <RestRoundsField {...props} />
      <ResponsiveRow align="stretch">
        <Button
          grow
          variant="dangerText"
          label={t(firstRoundIndex > 0 ? 'player.sendHome' : 'common:remove')}
          onPress={() => {
            onChange(withoutParticipant(setup, player.id));
            onDone();
          }}
        />
        <Button grow label={t('common:done')} onPress={onDone} />
      </ResponsiveRow>
    </>
  );
}
