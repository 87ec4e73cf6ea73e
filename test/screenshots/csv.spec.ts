import {test} from '../e2e/support/fixtures';
import {chooseCsvFile, openImportScreen} from '../e2e/support/ownerActions';
import {getButton} from '../e2e/support/pageActions';
import {captureText} from './support/captureText';

const MIXED_CSV = [
  'Name,Phone,Opening balance,Village',
  'Anitha Suresh,9400000114,,Kumily',
  'Jose Kurian,9400000127,4812,Kumily',
  'സാജു മാത്യു,9400000175,-500,',
  `${'Puthenpurackal Estate '.repeat(3)},,"₹99,99,999",`,
  'Pandian S.,9.19E+11,1268,',
  'Mercy Joseph,9400000131,200,',
  'Mercy Joseph,9400000131,300,',
  'Ravi T.,,350,',
].join('\n');

test('importing customers', async ({page, device, facility}) => {
  await facility.addCustomer({phone: null});
  await device.signIn(facility.owner);
  await openImportScreen(device);
  await captureText(page, 'Import customers', 'csv/guide');

  await chooseCsvFile(page, 'Ravi T.,350');
  await page.getByText('No Name column').waitFor();
  await captureText(page, 'Import customers', 'csv/file-error');

  await chooseCsvFile(page, MIXED_CSV);
  await captureText(page, 'customers.csv', 'csv/preview-errors');

  await page.getByRole('radio', {name: 'Already added'}).click();
  await captureText(page, 'customers.csv', 'csv/preview-existing');

  await page.getByRole('radio', {name: 'New'}).click();
  await captureText(page, 'customers.csv', 'csv/preview');

  await getButton(page, 'Import 4 customers').click();
  await captureText(page, '4 customers added', 'csv/done');
});

test('a large import in progress', async ({page, device, facility}) => {
  const lines = Array.from(
    {length: 20_000},
    (_, index) => `Grower ${index},100`,
  );
  await device.signIn(facility.owner);
  await device.setAirplaneMode(true);
  await openImportScreen(device);
  await chooseCsvFile(page, ['Name,Balance', ...lines].join('\n'));
  await captureText(page, 'customers.csv', 'csv/preview-large');

  await getButton(page, 'Import 20,000 customers').click();
  await captureText(page, 'Adding customers', 'csv/progress');
});
