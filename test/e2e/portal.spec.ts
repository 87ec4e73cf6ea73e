import {addDebtor, getLedgerRows, getPastDate} from './support/customerActions';
import {expect, test} from './support/fixtures';
import {getLotRow, getTimeline} from './support/lotActions';
import {getButton, getFigure} from './support/pageActions';

test('acceptance 11: My Lots lists only the customer’s own lots', async ({
  page,
  device,
  facility,
}) => {
  const customer = await addDebtor(facility);
  await addDebtor(facility, {name: 'Mercy Joseph'});
  await facility.addLot({customerId: customer.id});

  await device.signIn(customer);

  await expect(page.getByRole('heading', {name: 'My Lots'})).toBeVisible();
  await expect(getLotRow(page, 'L-')).toHaveText([/^L-0003/, /^L-0001/]);
});

test('My Lots announces a lot that becomes ready', async ({
  page,
  device,
  facility,
}) => {
  const customer = await addDebtor(facility);
  await device.signIn(customer);

  await facility.addStageEvent(customer.lot, {stage: 'ready'});
  await device.runSync();

  await expect(page.getByText('1 lot is ready for pickup')).toBeVisible();
  await expect(page.getByText('52 kg dried cardamom')).toBeVisible();
});

test('a customer’s lot opens read-only', async ({page, device, facility}) => {
  const customer = await addDebtor(facility);
  await device.signIn(customer);

  await getLotRow(page, customer.lot.code).click();

  await expect(getTimeline(page)).toContainText('52 kg');
  await expect(
    page.getByRole('button', {name: /Advance stage|Log weight|More options/}),
  ).toHaveCount(0);
});

test('a moved lot and its charge leave one customer’s device and reach the other’s', async ({
  page,
  device,
  secondDevice,
  facility,
}) => {
  const ravi = await addDebtor(facility);
  const mercy = await facility.addCustomer({name: 'Mercy Joseph'});
  await device.signIn(ravi);
  await secondDevice.signIn(mercy);
  await expect(getLotRow(page, ravi.lot.code)).toBeVisible();

  await facility.upsertRow('lots', {customerId: mercy.id}, ravi.lot.id);
  await device.runSync();
  await secondDevice.runSync();

  await expect(page.getByText('No lots yet')).toBeVisible();
  await expect(getFigure(page, 'Nothing to pay')).toContainText('₹0.00');
  await expect(getLotRow(secondDevice.page, ravi.lot.code)).toContainText(
    '52 kg',
  );
  await expect(getFigure(secondDevice.page, 'You owe')).toContainText(
    '₹1,000.00',
  );
});

test('My Statement explains a corrected weight', async ({
  page,
  device,
  facility,
}) => {
  const customer = await addDebtor(facility);
  await facility.upsertRow('lots', {rawKg: '205'}, customer.lot.id);
  await device.signIn(customer);
  await getButton(page, 'My Statement').click();
  await expect(getLedgerRows(page)).toContainText([
    '+₹1,000.00',
    '−₹1,000.00',
    '+₹820.00',
  ]);

  await getLedgerRows(page).filter({hasText: 'Weight corrected'}).click();

  await expect(page.getByRole('dialog')).toContainText(
    'This takes back the old charge',
  );
});

test.describe('My Statement with a charge 10 days ago and a payment today', () => {
  test.beforeEach(async ({device, facility}) => {
    const customer = await facility.addCustomer();
    await facility.addLot({
      customerId: customer.id,
      stage: 'dried',
      at: getPastDate(10),
    });
    await facility.addPayment(customer, '600');
    await device.signIn(customer);
    await device.openDrawerItem('My Statement');
  });

  test('brings forward the balance from before the range', async ({page}) => {
    await page.getByRole('radio', {name: '7 days'}).click();

    await expect(getFigure(page, 'Brought forward')).toContainText('₹1,000.00');
    await expect(getLedgerRows(page)).toHaveText([/Payment · Cash/]);
    await expect(getFigure(page, 'Closing balance')).toContainText('₹400.00');
  });

  test('extends back to the first entry with one tap', async ({page}) => {
    await page.getByRole('radio', {name: '7 days'}).click();

    await getButton(page, 'Include earlier entries').click();

    await expect(getLedgerRows(page)).toHaveText([/Drying/, /Payment/]);
  });

  test('is shared as text', async ({page, device}) => {
    await getButton(page, 'Share statement').click();

    await expect
      .poll(() => device.getExternalAppRequests())
      .toEqual([
        {
          kind: 'shareText',
          text: expect.stringMatching(/Closing balance.*400\.00/),
        },
      ]);
  });
});
