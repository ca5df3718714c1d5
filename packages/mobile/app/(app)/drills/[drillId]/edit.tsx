import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { DrillEditor } from '../../../../components/drills/DrillEditor';
import { RecordGone } from '../../../../components/records/RecordGone';
import { useRecord } from '../../../../hooks/records/useRecords';

export default function EditDrillScreen(): ReactElement {
  const { t } = useTranslation('drills');
  const drill = useRecord('drill', useLocalSearchParams<{ drillId: string }>().drillId);
  return drill ? <DrillEditor drill={drill} /> : <RecordGone title={t('title')} />;
}
