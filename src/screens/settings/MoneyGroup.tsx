import {useTranslation} from 'react-i18next';
import {Icon, ListRow, RowGroup, SwitchRow} from '../../components';
import {useFacility} from '../../context/FacilityContext';
import {encodeAmount} from '../../domain/decimal';
import {currencyField, rateField, upiIdField} from '../../domain/fieldSchemas';
import {useErrorToast} from '../../hooks/useErrorToast';
import {useFormatters} from '../../hooks/useFormatters';
import {useLocalQuery} from '../../hooks/useLocalQuery';
import {useWriteMutation} from '../../hooks/useWriteMutation';
import {hasLedgerEntries} from '../../services/database/queries/facility';
import {updateFacility} from '../../services/repositories/facilityRepository';
import {TextSettingRow} from './TextSettingRow';

const rateSchema = rateField.transform(rateMinor => ({rateMinor}));
const currencySchema = currencyField.transform(currency => ({currency}));
const upiIdSchema = upiIdField.transform(upiId => ({upiId}));

function CurrencyRow() {
  const {t} = useTranslation('settings');
  const {currency} = useFacility();
  const {data: isLocked} = useLocalQuery(
    ['hasLedgerEntries'],
    hasLedgerEntries,
  );

  if (isLocked === false) {
    return (
      <TextSettingRow
        icon="cash-multiple"
        title={t('currency.title')}
        label={t('currency.label')}
        hint={t('currency.hint')}
        initialText={currency}
        schema={currencySchema}
        inputProps={{autoCapitalize: 'characters'}}
      />
    );
  }
  return (
    <ListRow
      title={t('currency.title')}
      subtitle={isLocked ? t('currency.locked', {currency}) : currency}
      leading={<Icon name="cash-multiple" />}
      trailing={isLocked && <Icon name="lock-outline" size={20} />}
    />
  );
}

export function MoneyGroup() {
  const {t} = useTranslation(['settings', 'common']);
  const {rateMinor, currency, upiId, staffCanTakePayments} = useFacility();
  const {currencySymbol, formatAmount} = useFormatters();
  const save = useWriteMutation(updateFacility, {onError: useErrorToast()});

  function getUpiSummary(): string {
    if (upiId === null) {
      return t('upiId.unset');
    }
    return currency === 'INR' ? upiId : t('upiId.needsRupees', {upiId});
  }

  return (
    <RowGroup title={t('groups.money')}>
      <TextSettingRow
        icon="scale"
        title={t('rate.title')}
        summary={t('rate.value', {rate: formatAmount(rateMinor)})}
        label={t('rate.label')}
        hint={t('rate.hint')}
        initialText={encodeAmount(rateMinor)}
        schema={rateSchema}
        numberProps={{prefix: currencySymbol, unit: t('common:units.perKg')}}
      />
      <CurrencyRow />
      <TextSettingRow
        icon="qrcode"
        title={t('upiId.title')}
        summary={getUpiSummary()}
        label={t('upiId.label')}
        hint={t('upiId.hint')}
        initialText={upiId ?? ''}
        schema={upiIdSchema}
        inputProps={{
          autoCapitalize: 'none',
          inputMode: 'email',
          placeholder: t('upiId.placeholder'),
        }}
      />
      <SwitchRow
        icon="account-cash-outline"
        title={t('staffPayments.title')}
        description={t(
          staffCanTakePayments ? 'staffPayments.on' : 'staffPayments.off',
        )}
        isOn={staffCanTakePayments}
        onChange={isOn => save.mutate({staffCanTakePayments: isOn})}
      />
    </RowGroup>
  );
}
