import {useState, type ReactNode} from 'react';
import {useController, type FieldValues} from 'react-hook-form';
import {View, type StyleProp, type TextStyle} from 'react-native';
import {useInputErrorMessage} from '../../hooks/useInputErrorMessage';
import {makeStyles} from '../../theme';
import {BareInput, type BareInputProps} from '../controls/BareInput';
import {Text} from '../display/Text';
import {Field, useInputFrameStyle, type FormFieldProps} from './Field';

interface InputBoxProps extends Omit<BareInputProps, 'style'> {
  hasError?: boolean;
  leading?: ReactNode;
  trailing?: ReactNode;
  inputStyle?: StyleProp<TextStyle>;
}

/** A framed input without a label or a form binding. */
export function InputBox({
  hasError,
  leading,
  trailing,
  inputStyle,
  onFocus,
  onBlur,
  ...inputProps
}: InputBoxProps) {
  const [isFocused, setIsFocused] = useState(false);
  const frameStyle = useInputFrameStyle({isFocused, hasError});
  return (
    <View style={frameStyle}>
      {leading}
      <BareInput
        style={inputStyle}
        onFocus={event => {
          setIsFocused(true);
          onFocus?.(event);
        }}
        onBlur={event => {
          setIsFocused(false);
          onBlur?.(event);
        }}
        {...inputProps}
      />
      {trailing}
    </View>
  );
}

type TextFieldProps<Values extends FieldValues, Output> = FormFieldProps<
  Values,
  Output
> &
  Omit<
    InputBoxProps,
    'ref' | 'value' | 'onChangeText' | 'onBlur' | 'hasError'
  > & {
    /** Turns the return key into Next, for moving the focus. */
    onNext?(): void;
  };

export function TextField<Values extends FieldValues, Output>({
  control,
  name,
  label,
  isOptional,
  hint,
  style,
  onNext,
  ...inputProps
}: TextFieldProps<Values, Output>) {
  const {field, fieldState} = useController({control, name});
  const errorMessage = useInputErrorMessage(
    fieldState.error?.message,
    field.value,
  );
  return (
    <Field
      label={label}
      isOptional={isOptional}
      hint={hint}
      errorMessage={errorMessage}
      style={style}>
      <InputBox
        ref={field.ref}
        aria-label={label}
        value={field.value}
        onChangeText={field.onChange}
        onBlur={field.onBlur}
        hasError={fieldState.invalid}
        {...(onNext && {
          enterKeyHint: 'next',
          submitBehavior: 'submit',
          onSubmitEditing: onNext,
        })}
        {...inputProps}
      />
    </Field>
  );
}

interface NumberFieldOptions {
  /** Shown before the number, such as a currency symbol. */
  prefix?: string;
  unit?: string;
  /** `large` is for the one main number of a form. */
  size?: 'large' | 'regular';
}

/** Holds the typed text; the form's schema parses it. */
export function NumberField<Values extends FieldValues, Output>({
  prefix,
  unit,
  size = 'large',
  ...fieldProps
}: TextFieldProps<Values, Output> & NumberFieldOptions) {
  const styles = useStyles();
  const isLarge = size === 'large';
  return (
    <TextField
      inputMode="decimal"
      autoCorrect={false}
      inputStyle={isLarge && styles.largeInput}
      leading={
        prefix !== undefined && (
          <Text
            variant={isLarge ? 'headline' : 'bodyLarge'}
            weight="regular"
            color="secondaryText">
            {prefix}
          </Text>
        )
      }
      trailing={
        unit !== undefined && (
          <Text variant="bodyLarge" color="secondaryText">
            {unit}
          </Text>
        )
      }
      {...fieldProps}
    />
  );
}

export function PhoneField<Values extends FieldValues, Output>(
  fieldProps: TextFieldProps<Values, Output>,
) {
  return (
    <TextField
      inputMode="tel"
      autoComplete="off"
      autoCorrect={false}
      {...fieldProps}
    />
  );
}

const useStyles = makeStyles(({typography}) => ({
  largeInput: {
    minHeight: 64,
    fontSize: typography.display.fontSize,
    fontWeight: typography.display.fontWeight,
  },
}));
