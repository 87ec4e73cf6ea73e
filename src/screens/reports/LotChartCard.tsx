import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Card, EmptyState, Text} from '../../components';
import type {DateStyle} from '../../domain/dateFormatting';
import {getCountOptions} from '../../domain/numberFormatting';
import {useFormatters} from '../../hooks/useFormatters';
import type {LotReport} from '../../services/database/queries/lotReport';
import {BarChart} from './BarChart';
import {
  createChartBuckets,
  DAYS_PER_WEEK,
  selectChartInterval,
  type ChartInterval,
} from './chartData';

function selectAxisDateStyle(
  interval: ChartInterval,
  dayCount: number,
): DateStyle {
  if (interval === 'month') {
    return 'month';
  }
  return dayCount <= DAYS_PER_WEEK ? 'weekday' : 'dayMonth';
}

export function LotChartCard({report}: {report: LotReport}) {
  const {t} = useTranslation('reports');
  const {formatLocalDate, formatDateRange} = useFormatters();
  const dayCount = report.lotsPerDay.length;
  const interval = selectChartInterval(dayCount);
  const dateStyle = selectAxisDateStyle(interval, dayCount);
  const bars = createChartBuckets(report.lotsPerDay, interval).map(
    ({range, lotCount}) => ({
      value: lotCount,
      axisLabel: formatLocalDate(range.startDate, dateStyle),
      description: `${formatDateRange(range)}: ${t('lotCount', getCountOptions(lotCount))}`,
    }),
  );
  const [selectedIndex, setSelectedIndex] = useState(bars.length - 1);

  if (report.receivedLotCount === 0) {
    return (
      <Card isFlush>
        <EmptyState
          isCompact
          illustration="chart"
          title={t('chart.emptyTitle')}
          message={t('chart.emptyMessage')}
        />
      </Card>
    );
  }
  return (
    <Card title={t(`chart.titles.${interval}`)}>
      <BarChart
        bars={bars}
        selectedIndex={selectedIndex}
        onSelect={setSelectedIndex}
      />
      {dayCount > DAYS_PER_WEEK && (
        <Text aria-hidden variant="label" color="accent" align="center">
          {bars[selectedIndex]?.description}
        </Text>
      )}
    </Card>
  );
}
