import {useTranslation} from 'react-i18next';
import {
  DrawerHeader,
  OutboxBanner,
  RowGroup,
  Screen,
  ScreenScrollView,
  SettingsRow,
  STAGE_STYLES,
} from '../../components';
import {useFacility} from '../../context/FacilityContext';
import {isNotifyingStage, STAGE_ORDER} from '../../domain/stages';
import type {ScreenProps} from '../../types/navigation';
import {CameraAccessRow} from '../account/CameraAccessRow';
import {ChannelGroup} from './ChannelGroup';
import {FacilityGroup} from './FacilityGroup';
import {MoneyGroup} from './MoneyGroup';

export function FacilitySettingsScreen({
  navigation,
}: ScreenProps<'FacilitySettings'>) {
  const {t} = useTranslation(['settings', 'common']);
  const facility = useFacility();
  return (
    <Screen
      header={<DrawerHeader title={t('title')} subtitle={facility.name} />}>
      <OutboxBanner />
      <ScreenScrollView>
        <FacilityGroup />
        <MoneyGroup />
        <ChannelGroup />
        <RowGroup title={t('groups.templates')}>
          {STAGE_ORDER.filter(isNotifyingStage).map(stage => (
            <SettingsRow
              key={stage}
              icon={STAGE_STYLES[stage].icon}
              title={t(`common:stages.${stage}`)}
              value={facility.templates[stage] ?? t('template.default')}
              onPress={() => navigation.navigate('TemplateEditor', {stage})}
            />
          ))}
        </RowGroup>
        <RowGroup title={t('groups.device')}>
          <CameraAccessRow />
        </RowGroup>
      </ScreenScrollView>
    </Screen>
  );
}
