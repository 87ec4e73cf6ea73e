import {openDevice} from '../../support/TestDevice';
import {createFacility, type LotOptions} from '../../support/TestFacility';

export const serverUrl = process.env.TEST_SERVER_URL!;

/** Creates a facility with one customer and, given `lotOptions`, one lot of 250 kg at 4.00. */
export async function createScenario(lotOptions?: LotOptions) {
  const facility = await createFacility(serverUrl);
  const customer = await facility.addCustomer();
  const lot =
    lotOptions &&
    (await facility.addLot({...lotOptions, customerId: customer.id}));
  const openOwnerDevice = () => openDevice(serverUrl, facility.owner.phone);

  async function openStaffDevice() {
    return openDevice(serverUrl, (await facility.addStaff()).phone);
  }

  return {
    facility,
    customer,
    lot: lot!,
    owner: await openOwnerDevice(),
    openOwnerDevice,
    openStaffDevice,
  };
}
