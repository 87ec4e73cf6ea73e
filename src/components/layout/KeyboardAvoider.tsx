import type {PropsWithChildren} from 'react';
import {
  KeyboardAvoidingView,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

/**
 * Keeps full-window content above the keyboard. An edge-to-edge Android window is not resized,
 * so both platforms use padding. The keyboard covers the content's own bottom inset.
 */
export function KeyboardAvoider({
  style,
  children,
}: PropsWithChildren<{style: StyleProp<ViewStyle>}>) {
  const {bottom} = useSafeAreaInsets();
  return (
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={-bottom}
      style={style}>
      {children}
    </KeyboardAvoidingView>
  );
}
