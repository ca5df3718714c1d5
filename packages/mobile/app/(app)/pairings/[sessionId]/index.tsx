import { Stack } from 'expo-router';
import type { ReactElement } from 'react';
import { PairingResult } from '../../../../components/pairings/result/PairingResult';
import { SessionLoader } from '../../../../components/pairings/SessionLoader';

// From iOS 26 a swipe anywhere goes back by default. Here it shows the previous round.
const SCREEN_OPTIONS = { fullScreenGestureEnabled: false };

export default function PairingResultScreen(): ReactElement {
  return (
    <>
      <Stack.Screen options={SCREEN_OPTIONS} />
      <SessionLoader>{(loaded) => <PairingResult key={loaded.id} loaded={loaded} />}</SessionLoader>
    </>
  );
}
