import {memo} from 'react';
import {useTranslation} from 'react-i18next';
import {FlatList} from 'react-native';
import {
  CardSegment,
  CheckboxRow,
  Text,
  useScreenListProps,
} from '../../components';
import {useFormatters} from '../../hooks/useFormatters';
import type {useSelection} from '../../hooks/useSelection';
import type {BatchLot} from '../../services/database/queries/batchLots';
import {joinDetails} from '../../utils/joinDetails';

interface BatchLotRowProps {
  lot: BatchLot;
  isChecked: boolean;
  isLast: boolean;
  onToggle(lotId: string): void;
}

const BatchLotRow = memo(
  ({lot, isChecked, isLast, onToggle}: BatchLotRowProps) => {
    const {
      formatChamber,
      formatCustomerName,
      formatKilograms,
      formatRelativeTime,
    } = useFormatters();
    return (
      <CardSegment isFirst={false} isLast={isLast}>
        <CheckboxRow
          title={formatCustomerName(lot.customerName)}
          subtitle={joinDetails(
            lot.code,
            lot.chamber
              ? formatChamber(lot.chamber)
              : formatRelativeTime(lot.updatedAt),
          )}
          trailing={
            <Text variant="rowTitle" weight="bold">
              {formatKilograms(lot.dryGrams ?? lot.rawGrams)}
            </Text>
          }
          isChecked={isChecked}
          onPress={() => onToggle(lot.id)}
        />
      </CardSegment>
    );
  },
);

interface BatchLotListProps extends ReturnType<typeof useSelection> {
  lots: BatchLot[];
}

export function BatchLotList({
  lots,
  selectedIds,
  toggleId,
  selectIds,
}: BatchLotListProps) {
  const {t} = useTranslation('batch');
  const listProps = useScreenListProps({hasCardGap: false});
  const isAllSelected = lots.every(lot => selectedIds.has(lot.id));
  return (
    <FlatList
      {...listProps}
      data={lots}
      extraData={selectedIds}
      keyExtractor={lot => lot.id}
      ListHeaderComponent={
        <CardSegment isFirst isLast={false}>
          <CheckboxRow
            title={t('selectAll')}
            titleColor="accent"
            isChecked={isAllSelected}
            onPress={() =>
              selectIds(isAllSelected ? [] : lots.map(lot => lot.id))
            }
          />
        </CardSegment>
      }
      renderItem={({item, index}) => (
        <BatchLotRow
          lot={item}
          isChecked={selectedIds.has(item.id)}
          isLast={index === lots.length - 1}
          onToggle={toggleId}
        />
      )}
    />
  );
}
