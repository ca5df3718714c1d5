import { timeInCut, timeInOriginal, type VideoCut, type VideoPiece } from '@hanekumi/shared';
import { useVideoPlayer, type VideoPlayer } from 'expo-video';
import { useEffect, useState } from 'react';

export type VideoVersion = 'cut' | 'original';

export interface CutPlayback {
  player: VideoPlayer;
  cut: VideoCut;
  version: VideoVersion;
  /** Loads a version at the moment that is showing now. */
  show: (version: VideoVersion) => Promise<void>;
  /** Plays a piece; from the original, if the cut leaves it out. */
  play: (piece: VideoPiece) => Promise<void>;
}

/** Players seek to within a frame, which must not be the last one of the piece before. */
const NUDGE = 0.05;

const momentShown = ({
  player,
  cut,
  version,
}: Pick<CutPlayback, 'player' | 'cut' | 'version'>): number =>
  version === 'cut' ? timeInOriginal(cut.kept, player.currentTime) : player.currentTime;

/** One player for both the cut and its original. Every time here is the original's. */
export function useCutPlayback(cut: VideoCut): CutPlayback {
  // A refreshed signature must not restart the video.
  const [firstUrl] = useState(cut.outputUrl);
  const player = useVideoPlayer(firstUrl);
  const [version, setVersion] = useState<VideoVersion>('cut');

  async function load(next: VideoVersion): Promise<void> {
    setVersion(next);
    await player.replaceAsync(next === 'cut' ? cut.outputUrl : cut.originalUrl);
  }

  function seek(within: VideoVersion, moment: number): void {
    player.currentTime = within === 'cut' ? timeInCut(cut.kept, moment) : moment;
  }

  return {
    player,
    cut,
    version,
    async show(next) {
      const moment = momentShown({ player, cut, version });
      await load(next);
      seek(next, moment);
    },
    async play({ span, kept }) {
      const next = kept ? version : 'original';
      if (next !== version) await load(next);
      seek(next, span[0] + NUDGE);
      player.play();
    },
  };
}

/** The moment being shown. Apart from the hook above, so that only the timeline redraws. */
export function usePlayhead({ player, cut, version }: CutPlayback): number {
  const [moment, setMoment] = useState(cut.kept[0]?.[0] ?? 0);
  useEffect(() => {
    const timer = setInterval(() => setMoment(momentShown({ player, cut, version })), 200);
    return () => clearInterval(timer);
  }, [player, cut, version]);
  return moment;
}
