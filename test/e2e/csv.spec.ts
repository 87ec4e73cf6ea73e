import {openCustomers} from './support/customerActions';
import {expect, test} from './support/fixtures';
import {chooseCsvFile, openImportScreen} from './support/ownerActions';
import {getButton, getFigure} from './support/pageActions';

const EXCEL_CSV =
  '\uFEFFDues 2026;;\r\n;;\r\nBALANCE;NAME;Mobile\r\n₹1,25,000.5;സാജു മാത്യു;\r\n-500;Mercy Joseph;\r\n';

async function previewFile(device, facility, content) {
  await device.signIn(facility.owner);
  await openImportScreen(device);
  await chooseCsvFile(device.page, content);
}

test('the empty customer list leads to the import', async ({
  page,
  device,
  facility,
}) => {
  await openCustomers(device, facility.owner);

  await getButton(page, 'Import from CSV').click();

  await expect(getButton(page, 'Choose file')).toBeVisible();
});

test('the sample file reaches the share sheet', async ({
  page,
  device,
  facility,
}) => {
  await device.signIn(facility.owner);
  await openImportScreen(device);

  await getButton(page, 'Share a sample file').click();

  await expect
    .poll(() => device.getExternalAppRequests())
    .toMatchObject([
      {text: expect.stringContaining('Name,Phone,Opening balance')},
    ]);
});

test('an Excel file imports offline, with its balances', async ({
  page,
  device,
  facility,
}) => {
  await previewFile(device, facility, EXCEL_CSV);
  await expect(getFigure(page, 'Opening balances')).toContainText(
    '₹1,24,500.50',
  );
  await device.setAirplaneMode(true);

  await getButton(page, 'Import 2 customers').click();
  await getButton(page, 'Done').click();

  await expect(
    page.getByRole('button', {name: /സാജു മാത്യു.*₹1,25,000\.50/}),
  ).toBeVisible();
});

test('a second device finds nothing new in an imported file', async ({
  page,
  device,
  secondDevice,
  facility,
}) => {
  await previewFile(device, facility, EXCEL_CSV);
  await getButton(page, 'Import 2 customers').click();
  await page.getByText('2 customers added').waitFor();
  await device.runSync();

  await previewFile(secondDevice, facility, EXCEL_CSV);

  await expect(getFigure(secondDevice.page, 'New customers')).toHaveText(
    'New customers0',
  );
});

test('a bad row is named, and the other rows can be imported', async ({
  page,
  device,
  facility,
}) => {
  await previewFile(
    device,
    facility,
    'Name,Phone\nRavi T.,12345\nMercy Joseph,',
  );

  await expect(page.getByText('Row 2 · Ravi T.')).toBeVisible();
  await expect(page.getByText('“12345” is not a phone number.')).toBeVisible();
  await expect(getButton(page, 'Import 1 customer')).toBeVisible();
});

test('a UTF-16 file gets the way to save it correctly', async ({
  page,
  device,
  facility,
}) => {
  await previewFile(device, facility, Buffer.from(EXCEL_CSV, 'utf16le'));

  await expect(
    page.getByText('use Save As and choose “CSV UTF-8”'),
  ).toBeVisible();
});

for (const [option, expectedText] of [
  ['Each lot', 'Dried,,250,52,4.81,20.8,1000.00'],
  ['Each charge', 'Charge,1000.00,,L-0001'],
  ['Each customer', '0.00,1000.00,0.00,0.00,1000.00'],
]) {
  test(`the export "${option}" reaches the share sheet`, async ({
    page,
    device,
    facility,
  }) => {
    await facility.addLot({stage: 'dried'});
    await device.signIn(facility.owner);
    await device.openDrawerItem('Reports');

    await getButton(page, 'Export as CSV').click();
    await page.getByRole('button', {name: option}).click();

    await expect
      .poll(() => device.getExternalAppRequests())
      .toMatchObject([
        {kind: 'shareCsvFile', text: expect.stringContaining(expectedText)},
      ]);
  });
}
