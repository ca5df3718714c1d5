import { playbackTracks, type Board } from '@hanekumi/shared';
import { useEffect, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import {
  Easing,
  ReduceMotion,
  useSharedValue,
  withRepeat,
  withTiming,
  type SharedValue,
} from 'react-native-reanimated';
import { Court } from '../court/Court';
import { toPixel, type Projection } from '../court/projection';
import { BoardMarks } from './BoardMarks';
import { BoardPiece, type Drag } from './BoardPiece';

interface BoardViewProps {
  board: Board;
  projection: Projection;
  playing: boolean;
  drag?: SharedValue<Drag | null>;
  selectedPiece?: number | null;
  /** More SVG strokes. */
  children?: ReactNode;
}

const SHOT_MS = 900;

export function pieceSize({ pixelsPerMetre }: Projection): number {
  return Math.round(Math.min(48, Math.max(24, 0.85 * pixelsPerMetre)));
}

export function BoardView({
  board,
  projection,
  playing,
  drag,
  selectedPiece,
  children,
}: BoardViewProps): ReactElement {
  const shotsPlayed = useSharedValue(0);
  // One beat more than there are shots holds the last position before the loop starts again.
  const beats = board.path.length + 1;

  useEffect(() => {
    if (!playing) return;
    // The motion is the content here, so callers mind reduced motion by not starting it unasked.
    const reduceMotion = ReduceMotion.Never;
    const rally = withTiming(beats, {
      duration: beats * SHOT_MS,
      easing: Easing.linear,
      reduceMotion,
    });
    shotsPlayed.set(withRepeat(rally, -1, false, undefined, reduceMotion));
    return () => shotsPlayed.set(0);
  }, [playing, beats, shotsPlayed]);

  return (
    <View>
      <Court projection={projection}>
        <BoardMarks board={board} projection={projection} />
        {children}
      </Court>
      {playbackTracks(board).map((track, piece) => (
        <BoardPiece
          key={piece}
          piece={piece}
          player={board.players[piece]}
          size={pieceSize(projection)}
          track={track.map((point) => toPixel(projection, point))}
          shotsPlayed={shotsPlayed}
          drag={drag}
          selected={piece === selectedPiece}
        />
      ))}
    </View>
  );
}
