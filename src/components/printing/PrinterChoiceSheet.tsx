import {useTranslation} from 'react-i18next';
import {usePrinters} from '../../hooks/usePrinters';
import type {Printer} from '../../types/printers';
import {IconBadge} from '../display/Icon';
import {ListRow} from '../lists/ListRow';
import {BottomSheet} from '../overlays/BottomSheet';
import type {OverlayProps} from '../overlays/SlidingModal';
import {PrinterRow} from './PrinterRow';

interface PrinterChoiceSheetProps extends OverlayProps {
  isWifiOnly: boolean;
  onChoose(printer: Printer): void;
  onAddPrinter(): void;
}

export function PrinterChoiceSheet({
  isWifiOnly,
  onChoose,
  onAddPrinter,
  ...overlayProps
}: PrinterChoiceSheetProps) {
  const {t} = useTranslation('printing');
  const {data: printers = []} = usePrinters();
  return (
    <BottomSheet
      title={t('jobs.choosePrinter')}
      layout="flush"
      {...overlayProps}>
      {printers
        .filter(printer => printer.kind === 'wifi' || !isWifiOnly)
        .map(printer => (
          <PrinterRow
            key={printer.id}
            printer={printer}
            onPress={() => onChoose(printer)}
          />
        ))}
      <ListRow
        title={t('actions.addPrinter')}
        titleColor="accent"
        leading={<IconBadge name="plus" />}
        onPress={() => onAddPrinter()}
      />
    </BottomSheet>
  );
}
