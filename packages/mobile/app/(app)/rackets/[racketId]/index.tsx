import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { RacketDetail } from '../../../../components/rackets/RacketDetail';
import { RecordGone } from '../../../../components/records/RecordGone';
import { useRecord } from '../../../../hooks/records/useRecords';

export default function RacketScreen(): ReactElement {
  const { t } = useTranslation('rackets');
  const racket = useRecord('racket', useLocalSearchParams<{ racketId: string }>().racketId);
  return racket ? <RacketDetail racket={racket} /> : <RecordGone title={t('title')} />;
}
