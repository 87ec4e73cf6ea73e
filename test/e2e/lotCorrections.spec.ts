import {expect, test} from './support/fixtures';
import {
  addAndOpenLot,
  getTimeline,
  listServerAmounts,
} from './support/lotActions';
import {chooseOption, getButton, getFigure} from './support/pageActions';

test('a corrected raw weight reverses and replaces the charge', async ({
  page,
  device,
  facility,
}) => {
  await addAndOpenLot(device, facility, {stage: 'dried'});

  await chooseOption(page, 'Edit');
  await page.getByLabel('Raw weight').fill('205');
  await expect(page.getByText('₹820.00 charged instead')).toBeVisible();
  await getButton(page, 'Save changes').click();

  await expect
    .poll(() => listServerAmounts(facility))
    .toEqual(['1000.00', '-1000.00', '820.00']);
});

test('Edit moves a lot to another customer', async ({
  page,
  device,
  facility,
}) => {
  await facility.addCustomer({name: 'Mercy Joseph'});
  await addAndOpenLot(device, facility, {stage: 'dried'});

  await chooseOption(page, 'Edit');
  await getButton(page, 'Customer: Ravi T.').click();
  await page.getByRole('button', {name: 'Mercy Joseph'}).click();
  await expect(
    page.getByText('Mercy Joseph will be charged ₹1,000.00'),
  ).toBeVisible();
  await getButton(page, 'Save changes').click();

  await expect(
    page.getByRole('button', {name: 'Mercy Joseph Dried'}),
  ).toBeVisible();
});

test('a note edit keeps a weight that another device corrected meanwhile', async ({
  page,
  device,
  facility,
}) => {
  const lot = await addAndOpenLot(device, facility);
  await chooseOption(page, 'Edit');
  await page.getByLabel('Grade note').fill('Bold');
  await facility.upsertRow('lots', {rawKg: '205'}, lot.id);
  await device.runSync();

  await getButton(page, 'Save changes').click();

  await expect(page.getByRole('button', {name: 'Ravi T. Bold'})).toBeVisible();
  await expect(getFigure(page, 'Raw')).toContainText('205 kg');
});

test('an untouched field of Edit follows another device’s correction', async ({
  page,
  device,
  facility,
}) => {
  const lot = await addAndOpenLot(device, facility, {stage: 'dried'});
  await chooseOption(page, 'Edit');
  await page.getByLabel('Grade note').fill('Bold');

  await facility.upsertRow('lots', {rawKg: '205'}, lot.id);

  await expect(page.getByLabel('Raw weight')).toHaveValue('205');
  await expect(page.getByText('will be reversed')).toBeHidden();
});

test('Edit still asks before discarding after another device’s correction', async ({
  page,
  device,
  facility,
}) => {
  const lot = await addAndOpenLot(device, facility);
  await chooseOption(page, 'Edit');
  await page.getByLabel('Grade note').fill('Bold');
  await facility.upsertRow('lots', {rawKg: '205'}, lot.id);
  await expect(page.getByLabel('Raw weight')).toHaveValue('205');

  await getButton(page, 'Close').click();

  await expect(getButton(page, 'Discard')).toBeVisible();
});

test('a step back shows its reason on the timeline', async ({
  page,
  device,
  facility,
}) => {
  await addAndOpenLot(device, facility, {stage: 'dried'});

  await chooseOption(page, 'Step back one stage');
  await page.getByLabel('Reason').fill('Still damp');
  await getButton(page, 'Move back to Drying').click();

  await expect(getTimeline(page)).toContainText(
    /Moved back to Drying.*Still damp/,
  );
});

test('the owner waives the charge of a cancelled lot', async ({
  page,
  device,
  facility,
}) => {
  await addAndOpenLot(device, facility, {stage: 'dried'});

  await chooseOption(page, 'Cancel lot');
  await page.getByRole('switch', {name: 'Waive the charge'}).click();
  await getButton(page, 'Cancel lot').click();

  await expect(getFigure(page, 'Charge waived')).toBeVisible();
  await expect
    .poll(() => listServerAmounts(facility))
    .toEqual(['1000.00', '-1000.00']);
});

test('the owner deletes an uncharged lot', async ({page, device, facility}) => {
  await addAndOpenLot(device, facility);

  await chooseOption(page, 'Delete');
  await getButton(page, 'Delete lot').click();

  await expect(page.getByText('No lots yet')).toBeVisible();
});
