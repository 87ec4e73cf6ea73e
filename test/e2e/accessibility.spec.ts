import {expectAccessibleControls} from './support/accessibility';
import {expect, test} from './support/fixtures';
import {addAndOpenLot, fillNewLot, getLotRow} from './support/lotActions';
import {getButton} from './support/pageActions';

test('the drawer screens have accessible controls', async ({
  page,
  device,
  facility,
}) => {
  await facility.addLot({stage: 'dried'});
  await device.signIn(facility.owner);

  for (const name of [
    'Customers',
    'Reports',
    'Printers',
    'Settings',
    'Staff',
    'Lots',
  ]) {
    await device.openDrawerItem(name);
    await page.getByRole('heading', {name, exact: true}).first().waitFor();
    await expect(page.getByRole('progressbar', {name: 'Loading'})).toHaveCount(
      0,
    );
    await expectAccessibleControls(page, name);
  }
});

test('New lot has accessible controls', async ({page, device, facility}) => {
  await facility.addCustomer();
  await device.signIn(facility.owner);

  await fillNewLot(page, 'Ravi T.', '250');

  await expectAccessibleControls(page, 'New lot');
});

test('a lot and its pickup sheet have accessible controls', async ({
  page,
  device,
  facility,
}) => {
  await addAndOpenLot(device, facility, {stage: 'ready'});

  await getButton(page, 'Advance stage').click();
  await getButton(page, 'Full amount').click();

  await expectAccessibleControls(page, 'Pickup');
});

test('My Lots has accessible controls', async ({page, device, facility}) => {
  const customer = await facility.addCustomer();
  const lot = await facility.addLot({customerId: customer.id, stage: 'ready'});

  await device.signIn(customer);
  await getLotRow(page, lot.code).waitFor();

  await expectAccessibleControls(page, 'My Lots');
});
