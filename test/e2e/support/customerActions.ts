import {expect} from '@playwright/test';
import type {Locator, Page} from '@playwright/test';
import type {PushPayload} from '../../../src/types/api';
import type {TestFacility} from '../../support/TestFacility';
import type {Device} from './Device';
import {getButton, getField} from './pageActions';

const DAY_MS = 24 * 60 * 60_000;

export function getPastDate(dayCount: number): Date {
  return new Date(Date.now() - dayCount * DAY_MS);
}

/** Adds a customer who owes 1,000.00 for one dried lot. */
export async function addDebtor(
  facility: TestFacility,
  fields: PushPayload<'customers'> = {},
) {
  const customer = await facility.addCustomer(fields);
  const lot = await facility.addLot({customerId: customer.id, stage: 'dried'});
  return {...customer, lot};
}

export function getCustomerRows(page: Page): Locator {
  return page.getByRole('button', {name: /\d (Owes|Credit|Settled)$/});
}

export function getLedgerRows(page: Page): Locator {
  return page.getByRole('button', {name: /(Balance|Credit) ₹[\d,.]+$/});
}

/** The main figure of Customer detail, whose text is like "Owes₹350.00". */
export function getBalance(page: Page): Locator {
  return page.getByRole('group').filter({hasText: /^(Owes|Credit|Settled)₹/});
}

/** Signs `member` in and opens the Customers list. */
export async function openCustomers(
  device: Device,
  member: {phone?: string | null},
): Promise<void> {
  await device.signIn(member);
  await device.openDrawerItem('Customers');
}

export async function openCustomer(
  device: Device,
  member: {phone?: string | null},
  name = 'Ravi T.',
): Promise<void> {
  await openCustomers(device, member);
  await getCustomerRows(device.page).filter({hasText: name}).click();
}

/** From Customer detail, submits a cash payment. */
export async function submitPayment(page: Page, amount: string): Promise<void> {
  await getButton(page, 'Record payment').click();
  await getField(page, 'Amount').fill(amount);
  await getButton(page, 'Save payment').click();
}

/** On `device`, staff take 600.00 from Ravi T. offline while the owner withdraws the permission. */
export async function takeHeldPayment(
  device: Device,
  facility: TestFacility,
): Promise<void> {
  await facility.updateSettings({staffCanTakePayments: true});
  await openCustomer(device, await facility.addStaff());
  await device.setAirplaneMode(true);
  await submitPayment(device.page, '600');
  await expect(device.page.getByText('Payment of ₹600.00 saved')).toBeVisible();
  await facility.updateSettings({staffCanTakePayments: false});
  await device.setAirplaneMode(false);
  await device.runSync();
}

export async function listServerCustomers(facility: TestFacility) {
  const {changes} = await facility.api.sync.pullChanges(null);
  return changes.customers.filter(customer => !customer.deleted);
}
