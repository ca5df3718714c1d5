import { useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { Keyboard, Modal, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { useConfirmation } from '../../store/confirmation';
import { queueOverlay, useOverlays } from '../../store/overlays';
import { ConfirmDialog } from './ConfirmDialog';
import { OverlayToasts, ScreenToasts } from './Toasts';

interface OverlayProps {
  label: string;
  onRequestClose?: () => void;
  children?: ReactNode;
}

/**
 * The app's only native modal. Overlays take turns, because stacked modals freeze iOS; a question
 * or a toast that comes while one is open is drawn inside it.
 */
export function Overlay({ label, onRequestClose, children }: OverlayProps): ReactElement | null {
  const [ticket, setTicket] = useState<symbol | null>(null);
  const hasTurn = useOverlays(({ queue }) => queue[0] === ticket);
  const { question } = useConfirmation();

  useEffect(() => {
    const mine = Symbol();
    setTicket(mine);
    return queueOverlay(mine);
  }, []);

  // An open keyboard would cover a new sheet, or the buttons of a question asked over a sheet.
  useEffect(() => Keyboard.dismiss(), [question]);

  const dismissTopLayer = (): void => (question ? question.answer(false) : onRequestClose?.());

  if (!hasTurn) return null;
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      supportedOrientations={['portrait', 'landscape']}
      aria-label={label}
      onRequestClose={dismissTopLayer}
    >
      <SafeAreaProvider>
        <GestureHandlerRootView style={{ flex: 1 }} onAccessibilityEscape={dismissTopLayer}>
          <View aria-hidden={question !== null} style={{ flex: 1 }}>
            {children}
          </View>
          <ConfirmDialog />
          <OverlayToasts />
        </GestureHandlerRootView>
      </SafeAreaProvider>
    </Modal>
  );
}

/** Shows questions and toasts while no sheet is open to do it. */
export function OverlayHost(): ReactElement {
  const { question } = useConfirmation();
  const idle = useOverlays(({ queue }) => queue.length === 0);
  return (
    <>
      {question && <Overlay label={question.title} />}
      {idle && <ScreenToasts />}
    </>
  );
}
