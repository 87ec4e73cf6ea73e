import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {
  BalanceText,
  Button,
  Card,
  PillRow,
  Stat,
  SummaryRow,
  Text,
  useSheet,
} from '../../components';
import {StatementSheet} from '../../components/printing/StatementSheet';
import {useFormatters} from '../../hooks/useFormatters';
import type {CustomerDetail} from '../../services/database/queries/customerDetail';
import {makeStyles} from '../../theme';
import {ReminderSheet} from './ReminderSheet';

/** The header truncates a longer name, so the card repeats it in full. */
const MAX_HEADER_NAME_LENGTH = 20;

export function CustomerSummaryCard({detail}: {detail: CustomerDetail}) {
  const {customer, balanceMinor, heldMinor} = detail;
  const {id: customerId, name, phone, notes, rateMinor} = customer;
  const {t} = useTranslation('customers');
  const styles = useStyles();
  const navigation = useNavigation();
  const {formatAmount} = useFormatters();
  const statementSheet = useSheet();
  const reminderSheet = useSheet();
  // A reminder must not ask again for a payment that is only awaiting approval.
  const dueMinor = balanceMinor - heldMinor;

  return (
    <Card>
      {name.length > MAX_HEADER_NAME_LENGTH && (
        <Text variant="rowTitle">{name}</Text>
      )}
      <View style={styles.balanceRow}>
        <BalanceText layout="hero" balanceMinor={balanceMinor} />
        {!customer.anonymised && (
          <Button
            variant="text"
            icon="plus"
            label={t('detail.newLot')}
            onPress={() => navigation.navigate('NewLot', {customerId})}
          />
        )}
      </View>
      <PillRow>
        <Button
          variant="outline"
          icon="printer-outline"
          label={t('detail.printStatement')}
          onPress={statementSheet.open}
        />
        {phone !== null && dueMinor > 0 && (
          <Button
            variant="outline"
            icon="bell-outline"
            label={t('reminder.action')}
            onPress={reminderSheet.open}
          />
        )}
      </PillRow>
      {(rateMinor !== null || notes !== null) && (
        <View style={styles.details}>
          {rateMinor !== null && (
            <SummaryRow
              label={t('form.rate')}
              value={t('detail.rate', {rate: formatAmount(rateMinor)})}
            />
          )}
          {notes !== null && (
            <Stat label={t('form.notes')} value={notes} variant="body" />
          )}
        </View>
      )}
      <StatementSheet {...statementSheet.props} customer={customer} />
      {phone !== null && (
        <ReminderSheet
          {...reminderSheet.props}
          customer={{...customer, phone}}
          dueMinor={dueMinor}
        />
      )}
    </Card>
  );
}

const useStyles = makeStyles(({colors, spacing}) => ({
  balanceRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'flex-end',
    justifyContent: 'space-between',
    columnGap: spacing.md,
  },
  details: {
    gap: spacing.sm,
    paddingTop: spacing.md,
    borderTopWidth: 1,
    borderTopColor: colors.border,
  },
}));
