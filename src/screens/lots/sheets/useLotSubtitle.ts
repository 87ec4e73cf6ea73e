import {useTranslation} from 'react-i18next';
import {useFormatters} from '../../../hooks/useFormatters';
import type {LotListItem} from '../../../services/database/queries/lots';
import {joinDetails} from '../../../utils/joinDetails';

/** Returns "L-0142 · Ravi T. · 250 kg raw". */
export function useLotSubtitle(lot: LotListItem): string {
  const {t} = useTranslation('lots');
  const {formatCustomerName, formatKilograms} = useFormatters();
  return joinDetails(
    lot.code,
    formatCustomerName(lot.customerName),
    t('figures.rawWeight', {weight: formatKilograms(lot.rawGrams)}),
  );
}
