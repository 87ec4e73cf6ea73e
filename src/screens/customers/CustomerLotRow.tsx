import {useNavigation} from '@react-navigation/native';
import {memo} from 'react';
import {TouchTarget} from '../../components';
import {CustomerLotSummary} from '../../components/customers/CustomerLotSummary';
import {makeStyles} from '../../theme';
import type {Lot} from '../../types/entities';

export const CustomerLotRow = memo(({lot}: {lot: Lot}) => {
  const styles = useStyles();
  const navigation = useNavigation();
  return (
    <TouchTarget
      feedback="highlight"
      onPress={() => navigation.navigate('LotDetail', {lotId: lot.id})}
      style={styles.row}>
      <CustomerLotSummary lot={lot} />
    </TouchTarget>
  );
});

const useStyles = makeStyles(({spacing}) => ({
  row: {paddingHorizontal: spacing.lg, paddingVertical: spacing.md},
}));
