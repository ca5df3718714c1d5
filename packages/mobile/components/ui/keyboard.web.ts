// A browser resizes the page for the keyboard and scrolls to the focused field by itself.
// react-native-keyboard-controller receives no events there, so it would only add script and work.
export { Fragment as KeyboardProvider } from 'react';
export {
  Keyboard as KeyboardEvents,
  ScrollView as KeyboardAwareScrollView,
  View as KeyboardAvoidingView,
  View as KeyboardStickyView,
} from 'react-native';
