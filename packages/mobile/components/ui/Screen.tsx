import type { ReactElement, ReactNode } from 'react';
import { useWindowDimensions, View, type ViewStyle } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { contentWidth, space, type ContentWidth } from '../../constants/tokens';
import { useMeasuredSize } from '../../hooks/useMeasuredSize';
import { KeyboardAvoidingView, KeyboardAwareScrollView, KeyboardStickyView } from './keyboard';
import { Divider, Stack } from './Layout';
import { refreshControl } from './refreshControl';
import { ScreenHeader, type ScreenHeaderProps } from './ScreenHeader';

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

/** The frame of every screen, and the one place that minds the system bars and the keyboard. */
export function Screen(props: ScreenProps): ReactElement {
  const { title, top, footer, fill, refreshable, width = 'reading', children, ...header } = props;
  const insets = useSafeAreaInsets();
  const footerSize = useMeasuredSize();
  const { height } = useWindowDimensions();
  const keyboardClearance = footer
    ? footerSize.height + space.huge
    : height * KEYBOARD_CLEARANCE_RATIO;
  const bottomInset = header.tab ? 0 : insets.bottom;
  const contentInset = footer ? 0 : bottomInset;
  const column: ViewStyle = {
    width: '100%',
    maxWidth: contentWidth[width],
    alignSelf: 'center',
    paddingLeft: insets.left,
    paddingRight: insets.right,
  };

  const footerBar = footer ? (
    <Stack
      gap="none"
      background="card"
      onLayout={footerSize.onLayout}
      style={{ paddingBottom: bottomInset }}
    >
      <Divider />
      <View style={column}>
        <Stack gap="sm" style={{ paddingHorizontal: space.lg, paddingVertical: space.md }}>
          {footer}
        </Stack>
      </View>
    </Stack>
  ) : null;

  return (
    <Stack role="main" gap="none" background="page" grow>
      {title === undefined ? (
        <View style={{ height: insets.top }} />
      ) : (
        <Stack gap="none" background="card" style={{ paddingTop: insets.top }}>
          <View style={column}>
            <ScreenHeader title={title} {...header} />
            {top}
          </View>
          <Divider />
        </Stack>
      )}
      {fill ? (
        <KeyboardAvoidingView
          behavior="padding"
          automaticOffset
          keyboardVerticalOffset={-bottomInset}
          style={{ flex: 1 }}
        >
          <View style={[column, { flex: 1, paddingBottom: contentInset }]}>{children}</View>
          {footerBar}
        </KeyboardAvoidingView>
      ) : (
        <>
          <KeyboardAwareScrollView
            bottomOffset={keyboardClearance}
            keyboardShouldPersistTaps="handled"
            refreshControl={refreshable ? refreshControl : undefined}
            tabIndex={0}
            contentContainerStyle={[column, { flexGrow: 1, paddingBottom: contentInset }]}
          >
            <Stack gap="xl" padding="lg" style={{ flexGrow: 1 }}>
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
