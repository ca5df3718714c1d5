import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { MatchForm } from '../../../components/matches/MatchForm';
import { matchPrefillSchema } from '../../../services/records/matchForm';

export default function NewMatchScreen(): ReactElement {
  const prefill = useLocalSearchParams();
  // Each prefill has its own draft, or an abandoned one would replace the names it brings.
  const draft = ['match:new', ...Object.values(prefill)].join(':');
  return <MatchForm initial={matchPrefillSchema.parse(prefill)} draft={draft} />;
}
