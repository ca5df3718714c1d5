import { router, useLocalSearchParams } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useReducedMotion } from 'react-native-reanimated';
import { BoardView } from '../../../../components/board/BoardView';
import { CourtRoom } from '../../../../components/court/CourtRoom';
import { RecordGone } from '../../../../components/records/RecordGone';
import { Button, IconButton, Row, Screen, Stack } from '../../../../components/ui';
import { useRecord } from '../../../../hooks/records/useRecords';
import { useDeferredIsFocused } from '../../../../hooks/useDeferredIsFocused';
import { goBack } from '../../../../services/goBack';
import { deleteRecords } from '../../../../services/records/recordWrites';

export default function DrillScreen(): ReactElement {
  const { t } = useTranslation(['drills', 'board', 'common']);
  const drill = useRecord('drill', useLocalSearchParams<{ drillId: string }>().drillId);
  const focused = useDeferredIsFocused();
  const [stopped, setStopped] = useState(useReducedMotion());
  if (!drill) return <RecordGone title={t('title')} />;

  const shots = drill.board.path.length;
  const playing = focused && !stopped && shots > 0;
  const remove = async (): Promise<void> => {
    if (await deleteRecords(drill)) goBack();
  };

  return (
    <Screen
      fill
      width="board"
      title={drill.name}
      subtitle={t('shots', { count: shots })}
      actions={<IconButton icon="trash-can-outline" label={t('common:delete')} onPress={remove} />}
      footer={
        <Row>
          <Button
            grow
            variant="outline"
            icon="pencil-outline"
            label={t('common:edit')}
            onPress={() => router.push(`/drills/${drill.id}/edit`)}
          />
          <Button
            grow
            icon={playing ? 'stop' : 'play'}
            label={t(playing ? 'board:stop' : 'board:play')}
            disabled={shots === 0}
            onPress={() => setStopped(playing)}
          />
        </Row>
      }
    >
      <Stack grow padding="sm">
        <CourtRoom>
          {(projection) => (
            <BoardView board={drill.board} projection={projection} playing={playing} />
          )}
        </CourtRoom>
      </Stack>
    </Screen>
  );
}
