import type {ReactNode} from 'react';
import {useController, type FieldValues} from 'react-hook-form';
import {View} from 'react-native';
import {makeStyles, SIZES} from '../../theme';
import type {Choice, ChoiceValue} from '../controls/Choice';
import {SegmentedControl} from '../controls/SegmentedControl';
import {TouchTarget} from '../controls/TouchTarget';
import {Icon, type IconName} from '../display/Icon';
import {Text} from '../display/Text';
import {ChoiceSheet} from '../overlays/ChoiceSheet';
import {useSheet} from '../overlays/useSheet';
import {
  Field,
  useInputFrameStyle,
  type FieldProps,
  type FormFieldProps,
} from './Field';

interface PickerFieldProps extends FieldProps {
  /** The text of the picked value. Without it, the field shows `placeholder`. */
  valueText?: string;
  placeholder?: string;
  /** A second line: a string, or strings and `Span` elements. */
  description?: ReactNode;
  leading?: ReactNode;
  icon?: IconName;
  isDisabled?: boolean;
  onPress(): void;
}

/** A field that opens a picker. It has no form binding. */
export function PickerField({
  valueText,
  placeholder = '',
  description,
  leading,
  icon = 'chevron-down',
  isDisabled,
  onPress,
  ...fieldProps
}: PickerFieldProps) {
  const styles = useStyles();
  const frameStyle = useInputFrameStyle({
    hasError: Boolean(fieldProps.errorMessage),
  });
  const text = valueText ?? placeholder;
  return (
    <Field {...fieldProps}>
      <TouchTarget
        aria-label={`${fieldProps.label}: ${text}`}
        disabled={isDisabled}
        onPress={() => onPress()}
        style={[frameStyle, styles.picker]}>
        {leading}
        <View style={styles.texts}>
          <Text
            variant={description ? 'rowTitle' : 'bodyLarge'}
            color={valueText === undefined ? 'secondaryText' : 'text'}
            numberOfLines={2}>
            {text}
          </Text>
          {description ? (
            <Text variant="caption" color="secondaryText">
              {description}
            </Text>
          ) : null}
        </View>
        <Icon name={icon} />
      </TouchTarget>
    </Field>
  );
}

interface ChoiceFieldProps<
  Values extends FieldValues,
  Output,
> extends FormFieldProps<Values, Output> {
  choices: readonly Choice<ChoiceValue>[];
}

/** Opens its choices in a sheet. */
export function SelectField<Values extends FieldValues, Output>({
  control,
  name,
  choices,
  ...pickerProps
}: ChoiceFieldProps<Values, Output> &
  Pick<PickerFieldProps, 'placeholder' | 'isDisabled'>) {
  const {field, fieldState} = useController({control, name});
  const sheet = useSheet();
  return (
    <>
      <PickerField
        valueText={choices.find(choice => choice.value === field.value)?.label}
        errorMessage={fieldState.error?.message}
        onPress={sheet.open}
        {...pickerProps}
      />
      <ChoiceSheet
        {...sheet.props}
        label={pickerProps.label}
        choices={choices}
        value={field.value}
        onChange={field.onChange}
      />
    </>
  );
}

/** Shows two to four choices side by side. */
export function SegmentedField<Values extends FieldValues, Output>({
  control,
  name,
  choices,
  ...fieldProps
}: ChoiceFieldProps<Values, Output>) {
  const {field, fieldState} = useController({control, name});
  return (
    <Field errorMessage={fieldState.error?.message} {...fieldProps}>
      <SegmentedControl
        label={fieldProps.label}
        choices={choices}
        value={field.value}
        onChange={field.onChange}
      />
    </Field>
  );
}

const useStyles = makeStyles(({spacing}) => ({
  picker: {minHeight: SIZES.control, paddingVertical: spacing.sm},
  texts: {flex: 1},
}));
