import {expect, test} from './support/fixtures';
import {getLotRow, getTimeline, listServerAmounts} from './support/lotActions';
import {getButton, startTapCounter} from './support/pageActions';

test('moving 20 lots to Drying takes at most 24 taps', async ({
  page,
  device,
  facility,
}) => {
  const customer = await facility.addCustomer({phone: null});
  const lots = await Promise.all(
    Array.from({length: 20}, (_, index) =>
      facility.addLot({customerId: customer.id, code: `L-${1000 + index}-Z`}),
    ),
  );
  await device.signIn(facility.owner);
  const getTapCount = await startTapCounter(page);

  await getButton(page, 'Update several lots').click();
  for (const {code} of lots) {
    await page.getByRole('checkbox', {name: code}).click();
  }
  await getButton(page, 'Advance 20 lots').click();
  await page.getByLabel('Chamber').click();
  await page.keyboard.insertText('2');
  await getButton(page, 'Mark 20 lots as Drying').click();

  await expect(page.getByRole('radio', {name: 'Drying 20'})).toBeVisible();
  expect(await getTapCount()).toBeLessThanOrEqual(24);
});

test('the chamber of a batch shows on each timeline', async ({
  page,
  device,
  facility,
}) => {
  const lot = await facility.addLot();
  await device.signIn(facility.owner);
  await getButton(page, 'Update several lots').click();
  await page.getByRole('checkbox', {name: 'Select all'}).click();

  await getButton(page, 'Advance 1 lot').click();
  await page.getByLabel('Chamber').fill('2');
  await getButton(page, 'Mark 1 lot as Drying').click();

  await getLotRow(page, lot.code).click();
  await expect(getTimeline(page)).toContainText('Chamber 2');
});

test.describe('dry weights of 250 kg and 100 kg lots', () => {
  test.beforeEach(async ({page, device, facility}) => {
    await facility.addLot({stage: 'drying', rawKg: '250'});
    await facility.addLot({stage: 'drying', rawKg: '100'});
    await device.signIn(facility.owner);
    await page.getByRole('radio', {name: 'Drying'}).click();
    await getButton(page, 'Update several lots').click();
    await page.getByRole('checkbox', {name: 'Select all'}).click();
    await getButton(page, 'Enter 2 dry weights').click();
    await page.getByLabel('Dry weight of L-0001').fill('52');
  });

  test('each has its ratio and yield beside it', async ({page}) => {
    await page.keyboard.press('Enter');
    await expect(page.getByLabel('Dry weight of L-0002')).toBeFocused();
    await page.keyboard.insertText('20');

    await expect(page.getByRole('group').filter({hasText: '%'})).toHaveText([
      '4.8120.8%',
      '5.0020.0%',
    ]);
  });

  test('saving charges each lot', async ({page, facility}) => {
    await page.getByLabel('Dry weight of L-0002').fill('20');
    await getButton(page, 'Mark 2 lots as Dried').click();

    await expect(getLotRow(page, 'Dried')).toHaveCount(2);
    await expect
      .poll(async () => (await listServerAmounts(facility)).sort())
      .toEqual(['1000.00', '400.00']);
  });

  test('a missing one is refused beside its field', async ({page}) => {
    await getButton(page, 'Mark 2 lots as Dried').click();

    await expect(page.getByRole('alert')).toHaveText('Enter the weight.');
    await expect(page.getByLabel('Dry weight of L-0002')).toBeFocused();
  });

  test('a lot without one can be left in Drying', async ({page}) => {
    await getButton(page, 'Mark 2 lots as Dried').click();

    await getButton(page, 'Leave in Drying').click();
    await getButton(page, 'Mark 1 lot as Dried').click();

    await expect(getLotRow(page, 'L-0001')).toContainText('52 kg');
    await expect(getLotRow(page, 'L-0002')).toContainText('Drying');
  });

  test('one above the raw weight is refused when its field loses focus', async ({
    page,
  }) => {
    await page.getByLabel('Dry weight of L-0001').fill('520');

    await page.keyboard.press('Enter');

    await expect(page.getByRole('alert')).toHaveText(
      'The weight can’t be more than the raw weight.',
    );
  });

  test('an unusual one is named before saving', async ({page}) => {
    await page.getByLabel('Dry weight of L-0002').fill('80');
    await getButton(page, 'Mark 2 lots as Dried').click();

    await expect(page.getByRole('dialog')).toContainText(
      'Check L-0002 on the scale.',
    );
  });
});
