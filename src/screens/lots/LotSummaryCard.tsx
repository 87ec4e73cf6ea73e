import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {
  Avatar,
  Card,
  Chip,
  ListRow,
  StageChip,
  SummaryRow,
  Text,
} from '../../components';
import {LotFigures} from '../../components/lots/LotFigures';
import {useFacility, usePermissions} from '../../context/FacilityContext';
import {calculateCharge, deriveLotState} from '../../domain/lotRules';
import {formatRatio, formatYieldPercent} from '../../domain/numberFormatting';
import {getEffectiveRate} from '../../domain/rates';
import {calculateYieldPercent} from '../../domain/weights';
import {useCustomerDetail} from '../../hooks/useCustomerDetail';
import {useFormatters} from '../../hooks/useFormatters';
import type {LotDetail} from '../../services/database/queries/lotDetail';
import {makeStyles} from '../../theme';
import type {Lot} from '../../types/entities';
import {joinDetails} from '../../utils/joinDetails';

function ChargeRow({detail: {lot, customer, events}}: {detail: LotDetail}) {
  const {t} = useTranslation('lots');
  const facility = useFacility();
  const {formatAmount, formatKilograms} = useFormatters();
  const state = deriveLotState(lot.rawGrams, events);
  const isCharged = state.rateMinor !== null;

  if (!isCharged && lot.stage === 'cancelled') {
    return <SummaryRow label={t('detail.noCharge')} value={formatAmount(0)} />;
  }
  if (state.isChargeWaived) {
    return (
      <SummaryRow label={t('detail.chargeWaived')} value={formatAmount(0)} />
    );
  }
  const rateMinor = state.rateMinor ?? getEffectiveRate(facility, customer);
  return (
    <SummaryRow
      label={t(isCharged ? 'detail.charge' : 'detail.expectedCharge', {
        weight: formatKilograms(lot.rawGrams),
        rate: formatAmount(rateMinor),
      })}
      value={formatAmount(calculateCharge(lot.rawGrams, rateMinor))}
    />
  );
}

function YieldText({lot}: {lot: Lot}) {
  const {t} = useTranslation('lots');
  const customerDetail = useCustomerDetail(lot.customerId).data;
  const yieldPercent = calculateYieldPercent(lot.rawGrams, lot.dryGrams);
  // For a customer's only lot, the usual ratio would repeat the lot's own.
  const usualRatio =
    customerDetail && customerDetail.lotCount > 1
      ? customerDetail.usualRatioHundredths
      : null;
  const text = joinDetails(
    yieldPercent !== null &&
      t('figures.yieldValue', {percent: formatYieldPercent(yieldPercent)}),
    usualRatio !== null &&
      t('figures.usualRatio', {ratio: formatRatio(usualRatio)}),
  );
  return text ? <Text color="secondaryText">{text}</Text> : null;
}

export function LotSummaryCard({detail}: {detail: LotDetail}) {
  const {lot} = detail;
  const {t} = useTranslation(['lots', 'messages']);
  const styles = useStyles();
  const navigation = useNavigation();
  const {canRecordWork} = usePermissions();
  const {formatCustomerName} = useFormatters();

  function openCustomer() {
    navigation.navigate(
      'CustomerDetail',
      {customerId: lot.customerId},
      {pop: true},
    );
  }

  return (
    <Card isFlush>
      <ListRow
        title={formatCustomerName(lot.customerName)}
        subtitle={joinDetails(
          lot.bagCount !== null && t('figures.bagCount', {count: lot.bagCount}),
          lot.gradeNote,
        )}
        leading={<Avatar name={lot.customerName} />}
        trailing={
          <View style={styles.chips}>
            <StageChip stage={lot.stage} />
            {canRecordWork && lot.isUndelivered && (
              <Chip tone="error" label={t('messages:notDelivered')} />
            )}
          </View>
        }
        accessibilityHint={t('detail.openCustomer')}
        onPress={canRecordWork ? openCustomer : undefined}
      />
      <View style={styles.body}>
        <LotFigures lot={lot} hasTiles />
        <View style={styles.summary}>
          <YieldText lot={lot} />
          <ChargeRow detail={detail} />
        </View>
      </View>
    </Card>
  );
}

const useStyles = makeStyles(({spacing}) => ({
  chips: {alignItems: 'flex-end', gap: spacing.xs, maxWidth: '45%'},
  body: {gap: spacing.md, paddingHorizontal: spacing.lg, paddingBottom: 14},
  summary: {gap: spacing.xs},
}));
