import { BOARD_FORMATIONS, type Board, type RecordOf } from '@hanekumi/shared';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { goBack } from '../../services/goBack';
import { clearDraft, readDraft, saveDraft } from '../../store/drafts';
import { BoardEditor } from '../board/BoardEditor';
import { DraftNotice } from '../form';
import { SaveDrillSheet } from './SaveDrillSheet';

export function DrillEditor({ drill }: { drill?: RecordOf<'drill'> }): ReactElement {
  const { t } = useTranslation('drills');
  const draftName = `drill:${drill?.id ?? 'new'}`;
  const original = drill?.board ?? BOARD_FORMATIONS.singles;
  const [restored] = useState(() => readDraft<Board>(draftName));
  const [board, setBoard] = useState(restored ?? original);
  const [saving, setSaving] = useState(false);

  const change = (next: Board): void => {
    setBoard(next);
    saveDraft(draftName, next);
  };
  const discardDraft = (): void => {
    setBoard(original);
    clearDraft(draftName);
  };
  const finish = (): void => {
    clearDraft(draftName);
    goBack();
  };

  return (
    <BoardEditor
      title={drill?.name ?? t('newDrill')}
      board={board}
      onChange={change}
      onSave={() => setSaving(true)}
    >
      <DraftNotice
        form={{ draftRestored: board === restored && board !== original, discardDraft }}
      />
      <SaveDrillSheet
        open={saving}
        onClose={() => setSaving(false)}
        board={board}
        drill={drill}
        onSaved={finish}
      />
    </BoardEditor>
  );
}
