import type { Board, RecordOf } from '@hanekumi/shared';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { newRecordIdentity, saveRecord } from '../../services/records/recordWrites';
import { NameSheet } from '../form/NameSheet';

interface SaveDrillSheetProps {
  open: boolean;
  onClose: () => void;
  board: Board;
  /** The drill to replace. */
  drill?: RecordOf<'drill'>;
  onSaved: (drillId: string) => void;
}

export function SaveDrillSheet({
  board,
  drill,
  onSaved,
  ...sheet
}: SaveDrillSheetProps): ReactElement {
  const { t } = useTranslation('drills');
  const save = async (name: string): Promise<void> => {
    const identity = drill ?? newRecordIdentity();
    await saveRecord({ ...identity, type: 'drill', name, board });
    onSaved(identity.id);
  };
  return (
    <NameSheet
      {...sheet}
      title={t('saveDrill')}
      label={t('drillName')}
      name={drill?.name}
      onSave={save}
    />
  );
}
