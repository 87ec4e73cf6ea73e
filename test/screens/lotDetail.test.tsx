import {screen} from '@testing-library/react-native';
import type {Role, Stage} from '../../src/types/entities';
import {
  buildCustomer,
  buildHeldPayment,
  buildLedgerEntry,
  buildLot,
  buildNotificationLog,
  buildStageEvent,
  CUSTOMER_ID,
  LOT_ID,
  type SyncedRows,
} from '../support/entityBuilders';
import {renderSignedInApp} from './support/render';
import {fillField, pressButton} from './support/userActions';

interface LotOptions extends SyncedRows {
  role?: Role;
  stage?: Stage;
}

/** Opens a lot of 250 kg that dried to 52 kg and was charged 1,000.00. */
async function openChargedLot({
  role,
  stage = 'dried',
  ...rows
}: LotOptions = {}) {
  const device = await renderSignedInApp(
    {
      customers: [buildCustomer({id: CUSTOMER_ID})],
      lots: [
        buildLot({
          id: LOT_ID,
          code: 'L-0142',
          alternateCode: 'L-0140-B',
          stage,
          dryGrams: 52_000,
          ratioHundredths: 481,
          chargeMinor: 100_000,
        }),
      ],
      stageEvents: [
        buildStageEvent({stage: 'dried', weightGrams: 52_000, rateMinor: 400}),
        buildStageEvent({stage}),
      ],
      ledgerEntries: [
        buildLedgerEntry({lotId: LOT_ID, rawGrams: 250_000, rateMinor: 400}),
      ],
      ...rows,
    },
    role,
  );
  await pressButton(/L-0142/);
  await screen.findByText('Outturn 20.8%');
  return device;
}

function queryButton(name: string | RegExp) {
  return screen.queryByRole('button', {name});
}

test('a lot with two codes shows both', async () => {
  await openChargedLot();

  expect(screen.getByText('Also marked L-0140-B')).toBeOnTheScreen();
});

test('a customer is offered no action', async () => {
  await openChargedLot({role: 'customer'});

  expect(
    queryButton(/Advance stage|Log weight|More options|Print slip/),
  ).toBeNull();
});

test('staff cannot step a lot back', async () => {
  await openChargedLot({role: 'staff'});

  await pressButton('More options');

  await screen.findByText('Cancel lot');
  expect(queryButton(/Step back/)).toBeNull();
});

test('a charged lot cannot be deleted', async () => {
  await openChargedLot();

  await pressButton('More options');

  await screen.findByText('Cancel lot');
  expect(queryButton(/Delete/)).toBeNull();
});

test('a cancelled message is not shown as undelivered', async () => {
  await openChargedLot({
    notificationLogs: [
      buildNotificationLog({status: 'failed', error: 'cancelled'}),
    ],
  });

  expect(screen.getByText(/^Cancelled .*5:10/)).toBeOnTheScreen();
  expect(screen.queryByText(/Not delivered|Failed/)).toBeNull();
});

test('a stage change gives haptic feedback', async () => {
  const {platform} = await openChargedLot();

  await pressButton('Advance stage');
  await pressButton('Mark as Ready');

  await screen.findByText('L-0142 marked as Ready');
  expect(platform.device.hapticFeedbackCount).toBe(1);
});

test('152 typed for a dry weight of 52 gets a warning', async () => {
  await openChargedLot();
  await pressButton('Log weight');

  await fillField('Dry weight', '152');
  await pressButton('Save weight');

  expect(await screen.findByText('Is 152 kg right?')).toBeOnTheScreen();
});

test('pickup offers no payment to staff without the permission', async () => {
  await openChargedLot({role: 'staff', stage: 'ready'});

  await pressButton('Advance stage');

  await screen.findByText('Only the owner can record a payment.');
  expect(screen.queryByLabelText('Payment')).toBeNull();
});

test('pickup does not ask again for a payment that awaits approval', async () => {
  await openChargedLot({
    stage: 'ready',
    heldPayments: [buildHeldPayment({amountMinor: -60_000})],
  });
  await pressButton('Advance stage');

  await pressButton('Full amount');

  expect(screen.getByLabelText('Payment')).toHaveDisplayValue('400.00');
});

test('10000 typed at pickup for a debt of 1,000.00 gets a warning', async () => {
  await openChargedLot({stage: 'ready'});
  await pressButton('Advance stage');

  await fillField('Payment', '10000');
  await pressButton('Mark as Picked up');

  expect(await screen.findByText('Save anyway')).toBeOnTheScreen();
});

test('a chamber typed with its name is shown as typed', async () => {
  await openChargedLot({
    stageEvents: [buildStageEvent({stage: 'drying', chamber: 'Chamber 2'})],
  });

  expect(screen.getByText(/· Chamber 2$/)).toBeOnTheScreen();
});
