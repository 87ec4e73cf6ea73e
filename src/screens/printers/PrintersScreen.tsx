import {useTranslation} from 'react-i18next';
import {FloatingButton} from '../../components/controls/FloatingButton';
import {DrawerHeader} from '../../components/layout/Headers';
import {Screen, ScreenScrollView} from '../../components/layout/Screen';
import {EmptyState} from '../../components/states/EmptyState';
import {QueryContent} from '../../components/states/QueryContent';
import {usePrinters} from '../../hooks/usePrinters';
import type {ScreenProps} from '../../types/navigation';
import type {Printer} from '../../types/printers';
import {PrinterCard} from './PrinterCard';

export function PrintersScreen({navigation}: ScreenProps<'Printers'>) {
  const {t} = useTranslation('printing');
  const query = usePrinters();

  function renderPrinters(printers: Printer[]) {
    if (printers.length === 0) {
      return (
        <EmptyState
          illustration="printer"
          title={t('printers.emptyTitle')}
          message={t('printers.emptyMessage')}
        />
      );
    }
    return printers.map(printer => (
      <PrinterCard
        key={printer.id}
        printer={printer}
        onEdit={() => navigation.navigate('PrinterForm', {printer})}
      />
    ));
  }

  return (
    <Screen
      header={
        <DrawerHeader
          title={t('printers.title')}
          subtitle={t('printers.subtitle')}
        />
      }
      floatingButton={
        <FloatingButton
          label={t('actions.addPrinter')}
          onPress={() => navigation.navigate('PrinterForm', {})}
        />
      }>
      <QueryContent query={query}>
        {printers => (
          <ScreenScrollView>{renderPrinters(printers)}</ScreenScrollView>
        )}
      </QueryContent>
    </Screen>
  );
}
