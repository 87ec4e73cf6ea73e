import {useController, type FieldValues} from 'react-hook-form';
import {useFormatters} from '../../hooks/useFormatters';
import {PickerField} from '../forms/ChoiceFields';
import type {FormFieldProps} from '../forms/Field';
import {BottomSheet} from '../overlays/BottomSheet';
import {useSheet} from '../overlays/useSheet';
import {MonthCalendar} from './MonthCalendar';

/** Holds a `LocalDate` that is today or earlier. */
export function DateField<Values extends FieldValues, Output>({
  control,
  name,
  ...fieldProps
}: FormFieldProps<Values, Output>) {
  const {field, fieldState} = useController({control, name});
  const {formatDay} = useFormatters();
  const sheet = useSheet();
  return (
    <>
      <PickerField
        icon="calendar"
        valueText={formatDay(field.value)}
        errorMessage={fieldState.error?.message}
        onPress={sheet.open}
        {...fieldProps}
      />
      <BottomSheet {...sheet.props} title={fieldProps.label} layout="flush">
        <MonthCalendar
          selectedRange={{startDate: field.value, endDate: field.value}}
          onSelectDate={date => {
            field.onChange(date);
            sheet.close();
          }}
        />
      </BottomSheet>
    </>
  );
}
