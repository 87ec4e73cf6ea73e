import {importCustomers} from '../../src/services/csv/importCustomers';
import {previewCustomerImport} from '../../src/services/csv/importPreview';
import type {TestDevice} from './TestDevice';

const CUSTOMER_CSV = [
  'Name,Phone,Opening balance',
  'Ravi T.,9000000163,1250',
  'സാജു മാത്യു,9000000175,-500',
  'Mercy Joseph,,',
].join('\n');

export function previewCsv(device: TestDevice, text = CUSTOMER_CSV) {
  return previewCustomerImport(device.workspace, {
    fileName: 'customers.csv',
    text,
  });
}

export async function importCsv(device: TestDevice, text = CUSTOMER_CSV) {
  const {newRows} = await previewCsv(device, text);
  return importCustomers(device.workspace, {rows: newRows, language: 'en'});
}
