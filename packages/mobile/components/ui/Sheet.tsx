import { useIsFocused } from 'expo-router';
import { useEffect, useEffectEvent, useState, type ReactElement } from 'react';
import { motionMs } from '../../constants/tokens';
import { afterOverlayCloses } from '../../store/overlays';
import { Overlay } from './Overlay';
import { SheetPanel, type SheetPanelProps } from './SheetPanel';

interface SheetProps extends SheetPanelProps {
  /** Called once the sheet is off the screen, when a system picker or share sheet can be shown. */
  onClosed?: () => unknown;
}

export function Sheet({ onClosed, ...panel }: SheetProps): ReactElement | null {
  // A modal would otherwise stay above whichever screen is opened from it.
  const isFocused = useIsFocused();
  const open = isFocused && panel.open;
  const [mounted, setMounted] = useState(open);
  // What was showing stays while it slides away, even if the caller has cleared its state.
  const [lastOpen, setLastOpen] = useState(panel);
  if (open && !mounted) setMounted(true);
  if (open && lastOpen.children !== panel.children) setLastOpen(panel);

  const finishClosing = useEffectEvent(() => {
    setMounted(false);
    if (onClosed) afterOverlayCloses(onClosed);
  });
  useEffect(() => {
    if (open || !mounted) return;
    const timer = setTimeout(() => finishClosing(), motionMs.fast);
    return () => clearTimeout(timer);
  }, [open, mounted]);

  if (!mounted || !isFocused) return null;
  const shown = open ? panel : lastOpen;
  return (
    <Overlay label={shown.title} onRequestClose={panel.onClose}>
      <SheetPanel {...shown} open={open} />
    </Overlay>
  );
}
