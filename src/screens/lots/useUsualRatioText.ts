import {useTranslation} from 'react-i18next';
import {formatRatio} from '../../domain/numberFormatting';
import {useCustomerDetail} from '../../hooks/useCustomerDetail';
import type {Lot} from '../../types/entities';

/** Returns "Usual ratio 4.83" for the lot's customer, unless it would repeat the lot's own ratio. */
export function useUsualRatioText(lot: Lot): string | undefined {
  const {t} = useTranslation('lots');
  const usualRatio = useCustomerDetail(lot.customerId).data
    ?.usualRatioHundredths;
  return usualRatio && usualRatio !== lot.ratioHundredths
    ? t('figures.usualRatio', {ratio: formatRatio(usualRatio)})
    : undefined;
}
