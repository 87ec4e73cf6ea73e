import {useState} from 'react';
import {useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {
  Button,
  FormSheet,
  Text,
  TextField,
  type OverlayProps,
} from '../../components';
import {useToast} from '../../context/ToastContext';
import {useCustomerDetail} from '../../hooks/useCustomerDetail';
import {useFormatters} from '../../hooks/useFormatters';
import {useWriteMutation} from '../../hooks/useWriteMutation';
import {voidEntry} from '../../services/repositories/ledgerRepository';
import type {LedgerEntry} from '../../types/entities';
import {createFormResolver} from '../../utils/createFormResolver';
import {generateId} from '../../utils/generateId';
import {BalancePreview} from './BalancePreview';
import {voidSchema} from './entrySchemas';

export function VoidSheet({
  entry,
  ...overlayProps
}: OverlayProps & {entry: LedgerEntry}) {
  const {t} = useTranslation(['ledger', 'common']);
  const {formatAmount} = useFormatters();
  const showToast = useToast();
  const detail = useCustomerDetail(entry.customerId).data;
  const [reversalId] = useState(generateId);
  const {control, formState, handleSubmit} = useForm({
    resolver: createFormResolver(voidSchema),
    defaultValues: {reason: ''},
  });
  const voidMutation = useWriteMutation(voidEntry, {
    onSuccess() {
      overlayProps.onClose();
      showToast(t('voiding.done'));
    },
  });
  const submitForm = handleSubmit(({reason}) =>
    voidMutation.mutate({reversalId, entryId: entry.id, reason}),
  );

  return (
    <FormSheet
      {...overlayProps}
      isDirty={formState.isDirty}
      title={t('voiding.title', {
        amount: formatAmount(Math.abs(entry.amountMinor)),
      })}
      error={voidMutation.error}
      actions={
        <>
          <Button
            variant="tonal"
            label={t('common:actions.cancel')}
            onPress={overlayProps.onClose}
          />
          <Button
            variant="destructive"
            label={t('voiding.action')}
            isBusy={voidMutation.isPending}
            onPress={submitForm}
          />
        </>
      }>
      <Text color="secondaryText">{t('voiding.message')}</Text>
      <TextField
        control={control}
        name="reason"
        label={t('fields.reason')}
        hint={t('fields.visibilityHint')}
        placeholder={t('voiding.reasonPlaceholder')}
        autoFocus
      />
      {detail && (
        <BalancePreview
          balanceMinor={detail.balanceMinor}
          changeMinor={-entry.amountMinor}
        />
      )}
    </FormSheet>
  );
}
