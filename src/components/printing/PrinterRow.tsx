import {useTranslation} from 'react-i18next';
import {DEFAULT_PRINTER_PORT} from '../../domain/printerAddress';
import {useIsCompactWidth} from '../../hooks/useIsCompactWidth';
import type {Printer, WifiEndpoint} from '../../types/printers';
import {Chip} from '../display/Chip';
import {IconBadge} from '../display/Icon';
import {ListRow} from '../lists/ListRow';

function formatEndpoint({address, port}: WifiEndpoint): string {
  return port === DEFAULT_PRINTER_PORT ? address : `${address}:${port}`;
}

export function PrinterRow({
  printer,
  onPress,
}: {
  printer: Printer;
  onPress?(): void;
}) {
  const {t} = useTranslation('printing');
  const isCompactWidth = useIsCompactWidth();
  const {widthMm} = printer;
  return (
    <ListRow
      title={printer.name}
      subtitle={
        printer.kind === 'wifi'
          ? t('printers.wifiSummary', {
              address: formatEndpoint(printer),
              widthMm,
            })
          : t('printers.bluetoothSummary', {widthMm})
      }
      leading={!isCompactWidth && <IconBadge name={printer.kind} />}
      trailing={
        printer.isDefault && (
          <Chip label={t('printers.default')} tone="success" icon="check" />
        )
      }
      onPress={onPress}
    />
  );
}
