import { maybeCompleteAuthSession } from 'expo-web-browser';
import { useEffect, type ReactElement } from 'react';
import { Screen, Spinner } from '../components/ui';
import { goBack } from '../services/goBack';

/** Where a provider's answer lands. A browser pop-up hands it to its opener; a phone steps back. */
export default function SignInReturnScreen(): ReactElement {
  useEffect(() => {
    if (maybeCompleteAuthSession().type !== 'success') goBack();
  }, []);
  return (
    <Screen>
      <Spinner />
    </Screen>
  );
}
