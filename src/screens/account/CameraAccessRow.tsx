import {useTranslation} from 'react-i18next';
import {ConfirmationSheet, SettingsRow, useSheet} from '../../components';
import {usePlatform} from '../../context/PlatformContext';
import {usePermissionStatus} from '../../hooks/usePermissionStatus';

/** Shows the camera permission, and explains how to allow it. */
export function CameraAccessRow() {
  const {t} = useTranslation(['account', 'common']);
  const {device} = usePlatform();
  const sheet = useSheet();
  const {status = 'undetermined', requestPermission} =
    usePermissionStatus('camera');

  async function changePermission() {
    if (status === 'undetermined') {
      await requestPermission();
    } else {
      await device.openAppSettings();
    }
  }

  return (
    <>
      <SettingsRow
        icon="camera-outline"
        title={t('camera.title')}
        value={t(`camera.statuses.${status}`)}
        onPress={sheet.open}
      />
      <ConfirmationSheet
        {...sheet.props}
        icon={status === 'denied' ? 'camera-off-outline' : 'camera-outline'}
        title={t('camera.title')}
        message={t(`camera.help.${status}`)}
        cancelLabel={t('common:actions.close')}
        confirmLabel={t(
          status === 'undetermined'
            ? 'camera.allow'
            : 'common:actions.openPhoneSettings',
        )}
        onConfirm={() => sheet.closeAndRun(changePermission)}
      />
    </>
  );
}
