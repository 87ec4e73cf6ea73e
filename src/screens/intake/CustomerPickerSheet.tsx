import {memo, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {FlatList, View} from 'react-native';
import {
  Avatar,
  BottomSheet,
  EmptyState,
  ErrorState,
  IconBadge,
  ListRow,
  NoResultsState,
  SearchField,
  SkeletonState,
  Text,
  type OverlayProps,
} from '../../components';
import {formatShortPhone} from '../../domain/phone';
import {useFormatters} from '../../hooks/useFormatters';
import {useIsCompactTextWidth} from '../../hooks/useIsCompactTextWidth';
import {usePagedQuery} from '../../hooks/usePagedQuery';
import {
  listPickerCustomers,
  type CustomerPickerItem,
} from '../../services/database/queries/customers';
import {makeStyles} from '../../theme';

interface PickProps {
  onPick(customerId: string): void;
}

const CustomerRow = memo(
  ({customer, onPick}: PickProps & {customer: CustomerPickerItem}) => {
    const {t} = useTranslation('intake');
    const {formatDay} = useFormatters();
    const hasAvatar = !useIsCompactTextWidth();
    return (
      <ListRow
        title={customer.name}
        subtitle={
          customer.phone
            ? formatShortPhone(customer.phone)
            : t('picker.noPhone')
        }
        leading={hasAvatar && <Avatar name={customer.name} />}
        trailing={
          customer.lastLotAt !== null && (
            <View>
              <Text variant="small" color="secondaryText" align="right">
                {t('picker.lastLot')}
              </Text>
              <Text variant="caption" align="right">
                {formatDay(customer.lastLotAt)}
              </Text>
            </View>
          )
        }
        onPress={() => onPick(customer.id)}
      />
    );
  },
);

interface CustomerPickerProps extends PickProps {
  onCreate(searchText: string): void;
}

function CustomerPicker({onPick, onCreate}: CustomerPickerProps) {
  const {t} = useTranslation('intake');
  const styles = useStyles();
  const [searchText, setSearchText] = useState('');
  const {items, error, refetch, loadNextPage} = usePagedQuery(
    ['pickerCustomers', searchText],
    (reader, pageRequest) =>
      listPickerCustomers(reader, searchText, pageRequest),
  );

  function renderEmptyState() {
    if (error) {
      return <ErrorState error={error} onRetry={refetch} />;
    }
    if (!items) {
      return <SkeletonState />;
    }
    return searchText.trim() ? (
      <NoResultsState searchText={searchText} isCompact />
    ) : (
      <EmptyState illustration="people" title={t('picker.empty')} isCompact />
    );
  }

  return (
    <>
      <View style={styles.search}>
        <SearchField
          label={t('picker.search')}
          value={searchText}
          onChangeText={setSearchText}
        />
      </View>
      <FlatList
        data={items}
        keyExtractor={customer => customer.id}
        renderItem={({item}) => <CustomerRow customer={item} onPick={onPick} />}
        ListHeaderComponent={
          <ListRow
            title={t('picker.newCustomer')}
            titleColor="accent"
            leading={<IconBadge name="account-plus" />}
            onPress={() => onCreate(searchText)}
          />
        }
        ListEmptyComponent={renderEmptyState()}
        onEndReached={loadNextPage}
        keyboardShouldPersistTaps="handled"
        windowSize={5}
      />
    </>
  );
}

/** Lists recent customers first. The caller closes the sheet in `onPick` and `onCreate`. */
export function CustomerPickerSheet({
  onPick,
  onCreate,
  ...overlayProps
}: CustomerPickerProps & OverlayProps) {
  const {t} = useTranslation('intake');
  return (
    <BottomSheet {...overlayProps} title={t('picker.title')} layout="list">
      <CustomerPicker onPick={onPick} onCreate={onCreate} />
    </BottomSheet>
  );
}

const useStyles = makeStyles(({spacing}) => ({
  search: {paddingHorizontal: spacing.lg, paddingBottom: spacing.xs},
}));
