import decodeQrCode from 'jsqr';
import {PNG} from 'pngjs';
import {WIFI_PRINTER} from '../support/printers';
import {expect, test} from './support/fixtures';
import {
  advanceLot,
  getLotRow,
  listServerAmounts,
  openLot,
} from './support/lotActions';
import {getButton, getFigure} from './support/pageActions';
import {savePrinters, waitForPrintedLines} from './support/printing';

async function scanQrCode(page) {
  const image = await page.getByRole('img', {name: 'UPI QR code'}).screenshot();
  const {data, width, height} = PNG.sync.read(image);
  return decodeQrCode(new Uint8ClampedArray(data), width, height)?.data;
}

test.beforeEach(async ({device, facility}) => {
  await facility.updateSettings({upiId: 'greenvalley@okbank'});
  const lot = await facility.addLot({stage: 'ready'});
  await facility.addLot({
    customerId: lot.customerId,
    stage: 'ready',
    rawKg: '100',
    dryKg: '20',
  });
  await savePrinters(device, WIFI_PRINTER);
  await openLot(device, facility.owner, lot);
});

test('advancing a Ready lot hands over only that lot', async ({page}) => {
  await advanceLot(page, 'Picked up');

  await getButton(page, 'Back').click();
  await expect(getLotRow(page, 'L-0001')).toContainText('Picked up');
  await expect(getLotRow(page, 'L-0002')).toContainText('Ready');
});

test('two lots are handed over with one payment', async ({page, facility}) => {
  await getButton(page, 'Advance stage').click();

  await page.getByRole('checkbox', {name: 'L-0002'}).click();
  await getButton(page, 'Full amount').click();
  await getButton(page, 'Mark as Picked up').click();

  await expect(
    page.getByRole('dialog', {name: '72 kg handed over'}),
  ).toContainText('Settled');
  await expect
    .poll(() => listServerAmounts(facility))
    .toEqual(['1000.00', '400.00', '-1400.00']);
});

test('the receipt of a part payment shows what is still due', async ({
  page,
  device,
}) => {
  await getButton(page, 'Advance stage').click();
  await expect(getFigure(page, 'Owes')).toContainText('₹1,400.00');
  await page.getByLabel('Payment', {exact: true}).fill('600');
  await page.getByRole('radio', {name: 'UPI'}).click();
  await getButton(page, 'Mark as Picked up').click();

  await getButton(page, 'Print receipt').click();

  const lines = await waitForPrintedLines(device);
  expect(lines).toContainEqual(expect.stringMatching(/^Paid.*UPI.*600\.00$/));
  expect(lines).toContainEqual(expect.stringMatching(/^Due now.*800\.00$/));
});

test('the QR code asks for the amount owed', async ({page}) => {
  await getButton(page, 'Advance stage').click();

  await expect
    .poll(() => scanQrCode(page))
    .toBe(
      'upi://pay?pa=greenvalley@okbank&pn=Green%20Valley%20Dryers&am=1400.00&cu=INR',
    );
});

test('the QR code follows the typed amount', async ({page}) => {
  await getButton(page, 'Advance stage').click();

  await page.getByLabel('Payment', {exact: true}).fill('600');

  await expect.poll(() => scanQrCode(page)).toContain('&am=600.00&');
});

test('Paid by UPI records the amount of the QR code', async ({page}) => {
  await getButton(page, 'Advance stage').click();

  await getButton(page, 'Paid by UPI').click();
  await getButton(page, 'Mark as Picked up').click();

  await expect(getFigure(page, 'Paid · UPI')).toContainText('₹1,400.00');
});
