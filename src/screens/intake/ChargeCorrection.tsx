import {useWatch} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {Notice, SummaryRow} from '../../components';
import {createRawWeightField} from '../../domain/fieldSchemas';
import {calculateCharge} from '../../domain/lotRules';
import {MISSING_VALUE} from '../../domain/numberFormatting';
import {useCustomerDetail} from '../../hooks/useCustomerDetail';
import {useFormatters} from '../../hooks/useFormatters';
import type {LotListItem} from '../../services/database/queries/lots';
import type {MinorUnits} from '../../types/entities';
import type {LotFormControl} from './lotFormSchema';

interface ChargeCorrectionProps {
  control: LotFormControl;
  lot: LotListItem;
  /** The rate that was fixed when `lot` entered Dried. */
  rateMinor: MinorUnits;
}

/** The charge of an edited lot, and the ledger entries that saving will add. */
export function ChargeCorrection({
  control,
  lot,
  rateMinor,
}: ChargeCorrectionProps) {
  const {t} = useTranslation('lots');
  const {formatAmount, formatCustomerName} = useFormatters();
  const [customerId, weightText] = useWatch({
    control,
    name: ['customerId', 'rawGrams'],
  });
  const customer = useCustomerDetail(customerId).data?.customer;
  const rawGrams = createRawWeightField(lot).safeParse(weightText).data;
  const label = t('edit.charge', {rate: formatAmount(rateMinor)});

  if (rawGrams === undefined) {
    return <SummaryRow label={label} value={MISSING_VALUE} />;
  }
  const newAmount = formatAmount(calculateCharge(rawGrams, rateMinor));
  const isMoved = customerId !== lot.customerId;
  return (
    <>
      <SummaryRow label={label} value={newAmount} />
      {customer && (isMoved || rawGrams !== lot.rawGrams) && (
        <Notice
          tone="warning"
          icon="swap-horizontal"
          message={t(isMoved ? 'edit.chargeMoves' : 'edit.chargeChanges', {
            oldAmount: formatAmount(lot.chargeMinor),
            newAmount,
            oldName: formatCustomerName(lot.customerName),
            newName: customer.name,
          })}
        />
      )}
    </>
  );
}
