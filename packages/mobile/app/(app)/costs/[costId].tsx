import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { CostForm } from '../../../components/costs/CostForm';
import { RestringCostForm } from '../../../components/costs/RestringCostForm';
import { RecordGone } from '../../../components/records/RecordGone';
import { useRecord } from '../../../hooks/records/useRecords';

export default function EditCostScreen(): ReactElement {
  const { t } = useTranslation('costs');
  const { costId } = useLocalSearchParams<{ costId: string }>();
  const cost = useRecord('cost', costId);
  const restring = useRecord('restring', costId);
  if (restring) return <RestringCostForm restring={restring} />;
  return cost ? <CostForm cost={cost} /> : <RecordGone title={t('title')} />;
}
