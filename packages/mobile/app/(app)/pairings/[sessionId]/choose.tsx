import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { SessionChooser } from '../../../../components/pairings/conflict/SessionChooser';

export default function ChooseSessionScreen(): ReactElement {
  const { sessionId } = useLocalSearchParams<{ sessionId: string }>();
  return <SessionChooser candidateId={sessionId} />;
}
