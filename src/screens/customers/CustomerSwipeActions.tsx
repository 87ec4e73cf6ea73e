import {useNavigation} from '@react-navigation/native';
import {memo} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {SwipeActions, type SwipeAction} from '../../components';
import {usePermissions} from '../../context/FacilityContext';
import {makeStyles} from '../../theme';
import type {Customer} from '../../types/entities';

interface CustomerSwipeActionsProps {
  customer: Customer;
  onClose(): void;
}

export const CustomerSwipeActions = memo(
  ({customer, onClose}: CustomerSwipeActionsProps) => {
    const {t} = useTranslation('customers');
    const styles = useStyles();
    const navigation = useNavigation();
    const {canRecordPayments} = usePermissions();

    function openForm(routeName: 'NewLot' | 'Payment') {
      onClose();
      navigation.navigate(routeName, {customerId: customer.id});
    }

    const actions: SwipeAction[] = [];
    if (!customer.anonymised) {
      actions.push({
        label: t('detail.newLot'),
        icon: 'plus',
        tone: 'accent',
        onPress: () => openForm('NewLot'),
      });
    }
    if (canRecordPayments) {
      actions.push({
        label: t('list.payment'),
        icon: 'cash-plus',
        tone: 'success',
        onPress: () => openForm('Payment'),
      });
    }
    return (
      <View style={styles.layer}>
        <SwipeActions isRounded actions={actions} />
      </View>
    );
  },
);

const useStyles = makeStyles(({spacing}) => ({
  layer: {flex: 1, paddingVertical: spacing.xs, paddingRight: 1},
}));
