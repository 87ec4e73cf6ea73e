import {useTranslation} from 'react-i18next';
import {NestedHeader, useSheet} from '../../components';
import {usePlatform} from '../../context/PlatformContext';
import {useToast} from '../../context/ToastContext';
import {formatPhone, formatShortPhone} from '../../domain/phone';
import {useFormatters} from '../../hooks/useFormatters';
import {useIsCompactWidth} from '../../hooks/useIsCompactWidth';
import type {CustomerDetail} from '../../services/database/queries/customerDetail';
import {joinDetails} from '../../utils/joinDetails';
import {CustomerOptionsSheet} from './CustomerOptionsSheet';

export function CustomerHeader({detail}: {detail: CustomerDetail}) {
  const {name, phone, preferredChannel, anonymised} = detail.customer;
  const {t} = useTranslation(['customers', 'common']);
  const {formatCustomerName} = useFormatters();
  const {externalApps} = usePlatform();
  const isCompactWidth = useIsCompactWidth();
  const showToast = useToast();
  const optionsSheet = useSheet();

  function reportCallFailure() {
    showToast(t('detail.callFailed'), {isError: true});
  }

  return (
    <>
      <NestedHeader
        title={formatCustomerName(name)}
        subtitle={
          phone === null
            ? t('noPhone')
            : joinDetails(
                isCompactWidth ? formatShortPhone(phone) : formatPhone(phone),
                t(`common:channels.${preferredChannel}`),
              )
        }
        actions={[
          phone !== null && {
            icon: 'phone-outline',
            label: t('common:actions.call'),
            onPress: () =>
              externalApps.openDialer(phone).catch(reportCallFailure),
          },
          !anonymised && {
            icon: 'dots-vertical',
            label: t('common:actions.moreOptions'),
            onPress: optionsSheet.open,
          },
        ]}
      />
      <CustomerOptionsSheet {...optionsSheet.props} detail={detail} />
    </>
  );
}
