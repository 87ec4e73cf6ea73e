import {useTranslation} from 'react-i18next';
import {DrawerHeader, OutboxBanner, Screen} from '../../components';
import {useFacility} from '../../context/FacilityContext';

export function LotsScreen() {
  const {t} = useTranslation('navigation');
  const facility = useFacility();
  return (
    <Screen
      header={
        <DrawerHeader title={t('routes.Lots')} subtitle={facility.name} />
      }>
      <OutboxBanner />
    </Screen>
  );
}
