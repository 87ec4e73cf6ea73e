import {useMutation} from '@tanstack/react-query';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {
  BottomSheet,
  Button,
  CHANNEL_ICONS,
  Notice,
  Text,
  type OverlayProps,
} from '../../components';
import {useFacility} from '../../context/FacilityContext';
import {usePlatform} from '../../context/PlatformContext';
import {formatPhone} from '../../domain/phone';
import {LANGUAGE_NAMES} from '../../i18n/languages';
import {
  composeMessage,
  DEVICE_CHANNELS,
  type DeviceChannel,
} from '../../services/composeMessage';
import {buildReminderText} from '../../services/reminderText';
import {makeStyles, RADII} from '../../theme';
import type {Customer, MinorUnits} from '../../types/entities';
import {joinDetails} from '../../utils/joinDetails';

interface ReminderSheetProps extends OverlayProps {
  customer: Customer & {phone: string};
  dueMinor: MinorUnits;
}

/** Previews a payment reminder, and opens it in the device's SMS app or WhatsApp. */
export function ReminderSheet({
  customer,
  dueMinor,
  isOpen,
  onClose,
}: ReminderSheetProps) {
  const {t} = useTranslation(['customers', 'common']);
  const styles = useStyles();
  const facility = useFacility();
  const {externalApps} = usePlatform();
  const text = buildReminderText(customer, facility, dueMinor);
  const primaryChannel =
    customer.preferredChannel === 'whatsapp' ? 'whatsapp' : 'sms';
  const composeMutation = useMutation({
    mutationFn: (channel: DeviceChannel) =>
      composeMessage(externalApps, channel, customer.phone, text),
    onSuccess: () => onClose(),
  });

  function closeSheet() {
    onClose();
    composeMutation.reset();
  }

  return (
    <BottomSheet
      isOpen={isOpen}
      onClose={closeSheet}
      title={t('reminder.title')}
      subtitle={joinDetails(
        formatPhone(customer.phone),
        LANGUAGE_NAMES[customer.language],
      )}
      actions={DEVICE_CHANNELS.map(channel => (
        <Button
          key={channel}
          variant={channel === primaryChannel ? 'primary' : 'tonal'}
          icon={CHANNEL_ICONS[channel]}
          label={t(`common:channels.${channel}`)}
          onPress={() => composeMutation.mutate(channel)}
          style={styles.button}
        />
      ))}>
      <View style={styles.message}>
        <Text variant="bodyLarge">{text}</Text>
      </View>
      {composeMutation.isError ? (
        <Notice
          tone="error"
          message={t('reminder.failed', {
            channel: t(`common:channels.${composeMutation.variables}`),
          })}
        />
      ) : (
        <Text variant="caption" color="secondaryText">
          {t('reminder.hint')}
        </Text>
      )}
    </BottomSheet>
  );
}

const useStyles = makeStyles(({colors, spacing}) => ({
  message: {
    padding: spacing.md,
    borderRadius: RADII.card,
    backgroundColor: colors.input,
  },
  button: {minWidth: '48%'},
}));
