import {useWatch} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {SummaryRow} from '../../components';
import {useFacility} from '../../context/FacilityContext';
import {calculateCharge} from '../../domain/lotRules';
import {MISSING_VALUE} from '../../domain/numberFormatting';
import {parseWeight} from '../../domain/numberParsing';
import {getEffectiveRate} from '../../domain/rates';
import {useCustomerDetail} from '../../hooks/useCustomerDetail';
import {useFormatters} from '../../hooks/useFormatters';
import type {LotFormControl} from './lotFormSchema';

/** What the form's lot will cost on entering Dried, at its customer's current rate. */
export function ExpectedChargeRow({control}: {control: LotFormControl}) {
  const {t} = useTranslation('intake');
  const {formatAmount} = useFormatters();
  const [customerId, weightText] = useWatch({
    control,
    name: ['customerId', 'rawGrams'],
  });
  const customer = useCustomerDetail(customerId).data?.customer ?? null;
  const rateMinor = getEffectiveRate(useFacility(), customer);
  const rawGrams = parseWeight(weightText).value;
  return (
    <SummaryRow
      label={t('expectedCharge', {rate: formatAmount(rateMinor)})}
      value={
        rawGrams === undefined
          ? MISSING_VALUE
          : formatAmount(calculateCharge(rawGrams, rateMinor))
      }
    />
  );
}
