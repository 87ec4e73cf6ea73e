import type {FieldValues} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {paymentMethodField} from '../../domain/fieldSchemas';
import {SegmentedField} from '../forms/ChoiceFields';
import type {FormFieldProps} from '../forms/Field';

export function PaymentMethodField<Values extends FieldValues, Output>(
  fieldProps: Pick<FormFieldProps<Values, Output>, 'control' | 'name'>,
) {
  const {t} = useTranslation(['ledger', 'common']);
  return (
    <SegmentedField
      label={t('fields.method')}
      choices={paymentMethodField.options.map(method => ({
        value: method,
        label: t(`common:methods.${method}`),
      }))}
      {...fieldProps}
    />
  );
}
