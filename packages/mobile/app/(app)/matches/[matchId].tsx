import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { MatchForm } from '../../../components/matches/MatchForm';
import { RecordGone } from '../../../components/records/RecordGone';
import { useRecord } from '../../../hooks/records/useRecords';

export default function EditMatchScreen(): ReactElement {
  const { t } = useTranslation('matches');
  const match = useRecord('match', useLocalSearchParams<{ matchId: string }>().matchId);
  if (!match) return <RecordGone title={t('title')} />;
  return <MatchForm initial={match} match={match} draft={`match:${match.id}`} />;
}
