import type {PropsWithChildren} from 'react';
import type {Control, FieldPath, FieldValues} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {View, type StyleProp, type ViewStyle} from 'react-native';
import {useAnnouncement} from '../../hooks/useAnnouncement';
import {useInputErrorMessage} from '../../hooks/useInputErrorMessage';
import {makeStyles, RADII} from '../../theme';
import {Text} from '../display/Text';

export interface FieldProps {
  label: string;
  isOptional?: boolean;
  /** Shown under the field while it has no error. */
  hint?: string;
  /** A key of the `errors` namespace, or a translated sentence. */
  errorMessage?: string;
  style?: StyleProp<ViewStyle>;
}

/** The props of a field that is bound to react-hook-form. */
export interface FormFieldProps<
  Values extends FieldValues,
  Output,
> extends Omit<FieldProps, 'errorMessage'> {
  control: Control<Values, unknown, Output>;
  name: FieldPath<Values>;
}

/** An error or a warning under a control. Screen readers announce it. */
export function FieldAlert({
  text,
  tone = 'error',
}: {
  text: string;
  tone?: 'error' | 'warning';
}) {
  useAnnouncement(text);
  return (
    <Text role="alert" aria-live="polite" variant="label" color={tone}>
      {text}
    </Text>
  );
}

/** The label above a control, and the hint or error under it. */
export function Field({
  label,
  isOptional = false,
  hint,
  errorMessage,
  style,
  children,
}: PropsWithChildren<FieldProps>) {
  const {t} = useTranslation();
  const errorText = useInputErrorMessage(errorMessage);
  const styles = useStyles();
  return (
    <View style={[styles.field, style]}>
      <Text variant="label" color="secondaryText">
        {isOptional ? t('form.optionalLabel', {label}) : label}
      </Text>
      {children}
      {errorText ? (
        <FieldAlert text={errorText} />
      ) : (
        hint !== undefined && (
          <Text variant="caption" color="secondaryText">
            {hint}
          </Text>
        )
      )}
    </View>
  );
}

/** Returns the style of the box around an input or a picked value. */
export function useInputFrameStyle({isFocused = false, hasError = false}) {
  const styles = useStyles();
  return [
    styles.frame,
    isFocused && styles.focusedFrame,
    hasError && styles.invalidFrame,
  ];
}

const useStyles = makeStyles(({colors, spacing}) => ({
  field: {gap: 6},
  frame: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: 14,
    borderRadius: RADII.control,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.input,
  },
  // An outline thickens the border without moving the content.
  focusedFrame: {
    borderColor: colors.primary,
    outlineColor: colors.primary,
    outlineStyle: 'solid',
    outlineWidth: 1,
    backgroundColor: colors.card,
  },
  invalidFrame: {borderColor: colors.error, outlineColor: colors.error},
}));
