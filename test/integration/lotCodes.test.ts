import {createScenario} from './support/scenario';

// On a busy machine, a push could otherwise outlast the 2 s that New Lot waits for its code.
beforeEach(() => {
  jest.useFakeTimers({doNotFake: ['Date', 'nextTick', 'setImmediate']});
});

afterEach(() => {
  jest.useRealTimers();
});

test('a lot taken in online gets the plain code L-0001', async () => {
  const {owner, customer} = await createScenario();

  const lot = await owner.takeInLot(customer.id);

  expect(lot.code).toBe('L-0001');
});

test('a lot taken in online has no second code after sync', async () => {
  const {owner, customer} = await createScenario();
  const lot = await owner.takeInLot(customer.id);

  await owner.runSync();

  expect(await owner.findRow('lots', lot.id)).toMatchObject({
    alternateCode: null,
  });
});

test('a lot taken in offline keeps its suffixed code after sync', async () => {
  const {owner, customer} = await createScenario();
  owner.setConnected(false);
  const lot = await owner.takeInLot(customer.id);

  await owner.runSync();

  expect(lot.code).toBe('L-0001-B');
  expect(await owner.findRow('lots', lot.id)).toMatchObject({
    code: 'L-0001-B',
    changeSequence: expect.any(Number),
  });
});

test('two offline devices give their lots different codes', async () => {
  const {owner, customer, openStaffDevice} = await createScenario();
  const staff = await openStaffDevice();
  owner.setConnected(false);
  staff.setConnected(false);

  const lots = [
    await owner.takeInLot(customer.id),
    await staff.takeInLot(customer.id),
  ];

  expect(lots.map(lot => lot.code)).toEqual(['L-0001-B', 'L-0001-C']);
});

test('a lost response leaves the lot with the assigned code and the code on the sack', async () => {
  const {owner, customer} = await createScenario();
  owner.platform.network.interceptRequest = () => 'dropResponse';
  const lot = await owner.takeInLot(customer.id);
  owner.platform.network.interceptRequest = null;

  await owner.runSync();

  expect(await owner.findRow('lots', lot.id)).toMatchObject({
    code: 'L-0001',
    alternateCode: lot.code,
  });
});

test('a push that hangs leaves the suffixed code after the timeout', async () => {
  const {owner, customer} = await createScenario();
  owner.platform.network.interceptRequest = () => new Promise(() => {});

  const pendingLot = owner.takeInLot(customer.id);
  await jest.advanceTimersByTimeAsync(2000);

  expect((await pendingLot).code).toBe('L-0001-B');
});

test('a lot whose push finds the session expired is still reported as saved', async () => {
  const {owner, customer} = await createScenario();
  await owner.workspace.api.auth.signOut();

  const lot = await owner.takeInLot(customer.id);

  expect(lot.code).toBe('L-0001-B');
});
