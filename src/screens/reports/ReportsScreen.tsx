import {useTranslation} from 'react-i18next';
import {
  DateRangePicker,
  DrawerHeader,
  Notice,
  OutboxBanner,
  QueryContent,
  Screen,
  useSheet,
} from '../../components';
import {useFacility} from '../../context/FacilityContext';
import {useDateRange} from '../../hooks/useDateRange';
import {useFormatters} from '../../hooks/useFormatters';
import {useLocalQuery} from '../../hooks/useLocalQuery';
import {getReport} from '../../services/database/queries/report';
import {ExportSheet} from '../csv/ExportSheet';
import {useCsvExport} from '../csv/useCsvExport';
import {ReportCards} from './ReportCards';

export function ReportsScreen() {
  const {t} = useTranslation(['reports', 'csv']);
  const {timeZone} = useFacility();
  const {formatDateRange} = useFormatters();
  const dateRange = useDateRange('last7Days');
  const {range} = dateRange;
  const exportSheet = useSheet();
  const csvExport = useCsvExport(range);
  const reportQuery = useLocalQuery(
    ['report', range, timeZone],
    reader => getReport(reader, range, timeZone),
    {keepsPreviousData: true},
  );

  return (
    <Screen
      header={
        <DrawerHeader
          title={t('title')}
          subtitle={formatDateRange(reportQuery.data?.range ?? range)}
          actions={[
            {
              icon: 'share-variant-outline',
              label: t('csv:export.title'),
              isDisabled: csvExport.isPending,
              onPress: exportSheet.open,
            },
          ]}>
          <DateRangePicker {...dateRange} />
        </DrawerHeader>
      }>
      <OutboxBanner />
      {csvExport.isPending && (
        <Notice
          isBanner
          tone="accent"
          icon="file-export-outline"
          message={t('csv:export.preparing')}
        />
      )}
      <QueryContent query={reportQuery}>
        {report => <ReportCards report={report} />}
      </QueryContent>
      <ExportSheet
        {...exportSheet.props}
        range={range}
        onExport={csvExport.mutate}
      />
    </Screen>
  );
}
