import {useMemo, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {FlatList, View} from 'react-native';
import {
  BottomSheet,
  Icon,
  ListRow,
  NoResultsState,
  SearchField,
  SettingsRow,
  useSheet,
} from '../../components';
import {useNow} from '../../context/ClockContext';
import {useFacility} from '../../context/FacilityContext';
import {useToast} from '../../context/ToastContext';
import {formatLocalTime} from '../../domain/dateFormatting';
import {
  formatTimeZoneName,
  formatUtcOffset,
  listTimeZones,
} from '../../domain/timeZones';
import {useErrorToast} from '../../hooks/useErrorToast';
import {useWriteMutation} from '../../hooks/useWriteMutation';
import {updateFacility} from '../../services/repositories/facilityRepository';
import {makeStyles} from '../../theme';
import {joinDetails} from '../../utils/joinDetails';

interface TimeZoneListProps {
  selectedZone: string;
  onSelect(timeZone: string): void;
}

function getSearchKey(text: string): string {
  return text.toLowerCase().replace(/[\s_/]/g, '');
}

function TimeZoneList({selectedZone, onSelect}: TimeZoneListProps) {
  const {t} = useTranslation('settings');
  const styles = useStyles();
  const now = useNow();
  const [searchText, setSearchText] = useState('');
  const timeZones = useMemo(
    () => [...new Set([selectedZone, ...listTimeZones()])],
    [selectedZone],
  );
  const searchKey = getSearchKey(searchText);

  return (
    <>
      <View style={styles.search}>
        <SearchField
          label={t('timeZone.search')}
          value={searchText}
          onChangeText={setSearchText}
        />
      </View>
      <FlatList
        data={timeZones.filter(zone => getSearchKey(zone).includes(searchKey))}
        keyExtractor={zone => zone}
        keyboardShouldPersistTaps="handled"
        ListEmptyComponent={
          <NoResultsState isCompact searchText={searchText} />
        }
        renderItem={({item: zone}) => (
          <ListRow
            role="radio"
            aria-checked={zone === selectedZone}
            title={formatTimeZoneName(zone)}
            titleColor={zone === selectedZone ? 'accent' : 'text'}
            subtitle={joinDetails(
              formatLocalTime(now, zone),
              formatUtcOffset(zone, now),
            )}
            trailing={
              zone === selectedZone && <Icon name="check" color="accent" />
            }
            onPress={() => onSelect(zone)}
          />
        )}
      />
    </>
  );
}

export function TimeZoneRow() {
  const {t} = useTranslation('settings');
  const {timeZone} = useFacility();
  const now = useNow();
  const sheet = useSheet();
  const showToast = useToast();
  const save = useWriteMutation(updateFacility, {
    onSuccess: () => showToast(t('saved')),
    onError: useErrorToast(),
  });

  function selectTimeZone(selectedZone: string) {
    sheet.close();
    if (selectedZone !== timeZone) {
      save.mutate({timeZone: selectedZone});
    }
  }

  return (
    <>
      <SettingsRow
        icon="clock-outline"
        title={t('timeZone.title')}
        value={joinDetails(
          formatTimeZoneName(timeZone),
          formatUtcOffset(timeZone, now),
        )}
        onPress={sheet.open}
      />
      <BottomSheet
        {...sheet.props}
        layout="list"
        title={t('timeZone.title')}
        subtitle={t('timeZone.hint')}>
        <TimeZoneList selectedZone={timeZone} onSelect={selectTimeZone} />
      </BottomSheet>
    </>
  );
}

const useStyles = makeStyles(({spacing}) => ({
  search: {paddingHorizontal: spacing.lg, paddingVertical: spacing.xs},
}));
