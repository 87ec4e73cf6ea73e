import {getPastDate} from '../../e2e/support/customerActions';
import type {TestFacility} from '../../support/TestFacility';

/** Adds Ravi T. with three lots, a corrected charge, two payments and a discount. */
export async function addRegularCustomer(facility: TestFacility) {
  const customer = await facility.addCustomer({preferredChannel: 'whatsapp'});
  const customerId = customer.id;
  await facility.addLot({
    customerId,
    stage: 'picked_up',
    rawKg: '182',
    dryKg: '37.5',
    at: getPastDate(41),
  });
  await facility.addPayment(customer, '728', {
    at: getPastDate(20).toISOString(),
  });
  const lot = await facility.addLot({
    customerId,
    stage: 'ready',
    rawKg: '205',
    at: getPastDate(2),
  });
  await facility.upsertRow('lots', {rawKg: '250'}, lot.id);
  await facility.addLot({
    customerId,
    stage: 'drying',
    rawKg: '128.5',
    at: getPastDate(1),
  });
  await facility.addPayment(customer, '600', {
    method: 'upi',
    note: 'Paid by his son',
  });
  await facility.addAdjustment(customer, '-50', 'Regular customer discount');
  return customer;
}
