import {expect, test} from './support/fixtures';

test('acceptance 10: the staff drawer has no Reports, Settings or Staff', async ({
  page,
  device,
  facility,
}) => {
  await device.signIn(await facility.addStaff());

  await device.openDrawer();

  await expect(page.getByRole('menuitem')).toHaveText([
    /Lots/,
    /Customers/,
    /Printers/,
  ]);
});

test('the drawer counts the lots that are still at the facility', async ({
  page,
  device,
  facility,
}) => {
  await facility.addLot({stage: 'received'});
  await facility.addLot({stage: 'ready'});
  await facility.addLot({stage: 'picked_up'});
  await device.signIn(facility.owner);

  await device.openDrawer();

  await expect(page.getByRole('menuitem', {name: 'Lots'})).toHaveText(/Lots2$/);
});
