import {useForm, useWatch} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {
  Button,
  Card,
  FormScreen,
  Notice,
  NumberField,
  PillRow,
} from '../../components';
import {CustomerLoader} from '../../components/customers/CustomerLoader';
import {PaymentMethodField} from '../../components/customers/PaymentMethodField';
import {usePaymentGuard} from '../../components/customers/usePaymentGuard';
import {usePermissions} from '../../context/FacilityContext';
import {encodeAmount} from '../../domain/decimal';
import {paymentAmountField} from '../../domain/fieldSchemas';
import {useFormatters} from '../../hooks/useFormatters';
import {useToday} from '../../hooks/useToday';
import type {CustomerDetail} from '../../services/database/queries/customerDetail';
import {
  recordPayment,
  type PaymentInput,
} from '../../services/repositories/ledgerRepository';
import type {ScreenProps} from '../../types/navigation';
import {createFormResolver} from '../../utils/createFormResolver';
import {mapOptional} from '../../utils/objects';
import {BalancePreview} from './BalancePreview';
import {DateAndNoteFields} from './DateAndNoteFields';
import {paymentSchema} from './entrySchemas';
import {useEntrySave} from './useEntrySave';

function PaymentForm({detail}: {detail: CustomerDetail}) {
  const {customer, balanceMinor, heldMinor} = detail;
  const {t} = useTranslation('ledger');
  const {currencySymbol, formatAmount, formatCustomerName} = useFormatters();
  const {canRecordPayments} = usePermissions();
  const today = useToday();
  const {control, formState, handleSubmit, setValue} = useForm({
    resolver: createFormResolver(paymentSchema),
    defaultValues: {
      amountMinor: '',
      method: 'cash' as const,
      date: today,
      note: '',
    },
  });
  const {saveEntry, isPending, error, discardSheet} = useEntrySave<
    Omit<PaymentInput, 'entryId' | 'at'>
  >(recordPayment, formState.isDirty);
  const amountText = useWatch({control, name: 'amountMinor'});
  const typedMinor = paymentAmountField.safeParse(amountText).data;
  const dueMinor = balanceMinor - heldMinor;
  const {guardPayment, warningSheet} = usePaymentGuard(dueMinor);

  function fillFullAmount() {
    setValue('amountMinor', encodeAmount(dueMinor), {
      shouldDirty: true,
      shouldValidate: true,
    });
  }

  const savePayment = handleSubmit(({date, ...fields}) =>
    guardPayment(fields.amountMinor, () =>
      saveEntry(
        {...fields, customerId: customer.id},
        date,
        t('payment.saved', {amount: formatAmount(fields.amountMinor)}),
      ),
    ),
  );

  return (
    <FormScreen
      title={t('payment.title')}
      subtitle={formatCustomerName(customer.name)}
      error={error}
      actions={
        <Button
          label={t('payment.save')}
          isBusy={isPending}
          onPress={savePayment}
        />
      }>
      {!canRecordPayments && (
        <Notice tone="warning" message={t('payment.needsApproval')} />
      )}
      {heldMinor > 0 && (
        <Notice
          tone="warning"
          icon="clock-outline"
          message={t('payment.heldAmount', {amount: formatAmount(heldMinor)})}
        />
      )}
      <Card>
        <NumberField
          control={control}
          name="amountMinor"
          label={t('fields.amount')}
          prefix={currencySymbol}
          autoFocus
        />
        {dueMinor > 0 && (
          <PillRow>
            <Button
              variant="outline"
              label={t('payment.fullAmount', {amount: formatAmount(dueMinor)})}
              onPress={fillFullAmount}
            />
          </PillRow>
        )}
        <BalancePreview
          balanceMinor={balanceMinor}
          changeMinor={mapOptional(typedMinor, amountMinor => -amountMinor)}
        />
      </Card>
      <Card>
        <PaymentMethodField control={control} name="method" />
        <DateAndNoteFields control={control} dateName="date" noteName="note" />
      </Card>
      {discardSheet}
      {warningSheet}
    </FormScreen>
  );
}

export function PaymentScreen({route}: ScreenProps<'Payment'>) {
  return (
    <CustomerLoader customerId={route.params.customerId}>
      {detail => <PaymentForm detail={detail} />}
    </CustomerLoader>
  );
}
