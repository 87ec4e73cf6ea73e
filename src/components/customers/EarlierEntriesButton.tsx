import {useTranslation} from 'react-i18next';
import {useFacility} from '../../context/FacilityContext';
import {getLocalDate} from '../../domain/dates';
import type {DateRangeState} from '../../hooks/useDateRange';
import {useLocalQuery} from '../../hooks/useLocalQuery';
import {findFirstEntryTime} from '../../services/database/queries/ledger';
import {mapOptional} from '../../utils/objects';
import {Button, PillRow} from '../controls/Button';

interface EarlierEntriesButtonProps {
  customerId: string;
  dateRange: DateRangeState;
}

/** Extends a statement back to the customer's first entry, if `dateRange` starts after it. */
export function EarlierEntriesButton({
  customerId,
  dateRange: {range, selectRange},
}: EarlierEntriesButtonProps) {
  const {t} = useTranslation('ledger');
  const {timeZone} = useFacility();
  const firstEntryAt = useLocalQuery(['firstEntryTime', customerId], reader =>
    findFirstEntryTime(reader, customerId),
  ).data;
  const startDate = mapOptional(firstEntryAt, at => getLocalDate(at, timeZone));
  if (!startDate || startDate >= range.startDate) {
    return null;
  }
  return (
    <PillRow>
      <Button
        variant="outline"
        icon="history"
        label={t('includeEarlierEntries')}
        onPress={() => selectRange({...range, startDate})}
      />
    </PillRow>
  );
}
