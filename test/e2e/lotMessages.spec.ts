import {listGatewayMessages, setGatewayModes} from '../support/devServer';
import {expect, test} from './support/fixtures';
import {
  advanceLot,
  getLotRow,
  getMessageLog,
  openLot,
} from './support/lotActions';
import {getButton} from './support/pageActions';

let phone: string;

async function listReadyMessages(serverUrl: string) {
  const messages = await listGatewayMessages(serverUrl, phone);
  return messages.filter(({text}) => text.includes('ready for pickup'));
}

test.beforeEach(async ({page, device, facility}) => {
  const customer = await facility.addCustomer();
  phone = customer.phone!;
  const lot = await facility.addLot({customerId: customer.id, stage: 'dried'});
  await openLot(device, facility.owner, lot);
  await expect(getMessageLog(page)).toHaveText([/Sent/, /Sent/]);
});

test('a lot marked Ready offline notifies once after sync', async ({
  page,
  device,
  serverUrl,
}) => {
  await device.setAirplaneMode(true);
  await advanceLot(page, 'Ready');
  await expect(getMessageLog(page).first()).toContainText(/Ready.*Queued/);

  await device.setAirplaneMode(false);

  await expect(getMessageLog(page)).toHaveText([
    /Ready.*Sent/,
    /Dried/,
    /Received/,
  ]);
  expect(await listReadyMessages(serverUrl)).toHaveLength(1);
});

test.describe('when the SMS gateway refuses the Ready message', () => {
  test.beforeEach(async ({page, serverUrl}) => {
    await setGatewayModes(serverUrl, {sms: 'refuse'}, phone);
    await advanceLot(page, 'Ready');
    await getButton(page, 'Resend').waitFor();
  });

  test('acceptance 12: the log shows failed after 3 tries and the lot shows Not delivered', async ({
    page,
  }) => {
    await expect(getMessageLog(page).first()).toContainText(
      /Ready · SMS.*Failed after 3 tries/,
    );
    await expect(page.getByRole('alert')).toContainText('Not delivered');
    await getButton(page, 'Back').click();
    await expect(getLotRow(page, 'L-0001')).toContainText('Not delivered');
  });

  test('Resend delivers it', async ({page, serverUrl}) => {
    await setGatewayModes(serverUrl, {sms: 'normal'}, phone);

    await getButton(page, 'Resend').click();

    await expect(getMessageLog(page).first()).toContainText(/Ready.*Sent/);
    await expect(page.getByText('Not delivered')).toHaveCount(0);
  });

  test('Send from this phone opens WhatsApp with its text', async ({
    page,
    device,
  }) => {
    await getButton(page, 'Send from this phone').click();
    await getButton(page, 'WhatsApp').click();

    await expect
      .poll(() => device.getExternalAppRequests())
      .toEqual([
        {
          kind: 'whatsapp',
          phone,
          text: expect.stringContaining('L-0001 is ready for pickup'),
        },
      ]);
  });
});
