import type {PropsWithChildren} from 'react';
import {useTranslation} from 'react-i18next';
import {Card, getBalanceColor, getBalanceStatus, Stat} from '../../components';
import {useFormatters} from '../../hooks/useFormatters';
import {makeStyles} from '../../theme';
import type {MinorUnits} from '../../types/entities';

/** The current balance in the second person, with `children` beside it. */
export function MyBalanceCard({
  balanceMinor,
  children,
}: PropsWithChildren<{balanceMinor: MinorUnits}>) {
  const {t} = useTranslation('portal');
  const styles = useStyles();
  const {formatAmount} = useFormatters();
  return (
    <Card style={styles.card}>
      <Stat
        label={t(`balance.${getBalanceStatus(balanceMinor)}`)}
        value={formatAmount(Math.abs(balanceMinor))}
        color={getBalanceColor(balanceMinor)}
        variant="headline"
      />
      {children}
    </Card>
  );
}

const useStyles = makeStyles({
  card: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    rowGap: 0,
  },
});
