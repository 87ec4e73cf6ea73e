import {useTranslation} from 'react-i18next';
import {RowGroup} from '../../components';
import {useFacility} from '../../context/FacilityContext';
import {nameField, placeField} from '../../domain/fieldSchemas';
import {TextSettingRow} from './TextSettingRow';
import {TimeZoneRow} from './TimeZoneRow';

const nameSchema = nameField.transform(name => ({name}));
const placeSchema = placeField.transform(place => ({place}));

export function FacilityGroup() {
  const {t} = useTranslation('settings');
  const facility = useFacility();
  return (
    <RowGroup title={t('groups.facility')}>
      <TextSettingRow
        icon="storefront-outline"
        title={t('name.title')}
        label={t('name.label')}
        hint={t('printedHint')}
        initialText={facility.name}
        schema={nameSchema}
        inputProps={{autoCapitalize: 'words'}}
      />
      <TextSettingRow
        icon="map-marker-outline"
        title={t('place.title')}
        label={t('place.label')}
        hint={t('printedHint')}
        initialText={facility.place}
        schema={placeSchema}
        inputProps={{autoCapitalize: 'words'}}
      />
      <TimeZoneRow />
    </RowGroup>
  );
}
