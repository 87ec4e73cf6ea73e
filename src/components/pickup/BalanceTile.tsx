import {useTranslation} from 'react-i18next';
import {useFormatters} from '../../hooks/useFormatters';
import type {MinorUnits} from '../../types/entities';
import {getBalanceColor, getBalanceStatus} from '../display/AmountText';
import {StatTile} from '../display/StatTile';

export function BalanceTile({balanceMinor}: {balanceMinor: MinorUnits}) {
  const {t} = useTranslation();
  const {formatAmount} = useFormatters();
  return (
    <StatTile
      label={t(`balance.${getBalanceStatus(balanceMinor)}`)}
      value={formatAmount(Math.abs(balanceMinor))}
      color={getBalanceColor(balanceMinor)}
    />
  );
}
