import type { PairingParticipant } from '@hanekumi/shared';
import { useEffect, type ReactElement, type RefObject } from 'react';
import { StyleSheet, View, type ScrollView } from 'react-native';
import Animated, { clamp, useAnimatedStyle } from 'react-native-reanimated';
import { radius } from '../../../constants/tokens';
import { useTheme } from '../../../hooks/useTheme';
import { PlayerTile } from '../PlayerTile';
import { findDropTarget, type DragLayout } from './dragGeometry';
import type { TileController } from './useTileDrag';

interface DragOverlayProps {
  player: PairingParticipant;
  layout: DragLayout;
  controller: TileController;
  scrollRef: RefObject<ScrollView | null>;
}

const AUTO_SCROLL = { edgeHeight: 48, minTranslation: 16, step: 10, intervalMs: 16 };
/** Keeps the dragged tile and the drop target visible above the finger. */
const PREVIEW_OFFSET_Y = -28;

const styles = StyleSheet.create({
  overlay: { overflow: 'hidden', pointerEvents: 'none' },
  preview: { position: 'absolute', top: 0, left: 0 },
  target: { position: 'absolute', borderWidth: 3, borderRadius: radius.field },
});

/** Scrolls the page while the pointer is near the top or bottom edge and has moved towards it. */
function useAutoScroll({ layout, controller, scrollRef }: DragOverlayProps): void {
  useEffect(() => {
    const { startPoint, startScrollY, maxScrollY, viewportHeight } = layout;
    const { edgeHeight, minTranslation, step, intervalMs } = AUTO_SCROLL;
    const timer = setInterval(() => {
      const translationY = controller.translation.get().y;
      const pointerY = startPoint.y - startScrollY + translationY;
      const isAtTop = pointerY < edgeHeight && translationY < -minTranslation;
      const isAtBottom = pointerY > viewportHeight - edgeHeight && translationY > minTranslation;
      if (!isAtTop && !isAtBottom) return;
      const scrollY = startScrollY + controller.scrollDelta.get();
      const y = clamp(scrollY + (isAtTop ? -step : step), 0, maxScrollY);
      controller.scrollDelta.set(y - startScrollY);
      scrollRef.current?.scrollTo({ y, animated: false });
    }, intervalMs);
    return () => clearInterval(timer);
  }, [layout, controller, scrollRef]);
}

/** Draws the dragged tile under the pointer, and outlines the tile that it would swap with. */
export function DragOverlay(props: DragOverlayProps): ReactElement {
  const { player, layout } = props;
  const { translation, scrollDelta } = props.controller;
  const { source, startScrollY } = layout;
  const { colors } = useTheme();
  useAutoScroll(props);

  const previewStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: layout.startPoint.x - source.width / 2 + translation.get().x },
      {
        translateY:
          layout.startPoint.y -
          source.height / 2 -
          startScrollY +
          translation.get().y +
          PREVIEW_OFFSET_Y,
      },
      { rotate: '-2deg' },
    ],
  }));
  const targetStyle = useAnimatedStyle(() => {
    const target = findDropTarget(layout, translation.get(), scrollDelta.get()) ?? source;
    return {
      opacity: target.playerId === source.playerId ? 0 : 1,
      left: target.x,
      top: target.y - startScrollY - scrollDelta.get(),
      width: target.width,
      height: target.height,
    };
  });

  return (
    <View aria-hidden testID="drag-overlay" style={[StyleSheet.absoluteFill, styles.overlay]}>
      <Animated.View style={[styles.target, { borderColor: colors.caution }, targetStyle]} />
      <Animated.View style={[styles.preview, { width: source.width }, previewStyle]}>
        <PlayerTile player={player} isSelected />
      </Animated.View>
    </View>
  );
}
