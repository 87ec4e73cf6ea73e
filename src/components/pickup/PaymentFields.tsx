import {useWatch, type UseFormReturn} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {z} from 'zod/v3';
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
  const [amountText, method] = useWatch({
    control,
    name: ['amountMinor', 'method'],
  });
  const amountMinor = optionalPaymentAmountField.safeParse(amountText).data;
  const upiAmountMinor = amountMinor ?? balanceMinor;

  function fillAmount(newAmountMinor: MinorUnits) {
    setValue('amountMinor', encodeAmount(newAmountMinor), {
      shouldDirty: true,
      shouldValidate: true,
    });
  }

  function fillUpiPayment() {
    fillAmount(upiAmountMinor);
    setValue('method', 'upi');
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
              onPress={() => fillAmount(balanceMinor)}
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
      <UpiPaymentCard amountMinor={upiAmountMinor}>
        {(method !== 'upi' || !amountMinor) && (
          <Button
            variant="outline"
            label={t('upi.fillPayment')}
            onPress={fillUpiPayment}
          />
        )}
      </UpiPaymentCard>
    </>
  );
}
