import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {useFacility} from '../../context/FacilityContext';
import {getLocalDate, getRelativeDay} from '../../domain/dates';
import {useFormatters} from '../../hooks/useFormatters';
import {useToday} from '../../hooks/useToday';
import {makeStyles} from '../../theme';
import type {Lot} from '../../types/entities';
import {StageChip} from '../display/Chip';
import {Text} from '../display/Text';
import {LotFigures} from '../lots/LotFigures';

/** A lot in a list of one customer's lots, where the code is the title. */
export function CustomerLotSummary({lot}: {lot: Lot}) {
  const {t} = useTranslation('customers');
  const styles = useStyles();
  const {formatDay} = useFormatters();
  const {timeZone} = useFacility();
  const today = useToday();
  const intakeDate = getLocalDate(lot.createdAt, timeZone);
  const dayKey = getRelativeDay(intakeDate, today) ?? 'date';
  return (
    <View style={styles.summary}>
      <View>
        <View style={styles.titleRow}>
          <Text variant="rowTitle">{lot.code}</Text>
          <StageChip stage={lot.stage} />
        </View>
        <Text variant="caption" color="secondaryText">
          {t(`detail.intake.${dayKey}`, {date: formatDay(intakeDate)})}
        </Text>
      </View>
      <LotFigures lot={lot} />
    </View>
  );
}

const useStyles = makeStyles(({spacing}) => ({
  summary: {gap: spacing.sm},
  titleRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
}));
