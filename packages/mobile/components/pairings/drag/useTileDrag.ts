import { impactAsync } from 'expo-haptics';
import { useLayoutEffect, useMemo, useRef, useState, type RefObject } from 'react';
import type { View } from 'react-native';
import { useSharedValue, type SharedValue } from 'react-native-reanimated';
import { findDropTarget, measureDragLayout, type DragLayout, type Point } from './dragGeometry';

/** A browser emits a click on the source tile when a drag ends. */
const CLICK_SUPPRESSION_MS = 100;

export interface SwapHandlers {
  onSelect: (playerId: string) => void;
  onSwap: (firstId: string, secondId: string) => void;
}

/** Referentially stable, so that a memoized tile re-renders only when its own state changes. */
export interface TileController {
  views: Map<string, View>;
  /** The pointer's window position when the drag started. */
  origin: SharedValue<Point>;
  translation: SharedValue<Point>;
  /** How far the page has auto-scrolled since the drag started. */
  scrollDelta: SharedValue<number>;
  pressTile: (playerId: string) => void;
  startDrag: (playerId: string, touchOffset: Point) => void;
  endDrag: (isCompleted: boolean) => void;
}

interface TileDrag {
  viewportRef: RefObject<View | null>;
  contentRef: RefObject<View | null>;
  controller: TileController;
  /** Null unless a drag is active. */
  layout: DragLayout | null;
}

export function useTileDrag(handlers: SwapHandlers): TileDrag {
  const viewportRef = useRef<View>(null);
  const contentRef = useRef<View>(null);
  const origin = useSharedValue({ x: 0, y: 0 });
  const translation = useSharedValue({ x: 0, y: 0 });
  const scrollDelta = useSharedValue(0);
  const [layout, setLayout] = useState<DragLayout | null>(null);
  const handlersRef = useRef(handlers);
  useLayoutEffect(() => {
    handlersRef.current = handlers;
  });

  const controller = useMemo((): TileController => {
    const views = new Map<string, View>();
    let activeLayout: DragLayout | null = null;
    let lastDrop = { playerId: '', time: 0 };
    return {
      views,
      origin,
      translation,
      scrollDelta,
      pressTile(playerId) {
        const isDropClick =
          playerId === lastDrop.playerId && Date.now() - lastDrop.time < CLICK_SUPPRESSION_MS;
        if (!activeLayout && !isDropClick) handlersRef.current.onSelect(playerId);
      },
      startDrag(playerId, touchOffset) {
        const [viewport, content] = [viewportRef.current, contentRef.current];
        if (!viewport || !content) return;
        scrollDelta.set(0);
        activeLayout = measureDragLayout(
          { viewport, content, tiles: views },
          playerId,
          touchOffset,
        );
        setLayout(activeLayout);
        void impactAsync();
      },
      endDrag(isCompleted) {
        if (!activeLayout) return;
        const { playerId } = activeLayout.source;
        const target = findDropTarget(activeLayout, translation.get(), scrollDelta.get());
        activeLayout = null;
        lastDrop = { playerId, time: Date.now() };
        setLayout(null);
        if (!isCompleted || !target) return;
        // A slow tap activates the drag, and must still select the tile.
        if (target.playerId === playerId) handlersRef.current.onSelect(playerId);
        else handlersRef.current.onSwap(playerId, target.playerId);
      },
    };
  }, [origin, translation, scrollDelta]);

  return { viewportRef, contentRef, controller, layout };
}
