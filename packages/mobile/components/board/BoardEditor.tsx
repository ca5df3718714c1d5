import { BOARD_FORMATIONS, BOARD_LIMITS, type Board } from '@hanekumi/shared';
import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useIsLargeText } from '../../hooks/useFontScale';
import { useIsLandscape } from '../../hooks/useIsLandscape';
import { CourtRoom } from '../court/CourtRoom';
import { ActionSheet, Button, IconButton, Row, Screen, Segments, Stack, toast } from '../ui';
import { BoardSurface, type BoardTool } from './BoardSurface';

interface BoardEditorProps {
  title: string;
  board: Board;
  onChange: (board: Board) => void;
  onSave: () => unknown;
  /** Notices above the court, and the sheet that `onSave` opens. */
  children: ReactNode;
}

const FORMATIONS = Object.keys(BOARD_FORMATIONS) as (keyof typeof BOARD_FORMATIONS)[];

export function BoardEditor({
  title,
  board,
  onChange,
  onSave,
  children,
}: BoardEditorProps): ReactElement {
  const { t } = useTranslation(['board', 'common']);
  const landscape = useIsLandscape();
  const isLargeText = useIsLargeText();
  const [tool, setTool] = useState<BoardTool>('move');
  const [history, setHistory] = useState<Board[]>([]);
  const [playing, setPlaying] = useState(false);
  const [choosingFormation, setChoosingFormation] = useState(false);

  const show = (next: Board, earlier: Board[]): void => {
    setPlaying(false);
    setHistory(earlier);
    onChange(next);
  };
  const edit = (next: Board): void => {
    if (next.path.length > BOARD_LIMITS.shots || next.arrows.length > BOARD_LIMITS.arrows)
      toast.info(t('full', BOARD_LIMITS));
    else show(next, [...history, board]);
  };

  const toolbar = (
    <Stack gap="sm" style={landscape && { flexDirection: 'row' }}>
      <Stack grow={landscape}>
        <Segments<BoardTool>
          label={t('tool')}
          options={[
            { value: 'move', label: t('tools.move'), icon: 'cursor-move' },
            { value: 'arrow', label: t('tools.arrow'), icon: 'arrow-top-right' },
            { value: 'shots', label: t('tools.shots'), icon: 'vector-polyline' },
          ]}
          value={tool}
          onChange={(chosen) => {
            setPlaying(false);
            setTool(chosen);
          }}
        />
      </Stack>
      <Row grow={landscape} wrap={isLargeText}>
        <IconButton
          icon="undo"
          label={t('common:undo')}
          disabled={history.length === 0}
          onPress={() => show(history.at(-1) ?? board, history.slice(0, -1))}
        />
        <IconButton
          icon="eraser"
          label={t('clear')}
          disabled={board.arrows.length + board.path.length === 0}
          onPress={() => edit({ ...board, arrows: [], path: [] })}
        />
        <Button
          variant="tinted"
          compact
          grow={!isLargeText}
          label={t('formation')}
          onPress={() => setChoosingFormation(true)}
        />
        <Button
          compact
          icon={playing ? 'stop' : 'play'}
          label={t(playing ? 'stop' : 'play')}
          disabled={board.path.length === 0}
          onPress={() => setPlaying(!playing)}
        />
      </Row>
    </Stack>
  );

  return (
    <Screen
      fill
      width="board"
      title={title}
      subtitle={t(playing ? 'hints.playing' : `hints.${tool}`)}
      actions={<Button variant="text" compact label={t('common:save')} onPress={onSave} />}
      footer={toolbar}
    >
      <Stack grow gap="none" padding="sm">
        {children}
        <CourtRoom>
          {(projection) => (
            <BoardSurface
              board={board}
              projection={projection}
              tool={tool}
              playing={playing}
              onChange={edit}
            />
          )}
        </CourtRoom>
      </Stack>
      <ActionSheet
        open={choosingFormation}
        onClose={() => setChoosingFormation(false)}
        title={t('formation')}
        actions={FORMATIONS.map((name) => ({
          label: t(`formations.${name}`),
          onPress: () => edit(BOARD_FORMATIONS[name]),
        }))}
      />
    </Screen>
  );
}
