import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { BoardEditor } from '../../components/board/BoardEditor';
import { SaveDrillSheet } from '../../components/drills/SaveDrillSheet';
import { Screen, toast } from '../../components/ui';
import { useWithAccount } from '../../hooks/accounts/useWithAccount';
import { useStrategyBoard } from '../../store/strategyBoard';

export default function StrategyBoardScreen(): ReactElement {
  const { t } = useTranslation(['board', 'drills']);
  const { board, loaded } = useStrategyBoard();
  const withAccount = useWithAccount(t('signInToSave'));
  const [saving, setSaving] = useState(false);
  if (!loaded) return <Screen title={t('title')} width="board" />;

  return (
    <BoardEditor
      title={t('title')}
      board={board}
      onChange={(next) => useStrategyBoard.setState({ board: next })}
      onSave={() => withAccount(() => setSaving(true))}
    >
      <SaveDrillSheet
        open={saving}
        onClose={() => setSaving(false)}
        board={board}
        onSaved={(id) =>
          toast.success(t('drills:saved'), {
            label: t('drills:open'),
            onPress: () => router.push(`/drills/${id}`),
          })
        }
      />
    </BoardEditor>
  );
}
