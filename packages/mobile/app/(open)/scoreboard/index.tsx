import { hasMatchBegun, replayMatch, theOther } from '@hanekumi/shared';
import { useKeepAwake } from 'expo-keep-awake';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { offerNewMatch } from '../../../components/scoreboard/offerNewMatch';
import { Scoreboard } from '../../../components/scoreboard/Scoreboard';
import { IconButton, Screen } from '../../../components/ui';
import { useScoreboard } from '../../../store/scoreboard';

export default function ScoreboardScreen(): ReactElement {
  const { t } = useTranslation(['scoreboard', 'handbook']);
  const { log, loaded } = useScoreboard();
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });
  if (!loaded) return <Screen title={t('title')} width="full" />;

  const state = replayMatch(log);
  const games = state.finishedGames.map(
    (score) => `${score[state.leftSide]}–${score[theOther(state.leftSide)]}`,
  );

  return (
    <Screen
      fill
      width="full"
      title={t('title')}
      subtitle={
        games.join(', ') ||
        t(log.rule.bestOf === 1 ? 'oneGame' : 'bestOfThree', { points: log.rule.points })
      }
      actions={
        <>
          <IconButton
            icon="book-open-variant"
            label={t('handbook:title')}
            onPress={() => router.push('/handbook')}
          />
          <IconButton
            icon="tune-variant"
            label={t('settings')}
            onPress={() => router.push('/scoreboard/setup')}
          />
          <IconButton
            icon="restart"
            label={t('newMatch.action')}
            disabled={!hasMatchBegun(log)}
            onPress={() => offerNewMatch(log.rule)}
          />
        </>
      }
    >
      <Scoreboard state={state} />
    </Screen>
  );
}
