import type { LayoutRectangle, View } from 'react-native';

export interface Point {
  x: number;
  y: number;
}

/** In the coordinates of the scroll view's content. */
export interface TileRect extends LayoutRectangle {
  playerId: string;
}

/** Measured once, when a drag starts. */
export interface DragLayout {
  source: TileRect;
  tiles: TileRect[];
  /** The touch position, in content coordinates. */
  startPoint: Point;
  startScrollY: number;
  maxScrollY: number;
  viewportHeight: number;
}

interface BoardViews {
  viewport: View;
  content: View;
  tiles: Map<string, View>;
}

/** Covers the gaps between neighbouring tiles. */
const HIT_SLOP = 4;

/** `touchOffset` is relative to the tile of `playerId`. Returns null if that tile has unmounted. */
export function measureDragLayout(
  views: BoardViews,
  playerId: string,
  touchOffset: Point,
): DragLayout | null {
  const viewport = views.viewport.getBoundingClientRect();
  const content = views.content.getBoundingClientRect();
  const tiles = [...views.tiles].map(([id, view]): TileRect => {
    const { x, y, width, height } = view.getBoundingClientRect();
    return { playerId: id, x: x - content.x, y: y - content.y, width, height };
  });
  const source = tiles.find((tile) => tile.playerId === playerId);
  if (!source) return null;
  return {
    source,
    tiles,
    startPoint: { x: source.x + touchOffset.x, y: source.y + touchOffset.y },
    startScrollY: viewport.y - content.y,
    maxScrollY: Math.max(0, content.height - viewport.height),
    viewportHeight: viewport.height,
  };
}

/** The tile under the pointer, after the pointer moved by `translation` and the page scrolled. */
export function findDropTarget(
  { tiles, startPoint }: DragLayout,
  translation: Point,
  scrollDelta: number,
): TileRect | undefined {
  'worklet';
  const x = startPoint.x + translation.x;
  const y = startPoint.y + translation.y + scrollDelta;
  return tiles.find(
    (tile) =>
      x >= tile.x - HIT_SLOP &&
      x <= tile.x + tile.width + HIT_SLOP &&
      y >= tile.y - HIT_SLOP &&
      y <= tile.y + tile.height + HIT_SLOP,
  );
}
