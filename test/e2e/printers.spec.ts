import {BLUETOOTH_PRINTER, WIFI_PRINTER} from '../support/printers';
import {expect, test} from './support/fixtures';
import {getButton} from './support/pageActions';
import {savePrinters, waitForPrintedLines} from './support/printing';

const NOT_REACHABLE = 'Printer not reachable – retry or choose another.';

function getCard(page, name) {
  return page.getByRole('group', {name});
}

test.describe('adding a printer', () => {
  test.beforeEach(async ({device, facility}) => {
    await device.signIn(facility.owner);
    await device.openDrawerItem('Printers');
  });

  test('saves the first Wi-Fi printer as the default', async ({page}) => {
    await getButton(page, 'Add printer').click();
    await page.getByLabel('IP address').fill('127.000.000.001');
    await page.getByLabel('Name').fill('Counter');
    await page.getByRole('radio', {name: '80 mm'}).click();
    await getButton(page, 'Save printer').click();

    await expect(getCard(page, 'Counter')).toContainText(
      /Wi-Fi · 127\.0\.0\.1 · 80\smm.*Default/,
    );
  });

  test('refuses an incomplete address', async ({page}) => {
    await getButton(page, 'Add printer').click();
    await page.getByLabel('IP address').fill('127.0.0');
    await getButton(page, 'Save printer').click();

    await expect(page.getByRole('alert')).toContainText('Enter four numbers');
  });

  test('prints a test page before the printer is saved', async ({
    page,
    device,
  }) => {
    await getButton(page, 'Add printer').click();
    await page.getByLabel('IP address').fill('127.0.0.1');
    await getButton(page, 'Test print').click();

    expect(await waitForPrintedLines(device)).toContain('Printer ready');
  });

  test('saves a Bluetooth printer from the scan', async ({page}) => {
    await getButton(page, 'Add printer').click();
    await page.getByRole('radio', {name: 'Bluetooth'}).click();
    await page.getByRole('radio', {name: 'MTP-58'}).click();
    await getButton(page, 'Save printer').click();

    await expect(getCard(page, 'MTP-58')).toContainText('Bluetooth · 58 mm');
  });

  test('offers only Wi-Fi when Bluetooth is denied', async ({page, device}) => {
    await device.setSwitches({bluetoothAvailability: 'denied'});

    await getButton(page, 'Add printer').click();

    await expect(page.getByText('only Wi-Fi printers')).toBeVisible();
    await expect(page.getByRole('radio', {name: 'Bluetooth'})).toBeHidden();
  });

  test('scans again after Bluetooth is turned on', async ({page, device}) => {
    await device.setSwitches({bluetoothAvailability: 'poweredOff'});
    await getButton(page, 'Add printer').click();
    await page.getByRole('radio', {name: 'Bluetooth'}).click();
    await page.getByText('Turn on Bluetooth').waitFor();

    await device.setSwitches({bluetoothAvailability: 'available'});
    await getButton(page, 'Scan again').click();

    await expect(page.getByRole('radio', {name: 'MTP-58'})).toBeVisible();
  });
});

test.describe('with two saved printers', () => {
  test.beforeEach(async ({device, facility}) => {
    await savePrinters(device, WIFI_PRINTER, BLUETOOTH_PRINTER);
    await device.signIn(facility.owner);
    await device.openDrawerItem('Printers');
  });

  test('changes the default', async ({page}) => {
    await getButton(page, 'Make default').click();

    await expect(getCard(page, 'Weighing shed')).toContainText('Default');
  });

  test('edits the paper width', async ({page}) => {
    await getButton(getCard(page, 'Counter'), 'Edit').click();
    await page.getByRole('radio', {name: '58 mm'}).click();
    await getButton(page, 'Save printer').click();

    await expect(getCard(page, 'Counter')).toContainText('58 mm');
  });

  test('removes a printer after a confirmation', async ({page}) => {
    await getButton(getCard(page, 'Counter'), 'Edit').click();
    await getButton(page, 'Remove printer').click();
    await getButton(page, 'Remove').click();

    await expect(getCard(page, 'Weighing shed')).toBeVisible();
    await expect(getCard(page, 'Counter')).toBeHidden();
  });

  test('prints in airplane mode', async ({page, device}) => {
    await device.setAirplaneMode(true);

    await getButton(getCard(page, 'Weighing shed'), 'Test print').click();

    expect(await waitForPrintedLines(device)).toContain('Green Valley Dryers');
  });

  test('prints once on a double tap', async ({page, device}) => {
    await device.setSwitches({printerMode: 'slow'});

    await getButton(getCard(page, 'Counter'), 'Test print').dblclick();
    await page.getByText('Test page sent to Counter').waitFor();
    await page.getByText('Printing on Counter').waitFor({state: 'hidden'});

    expect(await device.getPrintouts()).toHaveLength(1);
  });

  test('prints on Retry once paper is loaded', async ({page, device}) => {
    await device.setSwitches({printerMode: 'outOfPaper'});
    await getButton(getCard(page, 'Counter'), 'Test print').click();
    await page.getByText('The printer is out of paper').waitFor();

    await device.setSwitches({printerMode: 'ready'});
    await getButton(page, 'Retry').click();

    expect(await waitForPrintedLines(device)).toContain('Printer ready');
  });

  test('sends a failed job to another printer', async ({page, device}) => {
    await device.setSwitches({printerMode: 'unreachable'});
    await getButton(getCard(page, 'Counter'), 'Test print').click();
    await page.getByText(NOT_REACHABLE).waitFor();

    await device.setSwitches({printerMode: 'ready'});
    await getButton(page, 'Choose another').click();
    await page.getByRole('button', {name: 'Weighing shed'}).click();

    await expect(
      page.getByText('Test page sent to Weighing shed'),
    ).toBeVisible();
  });

  test('offers only Wi-Fi printers after a Bluetooth denial', async ({
    page,
    device,
  }) => {
    await device.setSwitches({bluetoothAvailability: 'denied'});
    await getButton(getCard(page, 'Weighing shed'), 'Test print').click();

    await getButton(page, 'Choose another').click();

    await expect(page.getByRole('button', {name: 'Counter'})).toBeVisible();
    await expect(
      page.getByRole('button', {name: 'Weighing shed'}),
    ).toBeHidden();
  });
});
