import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { RestringForm } from '../../../components/rackets/RestringForm';
import { RecordGone } from '../../../components/records/RecordGone';
import { useRecord } from '../../../hooks/records/useRecords';

export default function NewRestringScreen(): ReactElement {
  const { t } = useTranslation('rackets');
  const racket = useRecord('racket', useLocalSearchParams<{ racketId?: string }>().racketId);
  return racket ? <RestringForm racketId={racket.id} /> : <RecordGone title={t('addRestring')} />;
}
