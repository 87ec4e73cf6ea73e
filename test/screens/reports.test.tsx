import {screen} from '@testing-library/react-native';
import {buildCustomer, buildLot} from '../support/entityBuilders';
import {renderSignedInApp} from './support/render';
import {openDrawerItem, pressButton} from './support/userActions';

async function openReports(rows = {}) {
  const device = await renderSignedInApp(rows);
  await openDrawerItem('Reports');
  return device;
}

test('the chart gives a screen reader the date and count of each bar', async () => {
  await openReports({lots: [buildLot({createdAt: Date.now()})]});

  const bars = await screen.findAllByLabelText(/^\d+ \w+ \d{4}: \d+ lots?$/);

  expect(bars).toHaveLength(7);
});

test('an export without rows says so', async () => {
  await openReports();

  await pressButton('Export as CSV');
  await pressButton(/Each lot received/);

  expect(await screen.findByText(/nothing to export/)).toBeOnTheScreen();
});

test('an export that no app can take says so', async () => {
  const device = await openReports({customers: [buildCustomer()]});
  device.platform.externalApps.unavailableKinds.add('shareCsvFile');

  await pressButton('Export as CSV');
  await pressButton(/Each customer/);

  expect(await screen.findByText(/could not be shared/)).toBeOnTheScreen();
});
