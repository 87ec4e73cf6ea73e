import {useEffect, useState} from 'react';
import {useController} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {ActivityIndicator, View} from 'react-native';
import {Button, PillRow} from '../../components/controls/Button';
import {Icon, IconBadge} from '../../components/display/Icon';
import {Notice} from '../../components/display/Notice';
import {Text} from '../../components/display/Text';
import {Field} from '../../components/forms/Field';
import {ListRow} from '../../components/lists/ListRow';
import {usePlatform} from '../../context/PlatformContext';
import {
  INITIAL_SCAN_STATE,
  startPrinterScan,
  type ScanState,
} from '../../services/printing/bluetoothScan';
import {makeStyles, useColors} from '../../theme';
import type {BluetoothDevice} from '../../types/printerTransports';
import {indexById} from '../../utils/collections';
import type {PrinterFormControl} from './printerFormSchema';

function usePrinterScan() {
  const {bluetooth} = usePlatform();
  const [scan, setScan] = useState(INITIAL_SCAN_STATE);
  const [restartCount, setRestartCount] = useState(0);
  useEffect(
    () => startPrinterScan(bluetooth, setScan),
    [bluetooth, restartCount],
  );
  return {scan, restartScan: () => setRestartCount(restartCount + 1)};
}

interface DeviceRowProps {
  device: BluetoothDevice;
  isSelected: boolean;
  onSelect(device: BluetoothDevice): void;
}

function DeviceRow({device, isSelected, onSelect}: DeviceRowProps) {
  return (
    <ListRow
      role="radio"
      aria-checked={isSelected}
      title={device.name ?? device.id}
      titleColor={isSelected ? 'accent' : 'text'}
      leading={<IconBadge name="bluetooth" />}
      trailing={
        isSelected ? (
          <Icon name="radiobox-marked" color="accent" />
        ) : (
          <Icon name="radiobox-blank" />
        )
      }
      onPress={() => onSelect(device)}
    />
  );
}

function ScanStatus({status, devices}: ScanState) {
  const {t} = useTranslation('printing');
  const styles = useStyles();
  const colors = useColors();

  if (status === 'scanning') {
    return (
      <View aria-live="polite" style={styles.progress}>
        <ActivityIndicator aria-hidden color={colors.accent} />
        <Text color="secondaryText" style={styles.progressText}>
          {t('scan.scanning')}
        </Text>
      </View>
    );
  }
  if (status === 'finished') {
    return (
      <Notice
        tone="neutral"
        title={
          devices.length === 0 ? t('scan.emptyTitle') : t('scan.missingTitle')
        }
        message={t('scan.missingPrinterHint')}
      />
    );
  }
  return <Notice tone="warning" message={t(`scan.problems.${status}`)} />;
}

export function BluetoothDeviceField({
  control,
  onUseWifi,
}: {
  control: PrinterFormControl;
  onUseWifi(): void;
}) {
  const {t} = useTranslation('printing');
  const styles = useStyles();
  const {field, fieldState} = useController({control, name: 'device'});
  const {scan, restartScan} = usePrinterScan();
  // The selected device stays listed when a new scan has not found it.
  const devicesById = indexById(
    field.value ? [...scan.devices, field.value] : scan.devices,
  );

  return (
    <>
      <Field label={t('scan.title')} errorMessage={fieldState.error?.message}>
        {devicesById.size > 0 && (
          <View
            role="radiogroup"
            aria-label={t('scan.title')}
            style={styles.list}>
            {[...devicesById.values()].map(device => (
              <DeviceRow
                key={device.id}
                device={device}
                isSelected={device.id === field.value?.id}
                onSelect={field.onChange}
              />
            ))}
          </View>
        )}
      </Field>
      <ScanStatus {...scan} />
      {scan.status !== 'scanning' && (
        <PillRow>
          <Button
            variant="outline"
            icon="refresh"
            label={t('scan.scanAgain')}
            onPress={restartScan}
          />
          <Button
            variant="outline"
            icon="wifi"
            label={t('scan.useWifi')}
            onPress={onUseWifi}
          />
        </PillRow>
      )}
    </>
  );
}

const useStyles = makeStyles(({spacing}) => ({
  list: {marginHorizontal: -spacing.lg},
  progress: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingBottom: spacing.xs,
  },
  progressText: {flex: 1},
}));
