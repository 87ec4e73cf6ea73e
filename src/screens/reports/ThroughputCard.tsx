import {useTranslation} from 'react-i18next';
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

export function ThroughputCard({report}: {report: LotReport}) {
  const {t} = useTranslation(['reports', 'common']);
  const styles = useStyles();
  return (
    <Card style={styles.card}>
      <StatRow>
        <StatTile
          label={t('throughput.received')}
          value={formatCount(report.receivedLotCount)}
        />
        <StatTile
          label={t('throughput.pickedUp')}
          value={formatCount(report.pickedUpLotCount)}
        />
      </StatRow>
      <StatRow>
        <StatTile
          label={t('throughput.rawKg')}
          value={formatWeight(report.rawGrams)}
        />
        <StatTile
          label={t('throughput.dryKg')}
          value={formatWeight(report.dryGrams)}
        />
        <StatTile
          label={t('throughput.averageRatio')}
          value={mapOptional(report.averageRatioHundredths, formatRatio)}
          color="accent"
        />
      </StatRow>
      <StatRow>
        <StatTile
          label={t('throughput.inStore')}
          value={formatWeight(report.inStoreDryGrams)}
          unit={t('common:units.kg')}
        />
        <StatTile
          label={t('throughput.yieldPercent')}
          value={mapOptional(report.yieldPercent, formatYieldPercent)}
          color="accent"
        />
      </StatRow>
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
