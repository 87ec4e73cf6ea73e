import {useTranslation} from 'react-i18next';
import {useAppearance} from '../context/AppearanceContext';
import {usePlatform} from '../context/PlatformContext';
import {usePrintingContext} from '../context/PrintingContext';
import {useToast} from '../context/ToastContext';
import type {DateRange} from '../types/entities';
import type {DocumentRequest, PickupReference} from '../types/printers';

/**
 * Prints on the default printer, or shares as text. No function rejects: the user is shown each
 * outcome. An open sheet would cover it, so call from a sheet through `closeAndRun`.
 */
export function usePrinting() {
  const {t} = useTranslation('printing');
  const {language} = useAppearance();
  const {externalApps} = usePlatform();
  const {service, printOnDefaultPrinter} = usePrintingContext();
  const showToast = useToast();

  async function shareDocument(request: DocumentRequest): Promise<void> {
    try {
      const text = await service.getDocumentText(request, language);
      await externalApps.shareText(text);
    } catch {
      showToast(t('jobs.shareFailed'), {isError: true});
    }
  }

  return {
    printLotSlip: (lotId: string) =>
      printOnDefaultPrinter({kind: 'lotSlip', lotId}),
    printStatement: (customerId: string, dateRange: DateRange) =>
      printOnDefaultPrinter({kind: 'statement', customerId, dateRange}),
    printPickupReceipt: (pickup: PickupReference) =>
      printOnDefaultPrinter({kind: 'pickupReceipt', ...pickup}),
    shareLotSlip: (lotId: string) => shareDocument({kind: 'lotSlip', lotId}),
    shareStatement: (customerId: string, dateRange: DateRange) =>
      shareDocument({kind: 'statement', customerId, dateRange}),
    sharePickupReceipt: (pickup: PickupReference) =>
      shareDocument({kind: 'pickupReceipt', ...pickup}),
  };
}
