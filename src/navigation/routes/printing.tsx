import {PrinterFormScreen} from '../../screens/printers/PrinterFormScreen';
import {PrintersScreen} from '../../screens/printers/PrintersScreen';
import type {Role} from '../../types/entities';
import {Stack} from '../Stack';

export function renderPrintingRoutes(role: Role) {
  if (role === 'customer') {
    return null;
  }
  return (
    <>
      <Stack.Screen name="Printers" component={PrintersScreen} />
      <Stack.Screen name="PrinterForm" component={PrinterFormScreen} />
    </>
  );
}
