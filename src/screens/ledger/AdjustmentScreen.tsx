import {useState} from 'react';
import {useForm, useWatch} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {
  Button,
  Card,
  Field,
  FormScreen,
  NumberField,
  SegmentedControl,
  TextField,
} from '../../components';
import {CustomerLoader} from '../../components/customers/CustomerLoader';
import {encodeAmount} from '../../domain/decimal';
import {adjustmentAmountField} from '../../domain/fieldSchemas';
import {useFormatters} from '../../hooks/useFormatters';
import {useToday} from '../../hooks/useToday';
import type {CustomerDetail} from '../../services/database/queries/customerDetail';
import {
  addAdjustment,
  type AdjustmentInput,
} from '../../services/repositories/ledgerRepository';
import type {ScreenProps} from '../../types/navigation';
import {createFormResolver} from '../../utils/createFormResolver';
import {mapOptional} from '../../utils/objects';
import {BalancePreview} from './BalancePreview';
import {DateAndNoteFields} from './DateAndNoteFields';
import {
  adjustmentSchema,
  applyDirection,
  getTypedDirection,
  type AdjustmentDirection,
} from './entrySchemas';
import {useEntrySave} from './useEntrySave';

function AdjustmentForm({detail}: {detail: CustomerDetail}) {
  const {customer, balanceMinor} = detail;
  const {t} = useTranslation('ledger');
  const {currencySymbol, formatCustomerName, formatSignedAmount} =
    useFormatters();
  const today = useToday();
  const {control, formState, handleSubmit, setFocus, setValue} = useForm({
    resolver: createFormResolver(adjustmentSchema),
    defaultValues: {amountMinor: '', reason: '', date: today, note: ''},
  });
  const {saveEntry, isPending, error, discardSheet} = useEntrySave<
    Omit<AdjustmentInput, 'entryId' | 'at'>
  >(addAdjustment, formState.isDirty);
  const [selectedDirection, setSelectedDirection] =
    useState<AdjustmentDirection>('reduce');
  const amountText = useWatch({control, name: 'amountMinor'});
  const typedMinor = adjustmentAmountField.safeParse(amountText).data;
  const typedDirection = getTypedDirection(amountText);
  const direction = typedDirection ?? selectedDirection;

  /** A typed sign overrides the switch, so pressing the switch removes the sign. */
  function selectDirection(nextDirection: AdjustmentDirection) {
    setSelectedDirection(nextDirection);
    if (typedDirection !== null) {
      setValue('amountMinor', encodeAmount(Math.abs(typedMinor ?? 0)));
    }
  }

  const saveAdjustment = handleSubmit(({date, ...fields}) => {
    const amountMinor = applyDirection(fields.amountMinor, direction);
    saveEntry(
      {...fields, amountMinor, customerId: customer.id},
      date,
      t('adjustment.saved', {amount: formatSignedAmount(amountMinor)}),
    );
  });

  return (
    <FormScreen
      title={t('adjustment.title')}
      subtitle={formatCustomerName(customer.name)}
      error={error}
      actions={
        <Button
          label={t('adjustment.save')}
          isBusy={isPending}
          onPress={saveAdjustment}
        />
      }>
      <Card>
        <Field label={t('adjustment.direction')}>
          <SegmentedControl
            label={t('adjustment.direction')}
            choices={[
              {value: 'reduce', label: t('adjustment.reduce'), icon: 'minus'},
              {value: 'add', label: t('adjustment.add'), icon: 'plus'},
            ]}
            value={direction}
            onChange={selectDirection}
          />
        </Field>
        <NumberField
          control={control}
          name="amountMinor"
          label={t('fields.amount')}
          prefix={currencySymbol}
          autoFocus
          onNext={() => setFocus('reason')}
        />
        <BalancePreview
          balanceMinor={balanceMinor}
          changeMinor={mapOptional(typedMinor, amountMinor =>
            applyDirection(amountMinor, direction),
          )}
        />
      </Card>
      <Card>
        <TextField
          control={control}
          name="reason"
          label={t('fields.reason')}
          hint={t('fields.visibilityHint')}
          placeholder={t(`adjustment.reasonPlaceholders.${direction}`)}
        />
        <DateAndNoteFields control={control} dateName="date" noteName="note" />
      </Card>
      {discardSheet}
    </FormScreen>
  );
}

export function AdjustmentScreen({route}: ScreenProps<'Adjustment'>) {
  return (
    <CustomerLoader customerId={route.params.customerId}>
      {detail => <AdjustmentForm detail={detail} />}
    </CustomerLoader>
  );
}
