import {
  enteredNames,
  getPlayerLabels,
  hasMatchBegun,
  hasNamedPlayer,
  SIDE_LETTERS,
  theOther,
  withPartnersSwapped,
  type NextServe,
  type PartnerIndex,
  type ScoreSide,
} from '@hanekumi/shared';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { changeMatch, useScoreboard } from '../../store/scoreboard';
import { Button, Field, Segments, Sheet, Text } from '../ui';

interface TossQuestionProps {
  label: string;
  optionLabels: readonly [string, string];
  value: 0 | 1;
  onToggle: () => void;
}

function TossQuestion({ label, optionLabels, value, onToggle }: TossQuestionProps): ReactElement {
  return (
    <Field label={label}>
      <Segments<number>
        label={label}
        options={optionLabels.map((optionLabel, index) => ({ value: index, label: optionLabel }))}
        value={value}
        onChange={(selected) => selected !== value && onToggle()}
      />
    </Field>
  );
}

interface TossSheetProps {
  open: boolean;
  onClose: () => void;
  serve: NextServe;
}

/** The choices made at love all: service and ends before the match, and players before each game. */
export function TossSheet({ open, onClose, serve }: TossSheetProps): ReactElement {
  const { t } = useTranslation(['scoreboard', 'common']);
  const { log, names } = useScoreboard();
  const isFirstGame = !hasMatchBegun(log);

  const getSideLabel = (side: ScoreSide): string =>
    enteredNames(names, side, log.doubles).join(' / ') || t('side', { letter: SIDE_LETTERS[side] });

  const renderSideQuestion = (field: 'firstServingSide' | 'firstLeftSide'): ReactElement => (
    <TossQuestion
      label={t(`toss.${field}`)}
      optionLabels={[getSideLabel(0), getSideLabel(1)]}
      value={log[field]}
      onToggle={() => changeMatch(() => ({ ...log, [field]: theOther(log[field]) }))}
    />
  );
  const renderPlayerQuestion = (
    label: string,
    side: ScoreSide,
    player: PartnerIndex,
  ): ReactElement => (
    <TossQuestion
      label={label}
      optionLabels={getPlayerLabels(names, side)}
      value={player}
      onToggle={() => changeMatch(() => withPartnersSwapped(log, side))}
    />
  );

  return (
    <Sheet
      open={open}
      onClose={onClose}
      title={isFirstGame ? t('toss.title') : t('toss.game', { game: log.earlierGames.length + 1 })}
      footer={<Button label={t('common:done')} onPress={onClose} />}
    >
      <Text variant="small" tone="secondary">
        {t(isFirstGame ? 'toss.hint' : 'toss.nextGameHint')}
      </Text>
      {isFirstGame && (
        <>
          {renderSideQuestion('firstServingSide')}
          {renderSideQuestion('firstLeftSide')}
        </>
      )}
      {log.doubles && hasNamedPlayer(names, log.doubles) && (
        <>
          {renderPlayerQuestion(t('toss.server'), serve.side, serve.server)}
          {renderPlayerQuestion(t('toss.receiver'), theOther(serve.side), serve.receiver)}
        </>
      )}
    </Sheet>
  );
}
