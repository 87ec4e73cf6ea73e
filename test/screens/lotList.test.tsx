import {screen, waitFor} from '@testing-library/react-native';
import {
  buildCustomer,
  buildLot,
  CUSTOMER_ID,
  LOT_ID,
} from '../support/entityBuilders';
import {renderSignedInApp} from './support/render';
import {fillField, pressButton, pressControl} from './support/userActions';

const SEARCH_LABEL = 'Search code or customer';

async function renderThreeLots() {
  const device = await renderSignedInApp({
    customers: [buildCustomer({id: CUSTOMER_ID})],
    lots: [
      buildLot({code: 'L-0011', id: LOT_ID}),
      buildLot({code: 'L-0012'}),
      buildLot({code: 'L-0020', stage: 'drying'}),
    ],
  });
  await screen.findByText(/L-0011/);
  return device;
}

function waitForRowCount(rowCount: number) {
  return waitFor(() =>
    expect(screen.getAllByText(/^L-00/)).toHaveLength(rowCount),
  );
}

test('a stage filter shows its count and its lots', async () => {
  await renderThreeLots();

  await pressControl('radio', 'Drying');

  await waitForRowCount(1);
  expect(screen.getByRole('radio', {checked: true})).toHaveTextContent(
    'Drying1',
  );
  expect(screen.getByText(/L-0020/)).toBeOnTheScreen();
});

test('a search without a match in one stage can be widened to all', async () => {
  await renderThreeLots();
  await pressControl('radio', /Drying/);
  await fillField(SEARCH_LABEL, '11');

  await pressButton('Show all stages');

  expect(await screen.findByText(/L-0011/)).toBeOnTheScreen();
});
