import {useTranslation} from 'react-i18next';
import {
  getBalanceColor,
  getBalanceStatus,
  StatRow,
  StatTile,
} from '../../components';
import {useFormatters} from '../../hooks/useFormatters';
import type {MinorUnits} from '../../types/entities';

interface BalancePreviewProps {
  balanceMinor: MinorUnits;
  /** Signed. Undefined while the form has no valid amount. */
  changeMinor: MinorUnits | undefined;
}

export function BalancePreview({
  balanceMinor,
  changeMinor,
}: BalancePreviewProps) {
  const {t} = useTranslation(['ledger', 'common']);
  const {formatAmount} = useFormatters();

  function renderTile(label: string, amountMinor: MinorUnits) {
    return (
      <StatTile
        label={label}
        value={formatAmount(Math.abs(amountMinor))}
        color={getBalanceColor(amountMinor)}
        caption={t(`common:balance.${getBalanceStatus(amountMinor)}`)}
      />
    );
  }

  return (
    <StatRow>
      {renderTile(t('preview.current'), balanceMinor)}
      {changeMinor === undefined ? (
        <StatTile label={t('preview.next')} value={null} />
      ) : (
        renderTile(t('preview.next'), balanceMinor + changeMinor)
      )}
    </StatRow>
  );
}
