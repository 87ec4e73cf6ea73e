import {useTranslation} from 'react-i18next';
import {DrawerHeader, OutboxBanner, Screen} from '../../components';
import {useFacility} from '../../context/FacilityContext';

export function MyLotsScreen() {
  const {t} = useTranslation('navigation');
  const facility = useFacility();
  return (
    <Screen
      header={
        <DrawerHeader title={t('routes.MyLots')} subtitle={facility.name} />
      }>
      <OutboxBanner />
    </Screen>
  );
}
