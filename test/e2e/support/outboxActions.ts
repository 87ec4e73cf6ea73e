import type {TestFacility} from '../../support/TestFacility';
import type {Device} from './Device';
import {addAndOpenLot, advanceLot} from './lotActions';
import {getButton} from './pageActions';

/**
 * Marks a lot as Dried at 52 kg offline while another device lowers its raw weight to 40 kg,
 * so that the server rejects the item. Ends on Lots, and returns the lot.
 */
export async function createFailedItem(device: Device, facility: TestFacility) {
  const lot = await addAndOpenLot(device, facility, {stage: 'drying'});
  await device.setAirplaneMode(true);
  await advanceLot(device.page, 'Dried', '52');
  await getButton(device.page, 'Back').click();
  await facility.upsertRow('lots', {rawKg: '40'}, lot.id);
  await device.setAirplaneMode(false);
  await getButton(device.page, '1 change could not sync').waitFor();
  return lot;
}
