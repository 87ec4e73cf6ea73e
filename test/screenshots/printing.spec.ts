import {test} from '../e2e/support/fixtures';
import {savePrinters} from '../e2e/support/printing';
import {BLUETOOTH_PRINTER, WIFI_PRINTER} from '../support/printers';
import {captureState} from './support/captureState';

function clickButton(scope, name) {
  return scope.getByRole('button', {name, exact: true}).click();
}

async function captureWhenVisible(page, text, stateName) {
  await page.getByText(text).first().waitFor();
  await captureState(page, stateName);
}

test('adding a printer', async ({page, device, facility}) => {
  await device.signIn(facility.owner);
  await device.openDrawerItem('Printers');
  await captureWhenVisible(page, 'No printer yet', 'printers-empty');

  await device.setSwitches({bluetoothAvailability: 'denied'});
  await clickButton(page, 'Add printer');
  await captureWhenVisible(page, 'only Wi-Fi', 'printer-form-denied');
  await clickButton(page, 'Close');

  await device.setSwitches({bluetoothAvailability: 'poweredOff'});
  await clickButton(page, 'Add printer');
  await clickButton(page, 'Save printer');
  await captureWhenVisible(page, 'Enter four', 'printer-form-invalid');

  await page.getByRole('radio', {name: 'Bluetooth'}).click();
  await captureWhenVisible(page, 'Turn on Bluetooth', 'printer-scan-off');

  await device.setSwitches({
    bluetoothAvailability: 'available',
    printerMode: 'unreachable',
  });
  await clickButton(page, 'Scan again');
  await captureWhenVisible(page, 'No printer found', 'printer-scan-empty');

  await device.setSwitches({printerMode: 'ready'});
  await clickButton(page, 'Scan again');
  await page.getByRole('radio', {name: 'MTP-58'}).click();
  await captureState(page, 'printer-scan');
});

test('saved printers', async ({page, device, facility}) => {
  const card = page.getByRole('group', {name: 'Counter'});
  await savePrinters(device, WIFI_PRINTER, BLUETOOTH_PRINTER);
  await device.signIn(facility.owner);
  await device.openDrawerItem('Printers');
  await captureWhenVisible(page, 'Weighing shed', 'printers');

  await device.setSwitches({printerMode: 'unresponsive'});
  await clickButton(card, 'Test print');
  await captureState(page, 'print-progress');
  await captureWhenVisible(page, 'Printer not reachable', 'print-unreachable');

  await device.setSwitches({printerMode: 'outOfPaper'});
  await clickButton(page, 'Retry');
  await captureWhenVisible(page, 'out of paper', 'print-out-of-paper');

  await clickButton(page, 'Choose another');
  await captureWhenVisible(page, 'Choose a printer', 'print-choose-printer');
  await page.keyboard.press('Escape');

  await clickButton(card, 'Edit');
  await captureWhenVisible(page, 'Edit printer', 'printer-form-edit');

  await clickButton(page, 'Remove printer');
  await captureWhenVisible(page, 'Remove Counter?', 'printer-remove');
});
