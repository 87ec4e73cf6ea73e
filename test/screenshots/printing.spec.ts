import {test} from '../e2e/support/fixtures';
import {getButton} from '../e2e/support/pageActions';
import {openStatementSheet, savePrinters} from '../e2e/support/printing';
import {BLUETOOTH_PRINTER, WIFI_PRINTER} from '../support/printers';
import {captureState, captureWhenVisible} from './support/captureState';

test('adding a printer', async ({page, device, facility}) => {
  await device.signIn(facility.owner);
  await device.openDrawerItem('Printers');
  await captureWhenVisible(page, 'No printer yet', 'printers/empty');

  await device.setSwitches({bluetoothAvailability: 'denied'});
  await getButton(page, 'Add printer').click();
  await captureWhenVisible(page, 'only Wi-Fi', 'printers/form-denied');
  await getButton(page, 'Close').click();

  await device.setSwitches({bluetoothAvailability: 'poweredOff'});
  await getButton(page, 'Add printer').click();
  await getButton(page, 'Save printer').click();
  await captureWhenVisible(page, 'Enter four', 'printers/form-invalid');

  await page.getByRole('radio', {name: 'Bluetooth'}).click();
  await captureWhenVisible(page, 'Turn on Bluetooth', 'printers/scan-off');

  await device.setSwitches({
    bluetoothAvailability: 'available',
    printerMode: 'unreachable',
  });
  await getButton(page, 'Scan again').click();
  await captureWhenVisible(page, 'No printer found', 'printers/scan-empty');

  await device.setSwitches({printerMode: 'ready'});
  await getButton(page, 'Scan again').click();
  await page.getByRole('radio', {name: 'MTP-58'}).click();
  await captureState(page, 'printers/scan');
});

test('saved printers', async ({page, device, facility}) => {
  const card = page.getByRole('group', {name: 'Counter'});
  await savePrinters(device, WIFI_PRINTER, BLUETOOTH_PRINTER);
  await device.signIn(facility.owner);
  await device.openDrawerItem('Printers');
  await captureWhenVisible(page, 'Weighing shed', 'printers/list');

  await device.setSwitches({printerMode: 'unresponsive'});
  await getButton(card, 'Test print').click();
  await captureState(page, 'printing/progress');
  await captureWhenVisible(
    page,
    'Printer not reachable',
    'printing/unreachable',
  );

  await device.setSwitches({printerMode: 'outOfPaper'});
  await getButton(page, 'Retry').click();
  await captureWhenVisible(page, 'out of paper', 'printing/out-of-paper');

  await getButton(page, 'Choose another').click();
  await captureWhenVisible(page, 'Choose a printer', 'printing/choose-printer');
  await page.keyboard.press('Escape');

  await getButton(card, 'Edit').click();
  await captureWhenVisible(page, 'Edit printer', 'printers/form-edit');

  await getButton(page, 'Remove printer').click();
  await captureWhenVisible(page, 'Remove Counter?', 'printers/remove');
});

test('Printers before its data', async ({page, device, facility}) => {
  const pendingRead = await page.evaluateHandle(() => {
    const resolvers = Promise.withResolvers();
    const {preferences} = window.preview.platform;
    const {getItem} = preferences;
    preferences.getItem = key =>
      key === 'printers' ? resolvers.promise : getItem(key);
    return resolvers;
  });
  await device.signIn(facility.owner);
  await device.openDrawerItem('Printers');
  await page.getByRole('progressbar', {name: 'Loading'}).waitFor();
  await captureState(page, 'printers/loading');

  await pendingRead.evaluate(({reject}) => reject(new Error('Read failed')));
  await captureWhenVisible(page, 'This could not be loaded', 'printers/error');
});

test('printing a statement', async ({page, device, facility}) => {
  await facility.addLot({stage: 'dried'});
  await device.signIn(facility.owner);
  await openStatementSheet(device);
  await captureWhenVisible(page, 'Brought forward', 'printing/statement');

  await getButton(page, 'Print').click();
  await captureWhenVisible(page, 'No printer yet', 'printing/no-printer');
});
