import {CustomerImportScreen} from '../../screens/csv/CustomerImportScreen';
import type {Role} from '../../types/entities';
import {Stack} from '../Stack';

export function renderCsvRoutes(role: Role) {
  if (role !== 'owner') {
    return null;
  }
  return (
    <Stack.Screen name="CustomerImport" component={CustomerImportScreen} />
  );
}
