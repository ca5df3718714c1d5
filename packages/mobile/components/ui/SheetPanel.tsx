import BottomSheet, {
  BottomSheetScrollView,
  type BottomSheetBackgroundProps,
  type BottomSheetScrollViewMethods,
} from '@gorhom/bottom-sheet';
import { useEffect, useRef, useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, Pressable, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { motionMs, radius, space } from '../../constants/tokens';
import { useTheme } from '../../hooks/useTheme';
import { IconButton } from './IconButton';
import { KeyboardAvoidingView } from './keyboard';
import { Row, Stack } from './Layout';
import { Text } from './Text';
import { useScrollToFocusedInput } from './useScrollToFocusedInput';

export interface SheetPanelProps {
  open: boolean;
  onClose: () => void;
  title: string;
  /** Keeps its full height, for content that is filtered or loaded while it is open. */
  tall?: boolean;
  /** Buttons after the content. */
  footer?: ReactNode;
  children: ReactNode;
}

const TALL = ['100%'];
const HEIGHT_SHARE = 0.88;
const SLIDE = { duration: motionMs.normal };
/** Over-drag adds padding below the sheet, which a browser scrolls into view when focus moves. */
const OVER_DRAG_RESISTANCE = Platform.select({ web: 0 });

const styles = StyleSheet.create({
  frame: { flex: 1, justifyContent: 'flex-end' },
  column: { flex: 1, width: '100%', maxWidth: 560, alignSelf: 'center', pointerEvents: 'box-none' },
  ground: { borderTopLeftRadius: radius.sheet, borderTopRightRadius: radius.sheet },
  grip: { width: 36, height: 4 },
  heading: { paddingLeft: space.xl, paddingRight: space.sm },
  body: { paddingHorizontal: space.xl, paddingTop: space.sm },
});

// The library's own ground and handle announce themselves in English, as sliders.
function Ground({ style }: BottomSheetBackgroundProps): ReactElement {
  return <Stack background="card" style={[style, styles.ground]} />;
}

function Handle(): ReactElement {
  return (
    <Stack padding="sm" align="center">
      <Stack background="outline" rounded="round" style={styles.grip} />
    </Stack>
  );
}

export function SheetPanel({
  open,
  onClose,
  title,
  tall,
  footer,
  children,
}: SheetPanelProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const { height } = useWindowDimensions();
  const sheet = useRef<BottomSheet>(null);
  const scrollView = useRef<BottomSheetScrollViewMethods>(null);
  const body = useRef<View>(null);
  useScrollToFocusedInput(scrollView, body);
  // Counted so that the sheet comes back up if its owner keeps it open after a swipe down.
  const [swipes, setSwipes] = useState(0);

  useEffect(() => {
    if (open) sheet.current?.snapToIndex(0);
    else sheet.current?.close({ duration: motionMs.fast });
  }, [open, swipes]);

  return (
    <KeyboardAvoidingView behavior="padding" style={[styles.frame, { paddingTop: insets.top }]}>
      <Pressable
        aria-hidden
        tabIndex={-1}
        onPress={onClose}
        style={[StyleSheet.absoluteFill, { backgroundColor: colors.scrim }]}
      />
      <View aria-hidden={!open} style={[styles.column, { maxHeight: height * HEIGHT_SHARE }]}>
        <BottomSheet
          ref={sheet}
          accessible={false}
          accessibilityRole={null}
          accessibilityLabel={null}
          animationConfigs={SLIDE}
          snapPoints={tall ? TALL : undefined}
          enableDynamicSizing={!tall}
          overDragResistanceFactor={OVER_DRAG_RESISTANCE}
          enablePanDownToClose
          backgroundComponent={Ground}
          handleComponent={Handle}
          onClose={() => {
            if (!open) return;
            onClose();
            setSwipes((count) => count + 1);
          }}
        >
          <BottomSheetScrollView
            ref={scrollView}
            keyboardShouldPersistTaps="handled"
            stickyHeaderIndices={[0]}
          >
            <View>
              <Row background="card" style={styles.heading}>
                <Text variant="heading" role="heading" aria-level={2} grow>
                  {title}
                </Text>
                <IconButton icon="close" label={t('close')} onPress={onClose} />
              </Row>
            </View>
            <Stack
              ref={body}
              gap="lg"
              style={[styles.body, { paddingBottom: insets.bottom + space.xl }]}
            >
              {children}
              {footer ? <Stack gap="sm">{footer}</Stack> : null}
            </Stack>
          </BottomSheetScrollView>
        </BottomSheet>
      </View>
      {/* Intercepts touches, so that a double tap does not press a button of the closing sheet. */}
      {!open && <View collapsable={false} style={StyleSheet.absoluteFill} />}
    </KeyboardAvoidingView>
  );
}
