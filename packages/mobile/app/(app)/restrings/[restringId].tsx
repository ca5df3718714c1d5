import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { RestringForm } from '../../../components/rackets/RestringForm';
import { RecordGone } from '../../../components/records/RecordGone';
import { useRecord } from '../../../hooks/records/useRecords';

export default function EditRestringScreen(): ReactElement {
  const { t } = useTranslation('rackets');
  const restring = useRecord('restring', useLocalSearchParams<{ restringId: string }>().restringId);
  if (!restring) return <RecordGone title={t('editRestring')} />;
  return <RestringForm racketId={restring.racketId} restring={restring} />;
}
