import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Avatar, Chip, StageChip, Text, TouchTarget} from '../../components';
import {usePermissions} from '../../context/FacilityContext';
import {useFormatters} from '../../hooks/useFormatters';
import type {LotListItem} from '../../services/database/queries/lots';
import {makeStyles} from '../../theme';
import {joinDetails} from '../../utils/joinDetails';

/** The lot's customer and stage. The chips move under the name when the line is too narrow. */
export function LotCustomerRow({lot}: {lot: LotListItem}) {
  const {t} = useTranslation(['lots', 'messages']);
  const styles = useStyles();
  const navigation = useNavigation();
  const {canRecordWork} = usePermissions();
  const {formatCustomerName} = useFormatters();
  const details = joinDetails(
    lot.bagCount !== null && t('figures.bagCount', {count: lot.bagCount}),
    lot.gradeNote,
  );

  function openCustomer() {
    navigation.navigate(
      'CustomerDetail',
      {customerId: lot.customerId},
      {pop: true},
    );
  }

  const content = (
    <>
      <Avatar name={lot.customerName} />
      <View style={styles.wrappingRow}>
        <View style={styles.texts}>
          <Text variant="rowTitle" numberOfLines={3}>
            {formatCustomerName(lot.customerName)}
          </Text>
          {details !== '' && (
            <Text variant="caption" color="secondaryText">
              {details}
            </Text>
          )}
        </View>
        <View style={styles.chips}>
          <StageChip stage={lot.stage} />
          {canRecordWork && lot.isUndelivered && (
            <Chip tone="error" label={t('messages:notDelivered')} />
          )}
        </View>
      </View>
    </>
  );

  if (!canRecordWork) {
    return <View style={styles.row}>{content}</View>;
  }
  return (
    <TouchTarget
      feedback="highlight"
      accessibilityHint={t('detail.openCustomer')}
      onPress={openCustomer}
      style={styles.row}>
      {content}
    </TouchTarget>
  );
}

const useStyles = makeStyles(({spacing}) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  wrappingRow: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.sm,
    rowGap: spacing.xs,
  },
  texts: {flexGrow: 1, flexBasis: 140},
  chips: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: spacing.xs,
    maxWidth: '100%',
  },
}));
