import {
  enteredNames,
  joinOpponents,
  localDay,
  SIDE_LETTERS,
  theOther,
  type GameScore,
  type PartnerIndex,
  type ScoreSide,
} from '@hanekumi/shared';
import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWithAccount } from '../../hooks/accounts/useWithAccount';
import { useScoreboard } from '../../store/scoreboard';
import { ActionSheet, Button, type MenuAction } from '../ui';

/** A match record is written from one player's side, so this first asks whose it is. */
export function SaveMatchButton({ games }: { games: GameScore[] }): ReactElement {
  const { t } = useTranslation('scoreboard');
  const { log, names } = useScoreboard();
  const withAccount = useWithAccount(t('signInToSave'));
  const [asking, setAsking] = useState(false);

  const recordAs = (side: ScoreSide, index: PartnerIndex): void =>
    router.push({
      pathname: '/matches/new',
      params: {
        date: localDay(),
        kind: log.doubles ? 'doubles' : 'singles',
        partner: log.doubles ? names[side][theOther(index)].trim() : '',
        opponents: joinOpponents(enteredNames(names, theOther(side), log.doubles)),
        scores: games.map((score) => `${score[side]}-${score[theOther(side)]}`).join(),
      },
    });

  const choices = (side: ScoreSide): MenuAction[] => {
    const sideName = t('side', { letter: SIDE_LETTERS[side] });
    const players: PartnerIndex[] =
      log.doubles && names[side][0].trim() !== names[side][1].trim() ? [0, 1] : [0];
    return players.map((index) => ({
      label: [names[side][index].trim(), sideName].filter(Boolean).join(' · '),
      icon: 'account-outline',
      onPress: () => recordAs(side, index),
    }));
  };

  return (
    <>
      <Button grow label={t('save')} onPress={() => withAccount(() => setAsking(true))} />
      <ActionSheet
        open={asking}
        onClose={() => setAsking(false)}
        title={t('whichPlayer')}
        actions={[...choices(0), ...choices(1)]}
      />
    </>
  );
}
