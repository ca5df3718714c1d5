import { getRoundView } from '@hanekumi/shared';
import { useKeepAwake } from 'expo-keep-awake';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';
import { space } from '../../../constants/tokens';
import { useCanMarkPlayed } from '../../../hooks/pairings/useCanMarkPlayed';
import { useFormat } from '../../../hooks/useFormat';
import { useMeasuredSize } from '../../../hooks/useMeasuredSize';
import { useNow } from '../../../hooks/useNow';
import { toastError } from '../../../services/errorText';
import type { LoadedSession } from '../../../services/pairings/localSessions';
import { applyRoundPlayed } from '../../../services/pairings/undoHistory';
import { Button, EmptyState, Screen, Stack } from '../../ui';
import { OtherSessionNotice } from '../OtherSessionNotice';
import { WallRound } from './WallRound';

/** The current and the next round: side by side in landscape, stacked in portrait. */
export function WallView({ loaded }: { loaded: LoadedSession }): ReactElement {
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });
  const { t } = useTranslation('pairings');
  const format = useFormat();
  const now = useNow();
  const { width, height, onLayout } = useMeasuredSize();
  const { session, canEdit, syncState } = loaded;
  const { playedRounds, rounds } = session;

  const roundIndexes = [playedRounds, playedRounds + 1].filter((index) => index < rounds);
  const isLandscape = width > height;
  const divideLength = (length: number, paneCount: number): number =>
    (length - space.lg) / paneCount - space.lg;
  const canMarkPlayed = useCanMarkPlayed(loaded);
  const hasMarkButton = canEdit && syncState !== 'unsaved' && playedRounds < rounds;

  return (
    <Screen
      fill
      width="full"
      title={session.event?.title ?? t('title')}
      subtitle={format.time(now)}
      top={
        session.event && <OtherSessionNotice isOnWall loaded={loaded} eventId={session.event.id} />
      }
      actions={
        hasMarkButton && (
          <Button
            compact
            variant="tinted"
            label={t('markPlayed')}
            disabled={!canMarkPlayed}
            onPress={() => applyRoundPlayed(loaded, playedRounds).catch(toastError)}
          />
        )
      }
    >
      <ScrollView onLayout={onLayout} tabIndex={0} contentContainerStyle={{ flexGrow: 1 }}>
        {roundIndexes.length === 0 && (
          <EmptyState icon="flag-checkered" title={t('allPlayed')} message={t('wall.finished')} />
        )}
        {width > 0 && (
          <Stack gap="lg" padding="lg" style={{ flexDirection: isLandscape ? 'row' : 'column' }}>
            {roundIndexes.map((roundIndex) => (
              <WallRound
                key={roundIndex}
                round={getRoundView(session, roundIndex)}
                isCurrent={roundIndex === playedRounds}
                width={divideLength(width, isLandscape ? roundIndexes.length : 1)}
                height={divideLength(height, isLandscape ? 1 : roundIndexes.length)}
              />
            ))}
          </Stack>
        )}
      </ScrollView>
    </Screen>
  );
}
