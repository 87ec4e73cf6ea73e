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
      <View style={styles.line}>
        <Text
          variant="heading"
          weight="medium"
          color={isCancelledOut ? 'secondaryText' : 'text'}
          style={styles.title}>
          {getEntryTitle(line, language)}
        </Text>
        <AmountText
          isSigned
          amountMinor={line.amountMinor}
          variant="heading"
          color={
            isCancelledOut ? 'secondaryText' : getBalanceColor(line.amountMinor)
          }
        />
      </View>
      <View style={styles.line}>
        <Text
          variant="small"
          color="secondaryText"
          numberOfLines={3}
          style={styles.details}>
          {joinDetails(
            formatDay(line.at),
            line.isReversed && t('row.reversed'),
            getEntryDetail(line, currency, language) ?? line.memberName,
            line.note,
          )}
        </Text>
        <Text variant="small" color="secondaryText">
          {t(line.balanceMinor < 0 ? 'row.credit' : 'row.balance', {
            amount: formatAmount(Math.abs(line.balanceMinor)),
          })}
        </Text>
      </View>
    </TouchTarget>
  );
});

const useStyles = makeStyles(({spacing}) => ({
  row: {paddingHorizontal: spacing.lg, paddingVertical: 10},
  // A figure that does not fit moves under its text, so that a lot code is not split.
  line: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    columnGap: spacing.md,
  },
  title: {flexGrow: 1, flexShrink: 1},
  details: {flexGrow: 1, flexBasis: '50%'},
}));
