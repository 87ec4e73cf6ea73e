import {expect, test} from './support/fixtures';
import {getLotRow} from './support/lotActions';
import {createFailedItem} from './support/outboxActions';
import {getButton} from './support/pageActions';

test('a rejected change is listed with its reason', async ({
  page,
  device,
  facility,
}) => {
  await createFailedItem(device, facility);

  await getButton(page, '1 change could not sync').click();

  await expect(page.getByText('Marked as Dried · 52 kg')).toBeVisible();
  await expect(
    page.getByText('The weight can’t be more than the raw weight.'),
  ).toBeVisible();
});

test('Retry syncs a rejected change once its cause is fixed', async ({
  page,
  device,
  facility,
}) => {
  const lot = await createFailedItem(device, facility);
  await facility.upsertRow('lots', {rawKg: '250'}, lot.id);

  await getButton(page, '1 change could not sync').click();
  await getButton(page, 'Retry').click();

  await expect(page.getByText('Everything is synced')).toBeVisible();
});

test('Discard shows the lot as the server has it', async ({
  page,
  device,
  facility,
}) => {
  const lot = await createFailedItem(device, facility);

  await getButton(page, '1 change could not sync').click();
  await getButton(page, 'Discard').click();
  await getButton(page.getByRole('dialog'), 'Discard').click();
  await page.getByText('Everything is synced').waitFor();
  await getButton(page, 'Back').click();

  await expect(getLotRow(page, lot.code)).toContainText('Drying');
});
