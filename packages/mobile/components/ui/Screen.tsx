import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { contentWidth, space, type ContentWidth } from '../../constants/tokens';
import { useMeasuredSize } from '../../hooks/useMeasuredSize';
import { KeyboardAvoidingView, KeyboardAwareScrollView, KeyboardStickyView } from './keyboard';
import { Stack } from './Layout';
import { refreshControl } from './refreshControl';
import { ScreenHeader, type ScreenHeaderProps } from './ScreenHeader';
import { useColorStyles } from './tokenStyles';

interface ScreenProps extends Partial<ScreenHeaderProps> {
  /** Pinned under the title, such as section tabs. */
  top?: ReactNode;
  /** Pinned at the bottom, and above the keyboard. */
  footer?: ReactNode;
  /** The content fills the screen with no padding, and does its own scrolling. */
  fill?: boolean;
  /** Adds pull-to-refresh. With `fill` it has no effect; a `VirtualList` has its own. */
  refreshable?: boolean;
  width?: ContentWidth;
  children?: ReactNode;
}

/** Of the window's height: room under a focused field for its error and the button after it. */
const KEYBOARD_CLEARANCE_RATIO = 0.18;

const styles = StyleSheet.create({
  fill: { flex: 1 },
  column: { width: '100%', alignSelf: 'center' },
  headerBar: { borderBottomWidth: 1 },
  footerBar: { borderTopWidth: 1 },
  footer: { gap: space.sm, paddingHorizontal: space.lg, paddingVertical: space.md },
  content: { flexGrow: 1 },
});

/** The frame of every screen, and the one place that minds the system bars and the keyboard. */
export function Screen(props: ScreenProps): ReactElement {
  const { title, top, footer, fill, refreshable, width = 'reading', children, ...header } = props;
  const insets = useSafeAreaInsets();
  const colorStyles = useColorStyles();
  const footerSize = useMeasuredSize();
  const { height } = useWindowDimensions();
  const keyboardClearance = footer
    ? footerSize.height + space.huge
    : height * KEYBOARD_CLEARANCE_RATIO;
  const bottomInset = header.tab ? 0 : insets.bottom;
  const contentInset = footer ? 0 : bottomInset;
  const barColors = [colorStyles.background.card, colorStyles.border.line];
  const column = [
    styles.column,
    { maxWidth: contentWidth[width], paddingLeft: insets.left, paddingRight: insets.right },
  ];

  const footerBar = footer ? (
    <View
      onLayout={footerSize.onLayout}
      style={[styles.footerBar, barColors, { paddingBottom: bottomInset }]}
    >
      <View style={column}>
        <View style={styles.footer}>{footer}</View>
      </View>
    </View>
  ) : null;

  return (
    <Stack role="main" gap="none" background="page" grow>
      {title === undefined ? (
        <View style={{ height: insets.top }} />
      ) : (
        <View style={[styles.headerBar, barColors, { paddingTop: insets.top }]}>
          <View style={column}>
            <ScreenHeader title={title} {...header} />
            {top}
          </View>
        </View>
      )}
      {fill ? (
        <KeyboardAvoidingView
          behavior="padding"
          automaticOffset
          keyboardVerticalOffset={-bottomInset}
          style={styles.fill}
        >
          <View style={[styles.fill, column, { paddingBottom: contentInset }]}>{children}</View>
          {footerBar}
        </KeyboardAvoidingView>
      ) : (
        <>
          <KeyboardAwareScrollView
            bottomOffset={keyboardClearance}
            keyboardShouldPersistTaps="handled"
            refreshControl={refreshable ? refreshControl : undefined}
            tabIndex={0}
            contentContainerStyle={[styles.content, column, { paddingBottom: contentInset }]}
          >
            <Stack gap="xl" padding="lg" style={styles.content}>
              {children}
            </Stack>
          </KeyboardAwareScrollView>
          {footerBar && (
            <KeyboardStickyView offset={{ opened: bottomInset }}>{footerBar}</KeyboardStickyView>
          )}
        </>
      )}
    </Stack>
  );
}
