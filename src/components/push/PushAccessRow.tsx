import {useTranslation} from 'react-i18next';
import {usePlatform} from '../../context/PlatformContext';
import {SettingsRow} from '../lists/SettingsRows';
import {ConfirmationSheet} from '../overlays/ConfirmationSheet';
import {useSheet} from '../overlays/useSheet';
import {usePushPermission} from './usePushPermission';

/** Shows a customer the notification permission, and explains how to change it. */
export function PushAccessRow() {
  const {t} = useTranslation(['push', 'common']);
  const {device} = usePlatform();
  const sheet = useSheet();
  const {status, enablePush} = usePushPermission();
  const isGranted = status === 'granted';
  const statusKey = isGranted ? 'on' : 'off';

  async function changePermission() {
    // After a refusal the system shows no prompt, and only its settings can change the permission.
    if (isGranted || !(await enablePush())) {
      await device.openAppSettings();
    }
  }

  return (
    <>
      <SettingsRow
        icon="bell-outline"
        title={t('title')}
        value={t(`statuses.${statusKey}`)}
        onPress={sheet.open}
      />
      <ConfirmationSheet
        {...sheet.props}
        icon={isGranted ? 'bell-ring-outline' : 'bell-off-outline'}
        title={t('title')}
        message={t(`help.${statusKey}`)}
        cancelLabel={t('common:actions.close')}
        confirmLabel={t(
          isGranted ? 'common:actions.openPhoneSettings' : 'turnOn',
        )}
        onConfirm={() => sheet.closeAndRun(changePermission)}
      />
    </>
  );
}
