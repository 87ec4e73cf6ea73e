import {getPastDate} from './support/customerActions';
import {expect, test} from './support/fixtures';
import {openOwnerScreen, selectPastMonths} from './support/ownerActions';
import {getButton, getFigure} from './support/pageActions';

test('Reports shows every figure while offline', async ({
  page,
  device,
  facility,
}) => {
  const customer = await facility.addCustomer();
  await facility.addLot({customerId: customer.id, stage: 'ready'});
  await facility.addLot({
    customerId: customer.id,
    stage: 'picked_up',
    rawKg: '100',
    dryKg: '20',
  });
  await facility.addPayment(customer, '600', {method: 'upi'});
  await facility.addAdjustment(customer, '-50', 'Discount');
  await facility.addPayment(await facility.addCustomer({name: 'Mercy'}), '200');
  await device.signIn(facility.owner);
  await device.setAirplaneMode(true);

  await device.openDrawerItem('Reports');

  for (const [label, value] of Object.entries({
    'Lots received': '2',
    'Picked up': '1',
    'Raw kg': '350',
    'Dry kg': '72',
    'Average ratio': '4.86',
    Outturn: '20.6%',
    'Dry in store now': '52 kg',
    Charges: '₹1,400.00',
    Payments: '₹800.00',
    'Total outstanding': '₹750.00',
    UPI: '₹600.00',
    Cash: '₹200.00',
    Latha: '₹800.00',
    'Opening balance': '₹0.00',
    Adjustments: '−₹50.00',
    'Closing balance': '₹550.00',
    'Credit · 1': '₹200.00',
  })) {
    await expect(getFigure(page, label).first()).toHaveText(label + value);
  }
});

test('30 days includes a lot that 7 days leaves out', async ({
  page,
  device,
  facility,
}) => {
  await facility.addLot({at: getPastDate(10)});
  await openOwnerScreen(device, facility, 'Reports');
  await expect(page.getByText('No lots received in this period')).toBeVisible();

  await page.getByRole('radio', {name: '30 days'}).click();

  await expect(page.getByRole('img', {name: ': 1 lot'})).toHaveCount(1);
});

test('a custom range of half a year has a bar for each month', async ({
  page,
  device,
  facility,
}) => {
  await facility.addLot();
  await openOwnerScreen(device, facility, 'Reports');

  await selectPastMonths(page, 6);

  await expect(page.getByText('Lots per month')).toBeVisible();
  await expect(page.getByRole('img', {name: /: \d+ lots?$/})).toHaveCount(7);
});

test('a tap on a narrow bar shows its date and count', async ({
  page,
  device,
  facility,
}) => {
  await facility.addLot({at: getPastDate(10)});
  await openOwnerScreen(device, facility, 'Reports');
  await page.getByRole('radio', {name: '30 days'}).click();
  const bar = page.getByRole('img', {name: ': 1 lot'});
  const {x, y, width, height} = await bar.boundingBox();

  await page.mouse.click(x + width / 2, y + height / 2);

  await expect(
    page.getByText(await bar.getAttribute('aria-label')),
  ).toBeVisible();
});

test('a top customer opens that customer', async ({page, device, facility}) => {
  await facility.addLot();
  await openOwnerScreen(device, facility, 'Reports');

  await getButton(page, 'Ravi T. 250 kg').click();

  await expect(page.getByRole('heading', {name: 'Ravi T.'})).toBeVisible();
});
