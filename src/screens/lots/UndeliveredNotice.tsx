import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {
  Button,
  CHANNEL_ICONS,
  ErrorNotice,
  Notice,
  OptionsSheet,
  PillRow,
  useSheet,
} from '../../components';
import {usePlatform} from '../../context/PlatformContext';
import {useToast} from '../../context/ToastContext';
import {formatPhone} from '../../domain/phone';
import {useWriteMutation} from '../../hooks/useWriteMutation';
import {
  composeMessage,
  DEVICE_CHANNELS,
  type DeviceChannel,
} from '../../services/composeMessage';
import {resendNotification} from '../../services/repositories/notificationRepository';
import {makeStyles} from '../../theme';
import type {Customer, NotificationLog} from '../../types/entities';

function SendFromDeviceButton({phone, text}: {phone: string; text: string}) {
  const {t} = useTranslation(['messages', 'common']);
  const {externalApps} = usePlatform();
  const showToast = useToast();
  const sheet = useSheet();

  async function openMessagingApp(channel: DeviceChannel) {
    try {
      await composeMessage(externalApps, channel, phone, text);
    } catch {
      showToast(
        t('appUnavailable', {channel: t(`common:channels.${channel}`)}),
        {isError: true},
      );
    }
  }

  return (
    <>
      <Button
        variant="outline"
        icon="cellphone-message"
        label={t('sendFromDevice')}
        onPress={sheet.open}
      />
      <OptionsSheet
        {...sheet.props}
        title={t('sendFromDevice')}
        subtitle={formatPhone(phone)}
        options={DEVICE_CHANNELS.map(channel => ({
          label: t(`common:channels.${channel}`),
          icon: CHANNEL_ICONS[channel],
          onPress: () => openMessagingApp(channel),
        }))}
      />
    </>
  );
}

interface UndeliveredNoticeProps {
  log: NotificationLog;
  customer: Customer | null;
}

export function UndeliveredNotice({log, customer}: UndeliveredNoticeProps) {
  const {t} = useTranslation('messages');
  const styles = useStyles();
  const showToast = useToast();
  const resend = useWriteMutation(resendNotification, {
    onSuccess: () => showToast(t('resendQueued')),
  });
  // After a change of customer, `log.text` names the previous one.
  const phone = customer?.id === log.customerId ? customer.phone : null;

  return (
    <View style={styles.container}>
      <Notice
        tone="error"
        title={t('notDelivered')}
        message={log.error ? t(`causes.${log.error}`) : undefined}
      />
      <PillRow>
        <Button
          variant="outline"
          icon="refresh"
          label={t('resend')}
          isBusy={resend.isPending}
          onPress={() => resend.mutate(log)}
        />
        {phone !== null && log.text !== null && (
          <SendFromDeviceButton phone={phone} text={log.text} />
        )}
      </PillRow>
      <ErrorNotice error={resend.error} />
    </View>
  );
}

const useStyles = makeStyles(({spacing}) => ({
  container: {gap: 10, marginBottom: spacing.sm},
}));
