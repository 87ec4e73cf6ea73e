import type {Control, FieldPath, FieldValues} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {DateField, TextField} from '../../components';

interface DateAndNoteFieldsProps<Values extends FieldValues, Output> {
  control: Control<Values, unknown, Output>;
  dateName: FieldPath<Values>;
  noteName: FieldPath<Values>;
}

export function DateAndNoteFields<Values extends FieldValues, Output>({
  control,
  dateName,
  noteName,
}: DateAndNoteFieldsProps<Values, Output>) {
  const {t} = useTranslation('ledger');
  return (
    <>
      <DateField control={control} name={dateName} label={t('fields.date')} />
      <TextField
        control={control}
        name={noteName}
        label={t('fields.note')}
        hint={t('fields.visibilityHint')}
        isOptional
      />
    </>
  );
}
