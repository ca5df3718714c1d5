import type { VideoCut, VideoPiece } from '@hanekumi/shared';
import { useEffect, useState } from 'react';
import { clearDraft, readDraft, saveDraft } from '../../store/drafts';

interface CutCorrection {
  /** The cut's pieces, as the user has marked them. */
  pieces: VideoPiece[];
  changed: boolean;
  toggle: (index: number) => void;
  reset: () => void;
}

/** Marks are a draft, which outlasts the screen, until an export catches up with them. */
export function useCutCorrection(jobId: string, cut: VideoCut): CutCorrection {
  const draft = `video:${jobId}`;
  const exported = cut.pieces.map(({ kept }) => kept);
  const [keep, setKeep] = useState(() => readDraft<boolean[]>(draft) ?? exported);
  const changed = keep.some((kept, i) => kept !== exported[i]);

  useEffect(() => {
    if (changed) saveDraft(draft, keep);
    else clearDraft(draft);
  }, [changed, draft, keep]);

  return {
    pieces: cut.pieces.map((piece, i) => ({ ...piece, kept: keep[i] ?? piece.kept })),
    changed,
    toggle: (index) => setKeep((marks) => marks.map((kept, i) => (i === index ? !kept : kept))),
    reset: () => setKeep(exported),
  };
}
