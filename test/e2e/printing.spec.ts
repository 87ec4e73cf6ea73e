import {WIFI_PRINTER} from '../support/printers';
import {getPastDate} from './support/customerActions';
import {expect, test} from './support/fixtures';
import {getLotRow} from './support/lotActions';
import {chooseOption} from './support/pageActions';
import {
  openStatementSheet,
  savePrinters,
  waitForPrintedLines,
} from './support/printing';

test('acceptance 8: Reprint slip prints the current weights', async ({
  page,
  device,
  facility,
}) => {
  const lot = await facility.addLot({
    stage: 'dried',
    rawKg: '250',
    dryKg: '52',
  });
  await savePrinters(device, WIFI_PRINTER);
  await device.signIn(facility.owner);
  await getLotRow(page, lot.code).click();
  await facility.addStageEvent(lot, {
    kind: 'weight',
    stage: 'dried',
    weightKg: '50',
  });
  await device.runSync();

  await chooseOption(page, 'Reprint slip');

  expect(await waitForPrintedLines(device)).toEqual(
    expect.arrayContaining([
      lot.code,
      'Raw weight 250 kg',
      'Dry weight 50 kg',
      'Ratio 5.00',
    ]),
  );
});

test('acceptance 9: a printer that is off gives the not-reachable message without freezing the app', async ({
  page,
  device,
  facility,
}) => {
  await facility.addLot({stage: 'dried'});
  await savePrinters(device, WIFI_PRINTER);
  await device.signIn(facility.owner);
  await device.setSwitches({printerMode: 'unresponsive'});
  await openStatementSheet(device);

  await page.getByRole('button', {name: 'Print', exact: true}).click();

  await expect(page.getByText('Printing on Counter')).toBeVisible();
  await expect(
    page.getByText('Printer not reachable – retry or choose another.'),
  ).toBeVisible();
  await page.getByRole('button', {name: 'Choose another'}).click();
  await expect(page.getByText('Choose a printer')).toBeVisible();
});

test('prints the requested slip once the first printer is added', async ({
  page,
  device,
  facility,
}) => {
  const lot = await facility.addLot();
  await device.signIn(facility.owner);
  await getLotRow(page, lot.code).click();
  await chooseOption(page, 'Reprint slip');

  await page.getByRole('button', {name: 'Add printer'}).click();
  await page.getByLabel('IP address').fill(WIFI_PRINTER.address);
  await page.getByRole('button', {name: 'Save and print'}).click();

  expect(await waitForPrintedLines(device)).toContain(lot.code);
});

test('prints the statement for the chosen dates', async ({
  page,
  device,
  facility,
}) => {
  await facility.addLot({stage: 'dried', at: getPastDate(3)});
  await savePrinters(device, WIFI_PRINTER);
  await device.signIn(facility.owner);
  await openStatementSheet(device);

  await page.getByRole('radio', {name: 'Today'}).click();
  await page.getByRole('button', {name: 'Print', exact: true}).click();

  expect(await waitForPrintedLines(device)).toContain(
    'Brought forward 1,000.00',
  );
});

test('shares a statement as text', async ({page, device, facility}) => {
  await facility.addLot({stage: 'dried'});
  await device.signIn(facility.owner);
  await openStatementSheet(device);

  await page.getByRole('button', {name: 'Share as text'}).click();

  await expect
    .poll(() => device.getExternalAppRequests())
    .toMatchObject([{text: expect.stringContaining('Due now: ₹1,000.00')}]);
});
