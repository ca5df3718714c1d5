import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { RacketForm } from '../../../../components/rackets/RacketForm';
import { RecordGone } from '../../../../components/records/RecordGone';
import { useRecord } from '../../../../hooks/records/useRecords';

export default function EditRacketScreen(): ReactElement {
  const { t } = useTranslation('rackets');
  const racket = useRecord('racket', useLocalSearchParams<{ racketId: string }>().racketId);
  return racket ? <RacketForm racket={racket} /> : <RecordGone title={t('rename')} />;
}
