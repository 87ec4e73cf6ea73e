import type {PropsWithChildren} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {AmountText, Card, Chip, Text} from '../../components';
import type {HeldPaymentListItem} from '../../services/database/queries/heldPayments';
import {makeStyles} from '../../theme';
import {HeldPaymentDetails} from './HeldPaymentDetails';

interface HeldPaymentCardProps extends PropsWithChildren {
  payment: HeldPaymentListItem;
  explanation: string;
}

export function HeldPaymentCard({
  payment,
  explanation,
  children,
}: HeldPaymentCardProps) {
  const {t} = useTranslation('ledger');
  const styles = useStyles();
  return (
    <Card>
      <View>
        <View style={styles.titleRow}>
          <AmountText amountMinor={-payment.amountMinor} variant="title" />
          {payment.status === 'pending' ? (
            <Chip
              tone="warning"
              icon="clock-outline"
              label={t('held.pending')}
            />
          ) : (
            <Chip tone="error" icon="cancel" label={t('held.dismissed')} />
          )}
        </View>
        <Text variant="caption" color="secondaryText">
          <HeldPaymentDetails payment={payment} />
        </Text>
      </View>
      <Text>{explanation}</Text>
      {children}
    </Card>
  );
}

const useStyles = makeStyles(({spacing}) => ({
  titleRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.md,
  },
}));
