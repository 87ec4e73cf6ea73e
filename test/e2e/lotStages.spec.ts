import {expect, test} from './support/fixtures';
import {
  addAndOpenLot,
  advanceLot,
  getLotRow,
  getTimeline,
  listServerAmounts,
  openLot,
  submitAdvance,
} from './support/lotActions';
import {getButton, getFigure, swipeLeft} from './support/pageActions';

test('acceptance 3: 52 kg dried from 250 kg gives 4.81 and a charge of 1,000.00', async ({
  page,
  device,
  facility,
}) => {
  await addAndOpenLot(device, facility);

  await advanceLot(page, 'Drying');
  await advanceLot(page, 'Dried', '52');

  await expect(getFigure(page, 'Ratio')).toContainText('4.81');
  await expect(getFigure(page, 'Charge ·')).toContainText('₹1,000.00');
  await page.getByRole('button', {name: 'Ravi T.'}).click();
  await expect(getFigure(page, 'Owes')).toContainText('₹1,000.00');
});

test('acceptance 4: a dry weight of 260 kg is refused and nothing is saved', async ({
  page,
  device,
  facility,
}) => {
  const lot = await addAndOpenLot(device, facility, {stage: 'drying'});

  await submitAdvance(page, 'Dried', '260');

  await expect(page.getByRole('alert')).toHaveText(
    'The weight can’t be more than the raw weight.',
  );
  await device.restartApp();
  await expect(getLotRow(page, lot.code)).toContainText(/Drying.*Dry–Ratio–/);
});

test('acceptance 7: a Dried lot is offered only Ready', async ({
  page,
  device,
  facility,
}) => {
  await addAndOpenLot(device, facility, {stage: 'dried'});

  await getButton(page, 'Advance stage').click();

  const sheet = page.getByRole('dialog');
  await expect(sheet.getByRole('button', {name: /^Mark as/})).toHaveText([
    'Mark as Ready',
  ]);
  await expect(sheet).not.toContainText('Picked up');
});

test('an unusually low dry weight is saved after a warning', async ({
  page,
  device,
  facility,
}) => {
  await addAndOpenLot(device, facility, {stage: 'drying'});

  await submitAdvance(page, 'Dried', '24.9');
  await expect(page.getByText('less than a tenth')).toBeVisible();
  await getButton(page, 'Save anyway').click();

  await expect(getTimeline(page)).toContainText('Dried24.9 kg');
});

test('Log weight updates the ratio and keeps the stage', async ({
  page,
  device,
  facility,
}) => {
  await addAndOpenLot(device, facility, {stage: 'drying'});

  await getButton(page, 'Log weight').click();
  await page.getByLabel('Weight', {exact: true}).fill('125');
  await getButton(page, 'Save weight').click();

  await expect(getTimeline(page)).toContainText(/Weighed125\skg.*Ratio 2\.00/);
  await expect(page.getByRole('button', {name: 'Ravi T.'})).toContainText(
    'Drying',
  );
});

test('a swipe on the list advances the lot', async ({
  page,
  device,
  facility,
}) => {
  const lot = await facility.addLot();
  await device.signIn(facility.owner);

  await swipeLeft(getLotRow(page, lot.code));
  await page.getByText('Advance stage').click();
  await getButton(page, 'Mark as Drying').click();

  await expect(getLotRow(page, lot.code)).toContainText('Drying');
});

test('a stage change shows live on a second device', async ({
  page,
  device,
  secondDevice,
  facility,
}) => {
  const lot = await facility.addLot();
  await secondDevice.signIn(await facility.addStaff());
  await openLot(device, facility.owner, lot);

  await advanceLot(page, 'Drying');

  await expect(getLotRow(secondDevice.page, lot.code)).toContainText('Drying');
});

test('an open sheet refuses a stage that another device has entered', async ({
  page,
  device,
  facility,
}) => {
  const lot = await addAndOpenLot(device, facility);
  await getButton(page, 'Advance stage').click();
  await expect(getButton(page, 'Mark as Drying')).toBeVisible();
  await facility.addStageEvent(lot, {stage: 'drying'});
  await device.runSync();

  await getButton(page, 'Mark as Drying').click();

  await expect(page.getByRole('alert')).toContainText('already changed');
});

test('two offline devices that mark a lot Dried give one charge', async ({
  device,
  secondDevice,
  facility,
}) => {
  const lot = await addAndOpenLot(device, facility, {stage: 'drying'});
  await openLot(secondDevice, await facility.addStaff(), lot);
  for (const offlineDevice of [device, secondDevice]) {
    await offlineDevice.setAirplaneMode(true);
    await advanceLot(offlineDevice.page, 'Dried', '52');
  }

  for (const offlineDevice of [device, secondDevice]) {
    await offlineDevice.setAirplaneMode(false);
    await offlineDevice.runSync();
  }

  expect(await listServerAmounts(facility)).toEqual(['1000.00']);
  await secondDevice.page.getByRole('button', {name: 'Ravi T.'}).click();
  await expect(getFigure(secondDevice.page, 'Owes')).toContainText('₹1,000.00');
});
