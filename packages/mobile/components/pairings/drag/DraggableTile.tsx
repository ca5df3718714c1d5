import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { scheduleOnRN } from 'react-native-worklets';
import { Touchable } from '../../ui';
import { PlayerTile, usePlayerLabel, type PlayerTileProps } from '../PlayerTile';
import { DRAG_ACTIVATION_DELAY_MS } from './dragInput';
import type { TileController } from './useTileDrag';

interface DraggableTileProps extends PlayerTileProps {
  controller: TileController;
  isDragging: boolean;
}

const styles = StyleSheet.create({
  fill: { flexGrow: 1 },
  dragging: { opacity: 0.35 },
});

export const DraggableTile = memo(function DraggableTile({
  controller,
  isDragging,
  ...tile
}: DraggableTileProps): ReactElement {
  const { views, origin, translation, pressTile, startDrag, endDrag } = controller;
  const playerId = tile.player.id;
  const label = usePlayerLabel(tile.player);

  const pan = Gesture.Pan()
    .maxPointers(1)
    .activateAfterLongPress(DRAG_ACTIVATION_DELAY_MS)
    .onStart(({ absoluteX, absoluteY, x, y }) => {
      origin.set({ x: absoluteX, y: absoluteY });
      translation.set({ x: 0, y: 0 });
      scheduleOnRN(startDrag, playerId, { x, y });
    })
    .onUpdate(({ absoluteX, absoluteY }) => {
      translation.set({ x: absoluteX - origin.get().x, y: absoluteY - origin.get().y });
    })
    .onEnd((_, isCompleted) => {
      scheduleOnRN(endDrag, isCompleted);
    });

  const registerView = (view: View | null): void => {
    if (view) views.set(playerId, view);
    else views.delete(playerId);
  };

  return (
    <GestureDetector gesture={pan} touchAction="pan-y">
      <View
        ref={registerView}
        collapsable={false}
        style={[styles.fill, isDragging && styles.dragging]}
      >
        <Touchable aria-label={label} onPress={() => pressTile(playerId)} style={styles.fill}>
          <PlayerTile {...tile} />
        </Touchable>
      </View>
    </GestureDetector>
  );
});
