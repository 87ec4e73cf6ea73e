import {useController} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {Card} from '../../components/display/Card';
import {Notice} from '../../components/display/Notice';
import {SegmentedField} from '../../components/forms/ChoiceFields';
import {BluetoothDeviceField} from './BluetoothDeviceField';
import {WifiFields} from './WifiFields';
import type {PrinterFormControl} from './printerFormSchema';
import {useBluetoothAccess} from './useBluetoothAccess';

const KINDS = ['wifi', 'bluetooth'] as const;

/** The connection of a new printer. Without Bluetooth access, it offers Wi-Fi only. */
export function ConnectionCard({control}: {control: PrinterFormControl}) {
  const {t} = useTranslation(['printing', 'common']);
  const {field: kindField} = useController({control, name: 'kind'});
  const {availability, openSettings} = useBluetoothAccess();
  const isBluetoothOffered =
    availability === 'available' || availability === 'poweredOff';

  return (
    <Card>
      {availability === 'denied' && (
        <Notice
          tone="warning"
          icon="bluetooth-off"
          message={t('scan.denied')}
          action={{
            label: t('common:actions.openPhoneSettings'),
            onPress: openSettings,
          }}
        />
      )}
      {isBluetoothOffered && (
        <SegmentedField
          control={control}
          name="kind"
          label={t('form.connection')}
          choices={KINDS.map(kind => ({
            value: kind,
            icon: kind,
            label: t(`kinds.${kind}`),
          }))}
        />
      )}
      {kindField.value === 'wifi' ? (
        <WifiFields control={control} />
      ) : (
        <BluetoothDeviceField
          control={control}
          onUseWifi={() => kindField.onChange('wifi')}
        />
      )}
    </Card>
  );
}
