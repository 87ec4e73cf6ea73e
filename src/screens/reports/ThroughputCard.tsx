import {useTranslation} from 'react-i18next';
import {useWindowDimensions} from 'react-native';
import {Card, StatRow, StatTile} from '../../components';
import {
  formatCount,
  formatRatio,
  formatWeight,
  formatYieldPercent,
} from '../../domain/numberFormatting';
import type {LotReport} from '../../services/database/queries/lotReport';
import {makeStyles} from '../../theme';
import {mapOptional} from '../../utils/objects';

const MIN_THREE_COLUMN_WIDTH = 360;
const WIDE_LAYOUT = [
  ['received', 'pickedUp'],
  ['rawKg', 'dryKg', 'averageRatio'],
  ['inStore', 'yieldPercent'],
] as const;
const NARROW_LAYOUT = [
  ['received', 'pickedUp'],
  ['rawKg', 'dryKg'],
  ['averageRatio', 'yieldPercent'],
  ['inStore'],
] as const;

export function ThroughputCard({report}: {report: LotReport}) {
  const {t} = useTranslation(['reports', 'common']);
  const styles = useStyles();
  const {width, fontScale} = useWindowDimensions();
  const layout =
    width / fontScale >= MIN_THREE_COLUMN_WIDTH ? WIDE_LAYOUT : NARROW_LAYOUT;
  const tiles = {
    received: {value: formatCount(report.receivedLotCount)},
    pickedUp: {value: formatCount(report.pickedUpLotCount)},
    rawKg: {value: formatWeight(report.rawGrams)},
    dryKg: {value: formatWeight(report.dryGrams)},
    averageRatio: {
      value: mapOptional(report.averageRatioHundredths, formatRatio),
      color: 'accent',
    },
    yieldPercent: {
      value: mapOptional(report.yieldPercent, formatYieldPercent),
      color: 'accent',
    },
    inStore: {
      value: formatWeight(report.inStoreDryGrams),
      unit: t('common:units.kg'),
    },
  } as const;

  return (
    <Card style={styles.card}>
      {layout.map(tileNames => (
        <StatRow key={tileNames[0]}>
          {tileNames.map(name => (
            <StatTile
              key={name}
              label={t(`throughput.${name}`)}
              {...tiles[name]}
            />
          ))}
        </StatRow>
      ))}
    </Card>
  );
}

const useStyles = makeStyles(({spacing}) => ({
  card: {
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.md,
  },
}));
