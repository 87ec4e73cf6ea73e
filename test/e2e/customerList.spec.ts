import {
  addDebtor,
  getCustomerRows,
  getPastDate,
  listServerCustomers,
  openCustomers,
} from './support/customerActions';
import {expect, test} from './support/fixtures';
import {
  getButton,
  getField,
  getFigure,
  swipeLeft,
  waitForSheetsToClose,
} from './support/pageActions';

test('the first customer is added from the empty list', async ({
  page,
  device,
  facility,
}) => {
  await openCustomers(device, facility.owner);
  await expect(page.getByText('Add your first customer.')).toBeVisible();

  await getButton(page, 'Add customer').click();
  await getField(page, 'Name').fill(' Ravi T. ');
  await getField(page, 'Phone number').fill('094000 00163');
  await getButton(page, 'Send messages by: SMS').click();
  await page.getByRole('radio', {name: 'WhatsApp'}).click();
  await getButton(page, 'Message language: English').click();
  await page.getByRole('radio', {name: 'தமிழ்'}).click();
  await getButton(page, 'Save customer').click();

  await expect(getCustomerRows(page)).toHaveText([
    /Ravi T\.94000 00163₹0\.00Settled/,
  ]);
  await device.runSync();
  expect(await listServerCustomers(facility)).toMatchObject([
    {
      name: 'Ravi T.',
      phone: '+919400000163',
      preferredChannel: 'whatsapp',
      language: 'ta',
    },
  ]);
});

test('staff add a customer who has no phone', async ({
  page,
  device,
  facility,
}) => {
  await openCustomers(device, await facility.addStaff());

  await getButton(page, 'Add customer').click();
  await getField(page, 'Name').fill('സാജു മാത്യു');
  await getButton(page, 'Save customer').click();

  await expect(getCustomerRows(page)).toHaveText([/No phone/]);
  await device.runSync();
  expect(await listServerCustomers(facility)).toMatchObject([
    {name: 'സാജു മാത്യു', phone: null, preferredChannel: 'none'},
  ]);
});

test('each invalid customer field gets its own message', async ({
  page,
  device,
  facility,
}) => {
  await openCustomers(device, facility.owner);

  await getButton(page, 'Add customer').click();
  await getField(page, 'Phone number').fill('12345');
  await getField(page, 'Special rate').fill('0');
  await getButton(page, 'Save customer').click();

  await expect(page.getByRole('alert')).toHaveText([
    'Enter a name.',
    'This phone number doesn’t look right. Check the digits.',
    'The rate must be more than 0.',
  ]);
});

test('a duplicate phone number is saved after a warning', async ({
  page,
  device,
  facility,
}) => {
  const {phone} = await facility.addCustomer();
  await openCustomers(device, facility.owner);

  await getButton(page, 'Add customer').click();
  await getField(page, 'Name').fill('Suma Ravi');
  await getField(page, 'Phone number').fill(phone!);
  await expect(page.getByText('also saved for Ravi T.')).toBeVisible();
  await getButton(page, 'Save customer').click();

  await expect(getCustomerRows(page)).toHaveText([/Ravi T\./, /Suma Ravi/]);
});

test('a swipe opens the customer’s payment form', async ({
  page,
  device,
  facility,
}) => {
  await addDebtor(facility);
  await openCustomers(device, facility.owner);
  await waitForSheetsToClose(page);

  await swipeLeft(getCustomerRows(page));
  await page.getByLabel('Payment', {exact: true}).click();

  await expect(getButton(page, 'Full amount · ₹1,000.00')).toBeVisible();
});

test('scrolling loads the customers after the first page', async ({
  page,
  device,
  facility,
}) => {
  for (let index = 10; index < 65; index++) {
    await facility.addCustomer({name: `Grower ${index}`, phone: null});
  }
  await openCustomers(device, facility.owner);
  await getCustomerRows(page).first().hover();

  await expect(async () => {
    await page.mouse.wheel(0, 2000);
    expect(await page.getByText('Grower 64').count()).toBe(1);
  }).toPass();
});

test.describe('with two debtors and one customer in credit', () => {
  test.beforeEach(async ({device, facility}) => {
    await facility.addPayment(
      await facility.addCustomer({name: 'Anitha', phone: null}),
      '500',
    );
    await addDebtor(facility, {name: 'Jose', phone: '+919400000127'});
    const pandian = await facility.addCustomer({name: 'Pandian', phone: null});
    await facility.addLot({
      customerId: pandian.id,
      stage: 'dried',
      rawKg: '200',
      at: getPastDate(20),
    });
    await openCustomers(device, facility.owner);
  });

  test('the owner’s totals keep credit apart from debt', async ({page}) => {
    await expect(getFigure(page, 'To collect · 2')).toContainText('₹1,800.00');
    await expect(getFigure(page, 'Credit · 1')).toContainText('₹500.00');
  });

  for (const [label, expectedRows] of [
    ['Highest amount first', [/Jose/, /Pandian/, /Anitha/]],
    [
      'Oldest debt first',
      [/PandianUnpaid 20 days/, /JoseUnpaid since today/, /Anitha/],
    ],
  ] as const) {
    test(`the list sorts by "${label}"`, async ({page}) => {
      await getButton(page, 'Sort customers').click();
      await page.getByRole('radio', {name: label}).click();

      await expect(getCustomerRows(page)).toHaveText(expectedRows);
    });
  }

  test('the search matches a part of a phone number', async ({page}) => {
    await page.getByLabel('Search name or phone').fill('00127');

    await expect(getCustomerRows(page)).toHaveText([/Jose/]);
  });

  test('a search without a match starts a customer of that name', async ({
    page,
  }) => {
    await page.getByLabel('Search name or phone').fill('Mercy');
    await expect(page.getByText('Nothing matches “Mercy”')).toBeVisible();

    await getButton(page, 'Add customer').click();

    await expect(getField(page, 'Name')).toHaveValue('Mercy');
  });
});
