import { useRef, type ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import type { RoundEditor } from '../../../hooks/pairings/useRoundEditor';
import type { LoadedSession } from '../../../services/pairings/localSessions';
import { useAccount } from '../../../store/session';
import { Stack } from '../../ui';
import { DraggableTile } from '../drag/DraggableTile';
import { useTouchScrollLock } from '../drag/dragInput';
import { DragOverlay } from '../drag/DragOverlay';
import { useTileDrag } from '../drag/useTileDrag';
import { FairnessLink } from '../fairness/FairnessLink';
import { UnmetWishNotices } from '../fairness/UnmetWishNotices';
import { PlayerTile } from '../PlayerTile';
import type { RenderPlayer } from './CourtCard';
import { RoundCourts } from './RoundCourts';
import { RoundHeading } from './RoundHeading';
import { SwipeablePage } from './SwipeablePage';
import { SyncNotice } from './SyncNotice';

interface RoundPageProps {
  loaded: LoadedSession;
  editor: RoundEditor;
}

const styles = StyleSheet.create({
  viewport: { flex: 1 },
  content: { flexGrow: 1 },
  busy: { opacity: 0.5, pointerEvents: 'none' },
});

export function RoundPage({ loaded, editor }: RoundPageProps): ReactElement {
  const { session } = loaded;
  const { roundIndex, selectedId, canEditRound } = editor;
  const { id: userId } = useAccount();
  const scrollRef = useRef<ScrollView>(null);
  const { viewportRef, contentRef, controller, layout } = useTileDrag({
    onSelect: editor.selectPlayer,
    onSwap: editor.swapPlayers,
  });
  const draggedPlayer = session.participants.find(({ id }) => id === layout?.source.playerId);
  useTouchScrollLock(layout !== null);

  const renderPlayer: RenderPlayer = (player) =>
    canEditRound ? (
      <DraggableTile
        key={player.id}
        player={player}
        controller={controller}
        isCurrentUser={player.id === userId}
        isSelected={player.id === selectedId}
        isDragging={player === draggedPlayer}
      />
    ) : (
      <PlayerTile key={player.id} player={player} isCurrentUser={player.id === userId} />
    );

  return (
    <View
      ref={viewportRef}
      collapsable={false}
      style={[styles.viewport, editor.isRegenerating && styles.busy]}
    >
      <ScrollView
        ref={scrollRef}
        testID="round-page"
        tabIndex={0}
        contentContainerStyle={styles.content}
      >
        <SwipeablePage
          pageIndex={roundIndex}
          pageCount={session.rounds}
          onPageChange={editor.showRound}
        >
          <Stack ref={contentRef} collapsable={false} padding="lg">
            <SyncNotice loaded={loaded} />
            <RoundHeading session={session} roundIndex={roundIndex} canSwap={canEditRound} />
            <UnmetWishNotices night={session} roundIndex={roundIndex} />
            <RoundCourts session={session} roundIndex={roundIndex} renderPlayer={renderPlayer} />
            <FairnessLink loaded={loaded} />
          </Stack>
        </SwipeablePage>
      </ScrollView>
      {layout && draggedPlayer && (
        <DragOverlay
          player={draggedPlayer}
          layout={layout}
          controller={controller}
          scrollRef={scrollRef}
        />
      )}
    </View>
  );
}
