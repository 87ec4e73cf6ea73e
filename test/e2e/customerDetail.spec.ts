import {
  addDebtor,
  getBalance,
  getCustomerRows,
  getLedgerRows,
  listServerCustomers,
  openCustomer,
  openCustomers,
} from './support/customerActions';
import {expect, test} from './support/fixtures';
import {advanceLot, getLotRow} from './support/lotActions';
import {
  chooseOption,
  getButton,
  getField,
  waitForSheetsToClose,
} from './support/pageActions';

test('an edit keeps a field that another device changed meanwhile', async ({
  page,
  device,
  facility,
}) => {
  const customer = await facility.addCustomer();
  await openCustomer(device, facility.owner);
  await chooseOption(page, 'Edit');
  await getField(page, 'Name').fill('Ravi Thomas');
  await facility.upsertRow('customers', {notes: 'Pays by UPI'}, customer.id);
  await device.runSync();

  await getButton(page, 'Save changes').click();
  await waitForSheetsToClose(page);
  await device.runSync();

  expect(await listServerCustomers(facility)).toMatchObject([
    {name: 'Ravi Thomas', notes: 'Pays by UPI'},
  ]);
});

test('a lot is charged at the customer’s special rate', async ({
  page,
  device,
  facility,
}) => {
  const lot = await facility.addLot({stage: 'drying'});
  await openCustomer(device, facility.owner);
  await chooseOption(page, 'Edit');
  await getField(page, 'Special rate').fill('3.5');
  await getButton(page, 'Save changes').click();

  await page.getByRole('tab', {name: 'Lots (1)'}).click();
  await getLotRow(page, lot.code).click();
  await advanceLot(page, 'Dried', '52');
  await getButton(page, 'Back').click();
  await page.getByRole('tab', {name: 'Ledger'}).click();

  await expect(getLedgerRows(page)).toHaveText([/\+₹875\.00.*250 kg × ₹3\.50/]);
});

test('staff edit a customer who has a special rate', async ({
  page,
  device,
  facility,
}) => {
  await facility.addCustomer({ratePerKg: '3.50'});
  await openCustomer(device, await facility.addStaff());

  await chooseOption(page, 'Edit');
  await getField(page, 'Notes').fill('Comes on Fridays');
  await getButton(page, 'Save changes').click();
  await waitForSheetsToClose(page);
  await device.runSync();

  expect(await listServerCustomers(facility)).toMatchObject([
    {notes: 'Comes on Fridays', ratePerKg: '3.50'},
  ]);
});

test.describe('staff without the payment permission', () => {
  test.beforeEach(async ({page, device, facility}) => {
    await addDebtor(facility);
    await openCustomers(device, await facility.addStaff());
    await getCustomerRows(page).waitFor();
  });

  test('get the list without its totals and import', async ({page}) => {
    await expect(page.getByText('To collect')).toBeHidden();
    await expect(getButton(page, 'More options')).toBeHidden();
  });

  test('cannot add a ledger entry', async ({page}) => {
    await getCustomerRows(page).click();

    await expect(getBalance(page)).toHaveText('Owes₹1,000.00');
    await expect(getButton(page, 'Record payment')).toBeHidden();
    await expect(getButton(page, 'Add adjustment')).toBeHidden();
  });

  test('cannot remove a customer', async ({page}) => {
    await getCustomerRows(page).click();

    await getButton(page, 'More options').click();

    await expect(getButton(page, 'Edit')).toBeVisible();
    await expect(page.getByRole('dialog')).not.toContainText(/Delete|Erase/);
  });

  test('cannot set a special rate', async ({page}) => {
    await getCustomerRows(page).click();

    await chooseOption(page, 'Edit');

    await expect(getField(page, 'Notes')).toBeVisible();
    await expect(getField(page, 'Special rate')).toBeHidden();
  });
});

test('Call opens the dialer', async ({page, device, facility}) => {
  const {phone} = await facility.addCustomer();
  await openCustomer(device, facility.owner);

  await getButton(page, 'Call').click();

  expect(await device.getExternalAppRequests()).toEqual([
    {kind: 'dialer', phone},
  ]);
});

for (const label of ['SMS', 'WhatsApp']) {
  test(`Remind opens ${label} with the balance and the UPI id`, async ({
    page,
    device,
    facility,
  }) => {
    const {phone} = await addDebtor(facility);
    await facility.updateSettings({upiId: 'valley@bank'});
    await openCustomer(device, facility.owner);

    await getButton(page, 'Remind').click();
    await getButton(page, label).click();
    await waitForSheetsToClose(page);

    expect(await device.getExternalAppRequests()).toEqual([
      {
        kind: label.toLowerCase(),
        phone,
        text: expect.stringMatching(/Ravi T\..*₹1,000\.00.*\n.*valley@bank/),
      },
    ]);
  });
}

test('New lot starts with the customer chosen', async ({
  page,
  device,
  facility,
}) => {
  await facility.addCustomer();
  await openCustomer(device, facility.owner);

  await getButton(page, 'New lot').click();

  await expect(getButton(page, 'Customer: Ravi T.')).toBeVisible();
});

test('a ready lot is handed over from its customer', async ({
  page,
  device,
  facility,
}) => {
  const lot = await facility.addLot({stage: 'ready'});
  await openCustomer(device, facility.owner);

  await page.getByRole('button', {name: '1 lot is ready for pickup'}).click();
  await getButton(page, 'Mark as Picked up').click();
  await page.getByRole('tab', {name: 'Lots (1)'}).click();

  await expect(getLotRow(page, lot.code)).toContainText('Picked up');
});

test('the owner deletes a customer without history', async ({
  page,
  device,
  facility,
}) => {
  await facility.addCustomer();
  await openCustomer(device, facility.owner);

  await chooseOption(page, 'Delete');
  await getButton(page, 'Delete customer').click();

  await expect(page.getByText('Add your first customer.')).toBeVisible();
  await device.runSync();
  expect(await listServerCustomers(facility)).toEqual([]);
});

test('a customer with a lot cannot be deleted', async ({
  page,
  device,
  facility,
}) => {
  await facility.addLot();
  await openCustomer(device, facility.owner);

  await getButton(page, 'More options').click();

  await expect(page.getByRole('button', {name: /^Delete/})).toBeDisabled();
});

test('an open customer who is deleted on another device says so', async ({
  page,
  device,
  facility,
}) => {
  const customer = await facility.addCustomer();
  await openCustomer(device, facility.owner);

  await facility.deleteRow('customers', customer.id);
  await device.runSync();

  await expect(page.getByText('This customer is no longer here')).toBeVisible();
});

test('anonymising erases the personal details and keeps the balance', async ({
  page,
  device,
  facility,
}) => {
  await addDebtor(facility, {notes: 'Pays by UPI'});
  await openCustomer(device, facility.owner);

  await chooseOption(page, 'Erase personal details');
  await expect(page.getByText('still owes ₹1,000.00')).toBeVisible();
  await getButton(page, 'Erase details').click();

  await expect(
    page.getByRole('heading', {name: 'Removed customer'}),
  ).toBeVisible();
  await expect(getBalance(page)).toHaveText('Owes₹1,000.00');
  await device.runSync();
  expect(await listServerCustomers(facility)).toMatchObject([
    {name: '', phone: null, notes: null},
  ]);
});
