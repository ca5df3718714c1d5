import { hasMatchBegun, withLastStepUndone, withNextGame, type MatchState } from '@hanekumi/shared';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { changeMatch, endBreak, useScoreboard } from '../../store/scoreboard';
import { Button, Row } from '../ui';
import { SaveMatchButton } from './SaveMatchButton';

export function MatchActions({
  state: { phase, finishedGames },
}: {
  state: MatchState;
}): ReactElement {
  const { t } = useTranslation('scoreboard');
  const { log, breakStartedAt } = useScoreboard();
  const begun = hasMatchBegun(log);

  const nextStep = (): ReactElement | null => {
    if (!begun)
      return (
        <Button grow label={t('setup.title')} onPress={() => router.push('/scoreboard/setup')} />
      );
    if (phase === 'matchOver') return <SaveMatchButton games={finishedGames} />;
    if (phase === 'betweenGames') {
      return (
        <Button
          grow
          label={t('startGame', { game: finishedGames.length + 1 })}
          onPress={() => changeMatch(() => withNextGame(log))}
        />
      );
    }
    return breakStartedAt === null ? null : <Button grow label={t('resume')} onPress={endBreak} />;
  };
  const next = nextStep();

  return (
    <Row align="stretch">
      <Button
        variant="outline"
        icon="undo"
        grow={!next}
        label={t('undo')}
        disabled={!begun}
        onPress={() => changeMatch(withLastStepUndone)}
      />
      {next}
    </Row>
  );
}
