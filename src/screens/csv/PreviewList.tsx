import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {FlatList} from 'react-native';
import {
  Card,
  CardSegment,
  Notice,
  PillFilters,
  SummaryRow,
  Text,
  useScreenListProps,
} from '../../components';
import {formatCount} from '../../domain/numberFormatting';
import {useFormatters} from '../../hooks/useFormatters';
import type {CustomerRow} from '../../services/csv/customerRows';
import type {ImportPreview} from '../../services/csv/importPreview';
import {makeStyles, SIZES} from '../../theme';
import {PreviewRow} from './PreviewRow';

// The first group that has rows opens selected, so errors are seen before the import.
const ROW_GROUPS = ['invalidRows', 'newRows', 'existingRows'] as const;
const EXPECTED_COLUMNS = ['phone', 'balance'] as const;

function ColumnNotices({preview}: {preview: ImportPreview}) {
  const {t} = useTranslation('csv');
  const {missingColumns, ignoredHeadings} = preview;
  return (
    <>
      {EXPECTED_COLUMNS.filter(column => missingColumns.includes(column)).map(
        column => (
          <Notice
            key={column}
            tone="warning"
            message={t(`import.missingColumns.${column}`)}
          />
        ),
      )}
      {ignoredHeadings.length > 0 && (
        <Notice
          tone="neutral"
          message={t('import.ignoredColumns', {
            headings: ignoredHeadings.join(', '),
          })}
        />
      )}
    </>
  );
}

export function PreviewList({preview}: {preview: ImportPreview}) {
  const {t} = useTranslation('csv');
  const styles = useStyles();
  const {formatAmount} = useFormatters();
  const listProps = useScreenListProps({hasCardGap: false});
  const groups = ROW_GROUPS.filter(name => preview[name].length > 0);
  const [group, setGroup] = useState(groups[0] ?? 'newRows');
  const rows: CustomerRow[] = preview[group];

  return (
    <FlatList
      {...listProps}
      data={rows}
      keyExtractor={row => String(row.rowNumber)}
      renderItem={({item, index}) => (
        <CardSegment isFirst={index === 0} isLast={index === rows.length - 1}>
          <PreviewRow row={item} />
        </CardSegment>
      )}
      ListHeaderComponent={
        <Card style={styles.summary}>
          <SummaryRow
            label={t('import.newCustomers')}
            labelColor="text"
            value={formatCount(preview.newRows.length)}
          />
          <SummaryRow
            label={t('import.total')}
            labelColor="text"
            value={formatAmount(preview.totalMinor)}
          />
          <ColumnNotices preview={preview} />
          <PillFilters
            label={t('import.rowGroups')}
            choices={groups.map(value => ({
              value,
              label: t(`import.groups.${value}`),
              count: preview[value].length,
            }))}
            value={group}
            onChange={setGroup}
          />
          {group !== 'newRows' && (
            <Text variant="caption" color="secondaryText">
              {t(`import.groupHints.${group}`)}
            </Text>
          )}
        </Card>
      }
    />
  );
}

const useStyles = makeStyles({summary: {marginBottom: SIZES.cardGap}});
