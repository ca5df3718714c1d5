import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { MenuForm } from '../../../../components/drills/MenuForm';
import { RecordGone } from '../../../../components/records/RecordGone';
import { useRecord } from '../../../../hooks/records/useRecords';

export default function EditMenuScreen(): ReactElement {
  const { t } = useTranslation('drills');
  const menu = useRecord('practiceMenu', useLocalSearchParams<{ menuId: string }>().menuId);
  return menu ? <MenuForm menu={menu} /> : <RecordGone title={t('menus')} />;
}
