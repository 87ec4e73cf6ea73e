import {useState} from 'react';
import {useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {useAppearance} from '../../context/AppearanceContext';
import {useFacility, usePermissions} from '../../context/FacilityContext';
import {useFormatters} from '../../hooks/useFormatters';
import {useWriteMutation} from '../../hooks/useWriteMutation';
import {
  createCustomer,
  updateCustomer,
  type CustomerFields,
} from '../../services/repositories/customerRepository';
import type {Customer} from '../../types/entities';
import {createFormResolver} from '../../utils/createFormResolver';
import {generateId} from '../../utils/generateId';
import {pickChangedFields} from '../../utils/objects';
import {Button} from '../controls/Button';
import {FormSheet} from '../forms/FormSheet';
import {NumberField, TextField} from '../forms/TextFields';
import type {OverlayProps} from '../overlays/SlidingModal';
import {useOpenCount} from '../overlays/useOpenCount';
import {ContactFields} from './ContactFields';
import {
  customerFormSchema,
  getNewCustomerValues,
  getSavedCustomerValues,
} from './customerFormSchema';

interface CustomerFormSheetProps extends OverlayProps {
  /** The customer to edit. Without one, the sheet adds a customer. */
  customer?: Customer;
  /** A new customer's name or phone number, such as a search that found nobody. */
  initialText?: string;
  /** Called after `onClose`. */
  onSaved(customerId: string): void;
}

function CustomerForm({
  customer,
  initialText = '',
  onSaved,
  ...overlayProps
}: CustomerFormSheetProps) {
  const {t} = useTranslation(['customers', 'common']);
  const {language} = useAppearance();
  const facility = useFacility();
  const {isOwner} = usePermissions();
  const {currencySymbol, formatAmount} = useFormatters();
  // Changes are relative to the values at opening, so that an edit synced since then survives.
  const [original] = useState(customer);
  const [customerId] = useState(() => customer?.id ?? generateId());
  const {control, formState, handleSubmit, setFocus} = useForm({
    resolver: createFormResolver(customerFormSchema),
    defaultValues: original
      ? getSavedCustomerValues(original)
      : getNewCustomerValues(initialText, language),
  });

  const saveMutation = useWriteMutation((workspace, fields: CustomerFields) =>
    original
      ? updateCustomer(
          workspace,
          customerId,
          pickChangedFields<CustomerFields>(original, fields),
        )
      : createCustomer(workspace, customerId, fields),
  );
  const saveCustomer = handleSubmit(fields =>
    saveMutation.mutate(fields, {
      onSuccess() {
        overlayProps.onClose();
        onSaved(customerId);
      },
    }),
  );

  return (
    <FormSheet
      {...overlayProps}
      isDirty={formState.isDirty}
      title={t(original ? 'form.editTitle' : 'form.addTitle')}
      error={saveMutation.error}
      actions={
        <Button
          label={t(original ? 'common:actions.saveChanges' : 'form.save')}
          isBusy={saveMutation.isPending}
          onPress={saveCustomer}
        />
      }>
      <TextField
        control={control}
        name="name"
        label={t('form.name')}
        autoCapitalize="words"
        autoComplete="off"
        autoCorrect={false}
        autoFocus={!original}
        onNext={() => setFocus('phone')}
      />
      <ContactFields control={control} customerId={customerId} />
      {isOwner && (
        <NumberField
          control={control}
          name="rateMinor"
          label={t('form.rate')}
          hint={t('form.rateHint', {rate: formatAmount(facility.rateMinor)})}
          isOptional
          size="regular"
          prefix={currencySymbol}
          unit={t('common:units.perKg')}
        />
      )}
      <TextField
        control={control}
        name="notes"
        label={t('form.notes')}
        placeholder={t('form.notesPlaceholder')}
        isOptional
        multiline
      />
    </FormSheet>
  );
}

export function CustomerFormSheet(props: CustomerFormSheetProps) {
  const openCount = useOpenCount(props.isOpen);
  return <CustomerForm key={openCount} {...props} />;
}
