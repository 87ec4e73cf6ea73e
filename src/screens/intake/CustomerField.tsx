import {useEffect, useState} from 'react';
import {useController} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {
  Avatar,
  BalanceText,
  IconBadge,
  PickerField,
  useSheet,
} from '../../components';
import {CustomerFormSheet} from '../../components/customers/CustomerFormSheet';
import {useModalQueue} from '../../context/ModalQueueContext';
import {formatRatio} from '../../domain/numberFormatting';
import {useCustomerDetail} from '../../hooks/useCustomerDetail';
import {useFormatters} from '../../hooks/useFormatters';
import {CustomerPickerSheet} from './CustomerPickerSheet';
import type {LotFormControl} from './lotFormSchema';

interface CustomerFieldProps {
  control: LotFormControl;
  /** Called once the picker has been dismissed with a customer. */
  onPicked(): void;
}

/** Opens with its picker while the form has no customer. */
export function CustomerField({control, onPicked}: CustomerFieldProps) {
  const {t} = useTranslation('intake');
  const queue = useModalQueue();
  const {formatCustomerName} = useFormatters();
  const {field, fieldState} = useController({control, name: 'customerId'});
  const detail = useCustomerDetail(field.value).data;
  const [isPickerOpen, setIsPickerOpen] = useState(field.value === '');
  const customerFormSheet = useSheet();
  const [newCustomerText, setNewCustomerText] = useState('');

  // Otherwise the lot would be saved for a customer whom the field no longer shows.
  const isCustomerDeleted = field.value !== '' && detail === null;
  useEffect(() => {
    if (isCustomerDeleted) {
      field.onChange('');
    }
  }, [isCustomerDeleted, field]);

  function openCustomerForm(searchText: string) {
    setNewCustomerText(searchText);
    setIsPickerOpen(false);
    customerFormSheet.open();
  }

  function pickCustomer(customerId: string) {
    field.onChange(customerId);
    setIsPickerOpen(false);
    queue.runAfterDismissal(onPicked);
  }

  return (
    <>
      <PickerField
        label={t('customer')}
        placeholder={t('picker.title')}
        valueText={
          detail ? formatCustomerName(detail.customer.name) : undefined
        }
        leading={
          detail ? (
            <Avatar name={detail.customer.name} />
          ) : (
            <IconBadge name="account-search-outline" />
          )
        }
        description={
          detail && (
            <>
              <BalanceText layout="inline" balanceMinor={detail.balanceMinor} />
              {detail.usualRatioHundredths !== null &&
                ` · ${t('usualRatio', {ratio: formatRatio(detail.usualRatioHundredths)})}`}
            </>
          )
        }
        errorMessage={fieldState.error?.message}
        onPress={() => setIsPickerOpen(true)}
      />
      <CustomerPickerSheet
        isOpen={isPickerOpen}
        onClose={() => setIsPickerOpen(false)}
        onPick={pickCustomer}
        onCreate={openCustomerForm}
      />
      <CustomerFormSheet
        {...customerFormSheet.props}
        initialText={newCustomerText}
        onSaved={pickCustomer}
      />
    </>
  );
}
