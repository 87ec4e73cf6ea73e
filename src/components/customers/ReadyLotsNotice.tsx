import {useTranslation} from 'react-i18next';
import {useFormatters} from '../../hooks/useFormatters';
import type {Lot} from '../../types/entities';
import {Notice} from '../display/Notice';

interface ReadyLotsNoticeProps {
  readyLots: Lot[];
  onPress?(): void;
}

export function ReadyLotsNotice({readyLots, onPress}: ReadyLotsNoticeProps) {
  const {t} = useTranslation('customers');
  const {formatKilograms} = useFormatters();
  if (readyLots.length === 0) {
    return null;
  }
  const dryGrams = readyLots.reduce((sum, lot) => sum + (lot.dryGrams ?? 0), 0);
  return (
    <Notice
      tone="success"
      title={t('detail.readyLots', {count: readyLots.length})}
      message={t('detail.readyWeight', {weight: formatKilograms(dryGrams)})}
      onPress={onPress}
    />
  );
}
