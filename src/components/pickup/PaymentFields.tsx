import {useWatch, type UseFormReturn} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {z} from 'zod';
import {encodeAmount} from '../../domain/decimal';
import {
  optionalPaymentAmountField,
  paymentMethodField,
} from '../../domain/fieldSchemas';
import {useFormatters} from '../../hooks/useFormatters';
import type {MinorUnits} from '../../types/entities';
import {Button} from '../controls/Button';
import {PaymentMethodField} from '../customers/PaymentMethodField';
import {BalanceText} from '../display/AmountText';
import {Text} from '../display/Text';
import {NumberField} from '../forms/TextFields';
import {UpiPaymentCard} from './UpiPaymentCard';

export const pickupPaymentSchema = z.object({
  amountMinor: optionalPaymentAmountField,
  method: paymentMethodField,
});

interface PaymentFieldsProps {
  form: UseFormReturn<
    z.input<typeof pickupPaymentSchema>,
    unknown,
    z.output<typeof pickupPaymentSchema>
  >;
  balanceMinor: MinorUnits;
}

export function PaymentFields({
  form: {control, setValue},
  balanceMinor,
}: PaymentFieldsProps) {
  const {t} = useTranslation(['pickup', 'common']);
  const {currencySymbol} = useFormatters();
  const amountText = useWatch({control, name: 'amountMinor'});
  const amountMinor = optionalPaymentAmountField.safeParse(amountText).data;

  function fillFullAmount() {
    setValue('amountMinor', encodeAmount(balanceMinor), {
      shouldDirty: true,
      shouldValidate: true,
    });
  }

  return (
    <>
      <NumberField
        control={control}
        name="amountMinor"
        label={t('payment')}
        isOptional
        size="regular"
        prefix={currencySymbol}
        trailing={
          balanceMinor > 0 && (
            <Button
              variant="text"
              label={t('payInFull')}
              onPress={fillFullAmount}
            />
          )
        }
      />
      {amountText !== '' && (
        <>
          <Text variant="caption" color="secondaryText">
            {t('remainingBalance')}{' '}
            <BalanceText
              layout="inline"
              balanceMinor={balanceMinor - (amountMinor ?? 0)}
            />
          </Text>
          <PaymentMethodField control={control} name="method" />
        </>
      )}
      <UpiPaymentCard amountMinor={amountMinor ?? balanceMinor} />
    </>
  );
}
