import {useTranslation} from 'react-i18next';
import {
  CHANNEL_ICONS,
  Notice,
  RowGroup,
  SettingsRow,
  SwitchRow,
} from '../../components';
import {useFacilityProfile} from '../../context/FacilityContext';
import {useErrorToast} from '../../hooks/useErrorToast';
import {useWriteMutation} from '../../hooks/useWriteMutation';
import {setChannelEnabled} from '../../services/repositories/facilityRepository';
import type {Channel} from '../../types/entities';

const CHANNELS: Channel[] = ['push', 'whatsapp', 'sms'];

/** A channel for which the server has no gateway has no switch. */
export function ChannelGroup() {
  const {t} = useTranslation(['settings', 'common']);
  const {facility, availableChannels} = useFacilityProfile();
  const save = useWriteMutation(setChannelEnabled, {onError: useErrorToast()});
  const hasUsableChannel = availableChannels.some(
    channel => facility.channels[channel],
  );

  return (
    <>
      <RowGroup
        title={t('groups.channels')}
        footnote={hasUsableChannel ? t('channels.footnote') : undefined}>
        {CHANNELS.map(channel =>
          availableChannels.includes(channel) ? (
            <SwitchRow
              key={channel}
              icon={CHANNEL_ICONS[channel]}
              title={t(`common:channels.${channel}`)}
              description={t(`channels.descriptions.${channel}`)}
              isOn={facility.channels[channel]}
              onChange={isEnabled => save.mutate({channel, isEnabled})}
            />
          ) : (
            <SettingsRow
              key={channel}
              icon={CHANNEL_ICONS[channel]}
              title={t(`common:channels.${channel}`)}
              value={t('channels.unavailable')}
            />
          ),
        )}
      </RowGroup>
      {!hasUsableChannel && (
        <Notice tone="warning" message={t('channels.noneUsable')} />
      )}
    </>
  );
}
