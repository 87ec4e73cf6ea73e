import {useTheme} from '@rneui/themed';
import {useEffect, useImperativeHandle, useRef, type Ref} from 'react';
import {Platform, TextInput, type TextInputProps} from 'react-native';
import {makeStyles, MAX_FONT_SCALE, SIZES} from '../../theme';

// Android shows no keyboard for an input that takes focus before its modal's window does.
const DEFERS_AUTO_FOCUS = Platform.OS === 'android';
const AUTO_FOCUS_DELAY_MS = 250;

interface InputHandle {
  focus(): void;
}

export interface BareInputProps extends TextInputProps {
  ref?: Ref<InputHandle>;
}

/** A themed `TextInput` without a frame. It fills the rest of its row. */
export function BareInput({
  ref,
  autoFocus = false,
  style,
  ...inputProps
}: BareInputProps) {
  const styles = useStyles();
  const {colors, mode} = useTheme().theme;
  const inputRef = useRef<TextInput>(null);

  useImperativeHandle(
    ref,
    () => ({focus: () => inputRef.current?.focus()}),
    [],
  );

  useEffect(() => {
    if (!autoFocus || !DEFERS_AUTO_FOCUS) {
      return;
    }
    const timer = setTimeout(
      () => inputRef.current?.focus(),
      AUTO_FOCUS_DELAY_MS,
    );
    return () => clearTimeout(timer);
  }, [autoFocus]);

  return (
    <TextInput
      ref={inputRef}
      autoFocus={autoFocus && !DEFERS_AUTO_FOCUS}
      // iOS keeps a multiline input above the keyboard only if it does not scroll itself.
      scrollEnabled={!inputProps.multiline}
      keyboardAppearance={mode}
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      placeholderTextColor={colors.secondaryText}
      cursorColor={colors.accent}
      style={[styles.input, inputProps.multiline && styles.multiline, style]}
      {...inputProps}
    />
  );
}

const useStyles = makeStyles(({colors, spacing, typography}) => ({
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: SIZES.touchTarget,
    padding: 0,
    fontSize: typography.bodyLarge.fontSize,
    color: colors.text,
    // The surrounding frame shows the focus.
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  multiline: {
    minHeight: 88,
    paddingVertical: spacing.md,
    textAlignVertical: 'top',
  },
}));
