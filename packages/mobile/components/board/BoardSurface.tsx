import { boardPieces, distanceBetween, withPieceMoved, type Board } from '@hanekumi/shared';
import { useEffect, useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { clamp, useAnimatedProps, useSharedValue } from 'react-native-reanimated';
import { Path } from 'react-native-svg';
import { scheduleOnRN } from 'react-native-worklets';
import { fixedColors } from '../../constants/palettes';
import { arrowPath, toCourtPoint, toPixel, type Pixel, type Projection } from '../court/projection';
import type { Drag } from './BoardPiece';
import { BoardView, pieceSize } from './BoardView';

export type BoardTool = 'move' | 'arrow' | 'shots';

interface BoardSurfaceProps {
  board: Board;
  projection: Projection;
  tool: BoardTool;
  playing: boolean;
  onChange: (board: Board) => void;
}

const GRAB_RADIUS = 32;
const DRAG_SLOP = 6;
const SHORTEST_ARROW = 16;

const AnimatedPath = Animated.createAnimatedComponent(Path);

/** Going by distance lets a thumb pick either of two pieces that overlap. */
function nearestPiece(pieces: Pixel[], touch: Pixel): number | null {
  'worklet';
  const distances = pieces.map(({ x, y }) => Math.hypot(x - touch.x, y - touch.y));
  const least = Math.min(...distances);
  return least <= GRAB_RADIUS ? distances.indexOf(least) : null;
}

/** A drag stays on the UI thread until the finger lifts. */
export function BoardSurface({
  board,
  projection,
  tool,
  playing,
  onChange,
}: BoardSurfaceProps): ReactElement {
  const touchDown = useSharedValue<Pixel>({ x: 0, y: 0 });
  const drag = useSharedValue<Drag | null>(null);
  const [tapped, setTapped] = useState<{ piece: number | null; on: Board }>();
  const selectedPiece = tool === 'move' && tapped?.on === board ? tapped.piece : null;
  const pieces = boardPieces(board).map((point) => toPixel(projection, point));

  // Let go only once the new board is drawn, or the piece would flick back for a frame.
  useEffect(() => drag.set(null), [board, drag]);

  const edge = pieceSize(projection) / 2;
  const onFloor = ({ x, y }: Pixel): Pixel => {
    'worklet';
    return {
      x: clamp(x, edge, projection.width - edge),
      y: clamp(y, edge, projection.height - edge),
    };
  };

  const drop = ({ piece, from, to }: Drag): void => {
    const arrow = { from: toCourtPoint(projection, from), to: toCourtPoint(projection, to) };
    if (piece !== null) return onChange(withPieceMoved(board, piece, arrow.to));
    if (distanceBetween(from, to) >= SHORTEST_ARROW)
      onChange({ ...board, arrows: [...board.arrows, arrow] });
    drag.set(null);
  };

  const tapAt = (touch: Pixel): void => {
    const point = toCourtPoint(projection, touch);
    const piece = nearestPiece(pieces, touch);
    if (tool === 'shots') onChange({ ...board, path: [...board.path, [point.x, point.y]] });
    else if (selectedPiece !== null && piece === null)
      onChange(withPieceMoved(board, selectedPiece, point));
    else setTapped({ piece: piece === selectedPiece ? null : piece, on: board });
  };

  const pan = Gesture.Pan()
    .enabled(!playing && tool !== 'shots')
    .maxPointers(1)
    .minDistance(DRAG_SLOP)
    .onBegin((touch) => touchDown.set(onFloor(touch)))
    .onUpdate((touch) => {
      const from = touchDown.get();
      const piece = tool === 'move' ? nearestPiece(pieces, from) : null;
      if (tool === 'arrow' || piece !== null) drag.set({ piece, from, to: onFloor(touch) });
    })
    .onEnd((_, completed) => {
      const finished = drag.get();
      if (finished && completed) scheduleOnRN(drop, finished);
      else drag.set(null);
    });
  const tap = Gesture.Tap()
    .enabled(!playing && tool !== 'arrow')
    .maxDuration(2000)
    .onEnd((touch, completed) => {
      if (completed) scheduleOnRN(tapAt, onFloor(touch));
    });

  const drawnArrow = useAnimatedProps(() => {
    const finger = drag.get();
    return { d: finger?.piece === null ? arrowPath(finger.from, finger.to) : 'M0 0' };
  });

  return (
    <GestureDetector gesture={Gesture.Race(pan, tap)}>
      <View testID="board" collapsable={false}>
        <BoardView
          board={board}
          projection={projection}
          playing={playing}
          drag={drag}
          selectedPiece={selectedPiece}
        >
          <AnimatedPath animatedProps={drawnArrow} stroke={fixedColors.white} strokeWidth={4} />
        </BoardView>
      </View>
    </GestureDetector>
  );
}
