import {act, screen, waitFor} from '@testing-library/react-native';
import * as textModule from '../../src/components/display/Text';
import {updateLot} from '../../src/services/repositories/lotRepository';
import {SYNC_TABLES} from '../../src/services/sync/decodeChanges';
import {
  buildCustomer,
  buildLedgerEntry,
  buildLot,
  CUSTOMER_ID,
  LOT_ID,
} from '../support/entityBuilders';
import {renderSignedInApp} from './support/render';
import {stubServer} from './support/stubServer';
import {fillField, openDrawerItem, pressButton} from './support/userActions';

const ROWS = {
  customers: [
    buildCustomer({name: 'Anil K.'}),
    buildCustomer({name: 'Jose M.'}),
    buildCustomer({name: 'Ravi T.', id: CUSTOMER_ID}),
  ],
  lots: [
    buildLot({code: 'L-0011', id: LOT_ID}),
    buildLot({code: 'L-0012'}),
    buildLot({code: 'L-0020'}),
  ],
  ledgerEntries: [buildLedgerEntry({lotCode: 'L-0007', at: 1})],
};

const EMPTY_PAGE = {
  changes: Object.fromEntries(SYNC_TABLES.map(table => [table, []])),
  tombstones: [],
  cursor: 'a:1',
  hasMore: false,
  progress: 1,
  lastLotNumber: 20,
  availableChannels: ['push', 'whatsapp', 'sms'],
};

// Every screen and row renders `Text`, which is not memoised.
const textSpy = jest.spyOn(textModule, 'Text');

/** Lists the distinct matches of `pattern` in the texts rendered since the spy was cleared. */
function listRenderedMatches(pattern: RegExp) {
  const texts = textSpy.mock.calls.flatMap(([{children}]) => children);
  return [...new Set(texts.flatMap(text => String(text).match(pattern) ?? []))];
}

const listRenderedCodes = () => listRenderedMatches(/L-\d+/);
const listRenderedNames = () => listRenderedMatches(/Anil|Jose|Ravi/);

async function renderLots() {
  const device = await renderSignedInApp(ROWS);
  await screen.findByText(/L-0011/);
  textSpy.mockClear();
  return device;
}

async function renderCustomers() {
  const device = await renderLots();
  await openDrawerItem('Customers');
  await screen.findByText('Anil K.');
  textSpy.mockClear();
  return device;
}

async function renderLedger() {
  const device = await renderCustomers();
  await pressButton(/Ravi T\./);
  await screen.findByText(/L-0007/);
  textSpy.mockClear();
  return device;
}

async function runEmptySync(device) {
  stubServer(device.platform, {'/sync/pull': {status: 200, body: EMPTY_PAGE}});
  await act(async () => {
    await device.runSync();
    // react-query notifies its components on a timer.
    await jest.advanceTimersByTimeAsync(0);
  });
}

test.each([
  ['Lots', renderLots],
  ['Customers', renderCustomers],
  ['a ledger', renderLedger],
])('a sync without changes does not render %s', async (_, renderScreen) => {
  const device = await renderScreen();
  await runEmptySync(device);
  textSpy.mockClear();

  await runEmptySync(device);

  expect(textSpy).not.toHaveBeenCalled();
});

test('a keystroke renders none of the remaining lots', async () => {
  await renderLots();

  await fillField('Search code or customer', '1');

  await waitFor(() => expect(screen.queryByText(/L-0020/)).toBeNull());
  expect(listRenderedCodes()).toEqual([]);
});

test('a changed lot renders only its own row', async () => {
  const {workspace} = await renderLots();

  await act(() => updateLot(workspace, LOT_ID, {rawGrams: 205_000}));

  await screen.findByText('205 kg');
  expect(listRenderedCodes()).toEqual(['L-0011']);
});

test('a keystroke renders none of the remaining customers', async () => {
  await renderCustomers();

  await fillField('Search name or phone', 'a');

  await waitFor(() => expect(screen.queryByText('Jose M.')).toBeNull());
  expect(listRenderedNames()).toEqual([]);
});

test("a payment renders only its customer's row", async () => {
  const device = await renderCustomers();

  await act(() => device.takePayment(CUSTOMER_ID, 60_000));

  await screen.findAllByText('₹400.00');
  expect(listRenderedNames()).toEqual(['Ravi']);
});

test('a payment renders none of the earlier ledger rows', async () => {
  const device = await renderLedger();

  await act(() => device.takePayment(CUSTOMER_ID, 60_000));

  await screen.findByText(/600\.00/);
  expect(listRenderedCodes()).toEqual([]);
});

test('a list of 500 lots mounts less than one page of rows', async () => {
  const lots = Array.from({length: 500}, (_, index) =>
    buildLot({code: `L-${1000 + index}`}),
  );

  await renderSignedInApp({...ROWS, lots});

  expect((await screen.findAllByText(/^L-1/)).length).toBeLessThan(50);
});
