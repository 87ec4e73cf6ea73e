import {memo} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {AmountText, getBalanceColor, Text, TouchTarget} from '../../components';
import {useAppearance} from '../../context/AppearanceContext';
import {useFacility} from '../../context/FacilityContext';
import {useFormatters} from '../../hooks/useFormatters';
import type {LedgerLine} from '../../services/database/queries/ledger';
import {getEntryDetail, getEntryTitle} from '../../services/entryDescription';
import {makeStyles} from '../../theme';
import {joinDetails} from '../../utils/joinDetails';

interface LedgerRowProps {
  line: LedgerLine;
  onPress(entryId: string): void;
}

/** An entry with its running balance. A reversed entry and its reversal are grey. */
export const LedgerRow = memo(({line, onPress}: LedgerRowProps) => {
  const {t} = useTranslation('ledger');
  const styles = useStyles();
  const {language} = useAppearance();
  const {currency} = useFacility();
  const {formatAmount, formatDay} = useFormatters();
  const isCancelledOut = line.isReversed || line.reversedEntryId !== null;
  return (
    <TouchTarget
      feedback="highlight"
      onPress={() => onPress(line.id)}
      style={styles.row}>
      <View style={styles.description}>
        <Text
          variant="heading"
          weight="medium"
          color={isCancelledOut ? 'secondaryText' : 'text'}>
          {getEntryTitle(line, language)}
        </Text>
        <Text variant="small" color="secondaryText" numberOfLines={3}>
          {joinDetails(
            formatDay(line.at),
            line.isReversed && t('row.reversed'),
            getEntryDetail(line, currency, language) ?? line.memberName,
          )}
        </Text>
      </View>
      <View style={styles.figures}>
        <AmountText
          isSigned
          amountMinor={line.amountMinor}
          variant="heading"
          color={
            isCancelledOut ? 'secondaryText' : getBalanceColor(line.amountMinor)
          }
          align="right"
        />
        <Text variant="small" color="secondaryText" align="right">
          {t(line.balanceMinor < 0 ? 'row.credit' : 'row.balance', {
            amount: formatAmount(Math.abs(line.balanceMinor)),
          })}
        </Text>
      </View>
    </TouchTarget>
  );
});

const useStyles = makeStyles(({spacing}) => ({
  row: {
    flexDirection: 'row',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: 10,
  },
  description: {flex: 1},
  figures: {maxWidth: '60%'},
}));
