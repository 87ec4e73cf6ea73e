import {formatLocalDate} from '../../src/domain/dateFormatting';
import {addDays, getLocalDate} from '../../src/domain/dates';
import {
  addDebtor,
  getBalance,
  getLedgerRows,
  openCustomer,
  openCustomers,
  submitPayment,
  takeHeldPayment,
} from './support/customerActions';
import {expect, test} from './support/fixtures';
import {listServerAmounts} from './support/lotActions';
import {getButton, getField, getFigure} from './support/pageActions';

test('acceptance 5: a payment of 600 and an adjustment of −50 leave 350.00 of 1,000.00', async ({
  page,
  device,
  facility,
}) => {
  await addDebtor(facility);
  await openCustomer(device, facility.owner);
  await expect(getBalance(page)).toHaveText('Owes₹1,000.00');

  await submitPayment(page, '600');
  await getButton(page, 'Add adjustment').click();
  await getField(page, 'Amount').fill('−50');
  await getField(page, 'Reason').fill('Regular customer discount');
  await getButton(page, 'Save adjustment').click();

  await expect(getBalance(page)).toHaveText('Owes₹350.00');
  await expect(getLedgerRows(page)).toContainText([
    /−₹50\.00.*Balance ₹350\.00/,
    /−₹600\.00.*Balance ₹400\.00/,
    /\+₹1,000\.00.*Balance ₹1,000\.00/,
  ]);
  await device.runSync();
  expect(await listServerAmounts(facility)).toEqual([
    '1000.00',
    '-600.00',
    '-50.00',
  ]);
});

test.describe('for a customer who owes 1,000.00', () => {
  test.beforeEach(async ({device, facility}) => {
    await addDebtor(facility);
    await openCustomer(device, facility.owner);
  });

  test('an overpayment is previewed as credit', async ({page}) => {
    await getButton(page, 'Record payment').click();

    await getField(page, 'Amount').fill('₹1,250.5');

    await expect(getFigure(page, 'New balance')).toContainText('₹250.50Credit');
  });

  test('a payment keeps its method and note', async ({page}) => {
    await getButton(page, 'Record payment').click();
    await getButton(page, 'Full amount · ₹1,000.00').click();
    await page.getByRole('radio', {name: 'UPI'}).click();
    await getField(page, 'Note').fill('Paid by his son');
    await getButton(page, 'Save payment').click();

    await getLedgerRows(page).filter({hasText: 'Payment · UPI'}).click();

    await expect(page.getByRole('dialog')).toContainText(
      /−₹1,000\.00.*Latha.*Paid by his son/,
    );
  });

  test('a payment dated yesterday precedes today’s charge', async ({
    page,
    timeZone,
  }) => {
    const today = getLocalDate(Date.now(), timeZone);
    await getButton(page, 'Record payment').click();
    await getField(page, 'Amount').fill('600');
    await getButton(page, 'Date: Today').click();
    if (today.endsWith('-01')) {
      await getButton(page, 'Previous month').click();
    }
    await page
      .getByLabel(formatLocalDate(addDays(today, -1), 'en'), {exact: true})
      .click();
    await getButton(page, 'Save payment').click();

    await expect(getLedgerRows(page)).toHaveText([
      /Drying.*Balance ₹400\.00/,
      /Yesterday.*Credit ₹600\.00/,
    ]);
  });

  test('a payment of 0 is refused', async ({page}) => {
    await submitPayment(page, '0');

    await expect(page.getByRole('alert')).toHaveText(
      'The amount must be more than 0.',
    );
  });

  test('an adjustment needs an amount other than 0 and a reason', async ({
    page,
  }) => {
    await getButton(page, 'Add adjustment').click();
    await getField(page, 'Amount').fill('0');
    await getButton(page, 'Save adjustment').click();

    await expect(page.getByRole('alert')).toHaveText([
      'The amount can’t be 0.',
      'Enter a reason.',
    ]);
  });

  test('a payment that failed on a full disk can be saved again', async ({
    page,
    device,
  }) => {
    await device.setSwitches({isDiskFull: true});
    await submitPayment(page, '600');
    await expect(page.getByRole('alert')).toContainText('Free some space');

    await device.setSwitches({isDiskFull: false});
    await getButton(page, 'Save payment').click();

    await expect(getBalance(page)).toHaveText('Owes₹400.00');
  });
});

test('permitted staff record payments but no adjustments', async ({
  page,
  device,
  facility,
}) => {
  await addDebtor(facility);
  await facility.updateSettings({staffCanTakePayments: true});
  await openCustomer(device, await facility.addStaff());

  await submitPayment(page, '600');

  await expect(getLedgerRows(page).first()).toContainText(/−₹600\.00.*Biju/);
  await expect(getButton(page, 'Add adjustment')).toBeHidden();
});

test('the owner voids a payment with a reason', async ({
  page,
  device,
  facility,
}) => {
  await facility.addPayment(await addDebtor(facility), '600');
  await openCustomer(device, facility.owner);

  await getLedgerRows(page).filter({hasText: 'Payment'}).click();
  await getButton(page, 'Void entry').click();
  await getField(page, 'Reason').fill('Wrong customer');
  await getButton(page, 'Void entry').click();

  await expect(getLedgerRows(page)).toHaveText([
    /Reversed: Payment.*Wrong customer.*Balance ₹1,000\.00/,
    /Later reversed/,
    /Drying/,
  ]);
  await device.runSync();
  expect(await listServerAmounts(facility)).toEqual([
    '1000.00',
    '-600.00',
    '600.00',
  ]);
});

test.describe('a staff payment that arrives without permission', () => {
  test.beforeEach(async ({secondDevice, facility}) => {
    await addDebtor(facility);
    await takeHeldPayment(secondDevice, facility);
  });

  test('counts only after the owner accepts it', async ({
    page,
    device,
    secondDevice,
    facility,
  }) => {
    const staffPage = secondDevice.page;
    await expect(
      staffPage.getByText('Awaiting approval', {exact: true}),
    ).toBeVisible();
    await expect(getBalance(staffPage)).toHaveText('Owes₹1,000.00');
    await openCustomers(device, facility.owner);

    await getButton(page, '1 payment is awaiting approval').click();
    await page.getByRole('dialog').getByText('Ravi T.').click();
    await getButton(page, 'Accept').click();

    await expect(getBalance(page)).toHaveText('Owes₹400.00');
    await device.runSync();
    await secondDevice.runSync();
    await expect(getBalance(staffPage)).toHaveText('Owes₹400.00');
  });

  test('is reported to the staff member when the owner dismisses it', async ({
    page,
    device,
    secondDevice,
    facility,
  }) => {
    const staffPage = secondDevice.page;
    await openCustomer(device, facility.owner);

    await getButton(page, 'Dismiss').click();
    await getButton(page, 'Dismiss payment').click();
    await expect(page.getByText('Dismissed payments')).toBeVisible();
    await device.runSync();
    await secondDevice.runSync();

    await expect(
      staffPage
        .getByText('The owner dismissed this payment')
        .filter({visible: true}),
    ).toHaveCount(1);
    await expect(getBalance(staffPage)).toHaveText('Owes₹1,000.00');
  });
});
