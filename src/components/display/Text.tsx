import {useTheme} from '@rneui/themed';
import {
  Text as NativeText,
  type TextProps as NativeTextProps,
} from 'react-native';
import {
  FONT_WEIGHTS,
  MAX_FONT_SCALE,
  type ColorName,
  type FontWeightName,
  type TextVariant,
} from '../../theme';

export interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: ColorName;
  weight?: FontWeightName;
  align?: 'left' | 'center' | 'right';
}

/** A run inside `Text`. It inherits each property that it does not set. */
export function Span({
  variant,
  color,
  weight,
  align,
  style,
  ...textProps
}: TextProps) {
  const {colors, typography} = useTheme().theme;
  return (
    <NativeText
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      style={[
        variant && typography[variant],
        color && {color: colors[color]},
        weight && {fontWeight: FONT_WEIGHTS[weight]},
        align && {textAlign: align},
        style,
      ]}
      {...textProps}
    />
  );
}

export function Text({
  variant = 'body',
  color = 'text',
  ...textProps
}: TextProps) {
  return <Span variant={variant} color={color} {...textProps} />;
}
