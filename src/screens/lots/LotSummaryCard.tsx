import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Card, SummaryRow, Text} from '../../components';
import {LotFigures} from '../../components/lots/LotFigures';
import {useFacility} from '../../context/FacilityContext';
import {calculateCharge, deriveLotState} from '../../domain/lotRules';
import {formatYieldPercent} from '../../domain/numberFormatting';
import {getEffectiveRate} from '../../domain/rates';
import {calculateYieldPercent} from '../../domain/weights';
import {useFormatters} from '../../hooks/useFormatters';
import type {LotDetail} from '../../services/database/queries/lotDetail';
import {makeStyles} from '../../theme';
import type {Lot} from '../../types/entities';
import {joinDetails} from '../../utils/joinDetails';
import {LotCustomerRow} from './LotCustomerRow';
import {useUsualRatioText} from './useUsualRatioText';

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
  const yieldPercent = calculateYieldPercent(lot.rawGrams, lot.dryGrams);
  const usualRatioText = useUsualRatioText(lot);
  const text = joinDetails(
    yieldPercent !== null &&
      t('figures.yieldValue', {percent: formatYieldPercent(yieldPercent)}),
    usualRatioText,
  );
  return text ? <Text color="secondaryText">{text}</Text> : null;
}

export function LotSummaryCard({detail}: {detail: LotDetail}) {
  const {lot} = detail;
  const styles = useStyles();
  return (
    <Card isFlush>
      <LotCustomerRow lot={lot} />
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
  body: {gap: spacing.md, paddingHorizontal: spacing.lg, paddingBottom: 14},
  summary: {gap: spacing.xs},
}));
