import {useTranslation} from 'react-i18next';
import {OptionsSheet, useSheet, type OverlayProps} from '../../components';
import {CustomerFormSheet} from '../../components/customers/CustomerFormSheet';
import {usePermissions} from '../../context/FacilityContext';
import {useToast} from '../../context/ToastContext';
import type {CustomerDetail} from '../../services/database/queries/customerDetail';
import {
  AnonymiseCustomerSheet,
  DeleteCustomerSheet,
} from './CustomerRemovalSheets';

export function CustomerOptionsSheet({
  detail,
  ...overlayProps
}: OverlayProps & {detail: CustomerDetail}) {
  const {customer, lotCount, entryCount, pendingHeldPayments} = detail;
  const {t} = useTranslation(['customers', 'common']);
  const {isOwner} = usePermissions();
  const showToast = useToast();
  const editSheet = useSheet();
  const anonymiseSheet = useSheet();
  const deleteSheet = useSheet();
  const hasHistory = lotCount + entryCount + pendingHeldPayments.length > 0;

  return (
    <>
      <OptionsSheet
        {...overlayProps}
        title={customer.name}
        options={[
          {
            label: t('common:actions.edit'),
            icon: 'pencil-outline',
            onPress: editSheet.open,
          },
          isOwner &&
            hasHistory && {
              label: t('anonymisation.action'),
              description: t('anonymisation.hint'),
              icon: 'account-off-outline',
              isDestructive: true,
              onPress: anonymiseSheet.open,
            },
          isOwner && {
            label: t('common:actions.delete'),
            description: hasHistory ? t('deletion.blocked') : undefined,
            icon: 'trash-can-outline',
            isDestructive: true,
            isDisabled: hasHistory,
            onPress: deleteSheet.open,
          },
        ]}
      />
      <CustomerFormSheet
        {...editSheet.props}
        customer={customer}
        onSaved={() => showToast(t('detail.saved'))}
      />
      <AnonymiseCustomerSheet {...anonymiseSheet.props} detail={detail} />
      <DeleteCustomerSheet {...deleteSheet.props} detail={detail} />
    </>
  );
}
