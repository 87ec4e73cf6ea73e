import {randomInt, randomUUID} from 'node:crypto';
import {STAGE_ORDER} from '../../src/domain/stages';
import {createApiClient} from '../../src/services/http/apiClient';
import type {ApiClient} from '../../src/services/http/apiClient';
import type {
  ApiSchemas,
  PushItem,
  PushPayload,
  PushTable,
} from '../../src/types/api';
import type {Stage} from '../../src/types/entities';
import type {Membership} from '../../src/types/session';
import {FakeNetwork} from '../fakes/FakeNetwork';
import {loopbackTransport} from '../fakes/loopbackTransport';
import {readLatestOtpCode} from './devServer';

export interface LotOptions extends PushPayload<'lots'> {
  /** The lot passes through every earlier stage. */
  stage?: Stage;
  dryKg?: string;
  /** The time of the lot's stage events. */
  at?: Date;
}

interface RowReference {
  id: string;
}

/** Returns a random Indian mobile number outside the range of the sample facility. */
export function generatePhone(): string {
  return `+9194${randomInt(10_000_000, 100_000_000)}`;
}

function createApi(serverUrl: string, token?: string): ApiClient {
  return createApiClient({
    network: new FakeNetwork(loopbackTransport),
    serverUrl,
    token,
  });
}

function listStagesUpTo(stage: Stage): Stage[] {
  return stage === 'cancelled'
    ? ['received', 'cancelled']
    : STAGE_ORDER.slice(0, STAGE_ORDER.indexOf(stage) + 1);
}

/** Builds a facility's records through the API, as its owner on another device. */
export class TestFacility {
  readonly api: ApiClient;
  readonly owner: Membership;

  constructor(api: ApiClient, owner: Membership) {
    this.api = api;
    this.owner = owner;
  }

  updateSettings(changes: PushPayload<'facilities'>) {
    return this.upsertRow('facilities', changes, this.owner.facilityId);
  }

  addStaff(fields: Partial<ApiSchemas['InviteMemberRequest']> = {}) {
    return this.api.members.inviteMember({
      name: 'Biju',
      phone: generatePhone(),
      role: 'staff',
      ...fields,
    });
  }

  addCustomer(fields: PushPayload<'customers'> = {}) {
    return this.upsertRow('customers', {
      name: 'Ravi T.',
      phone: generatePhone(),
      preferredChannel: fields.phone === null ? 'none' : 'sms',
      ...fields,
    });
  }

  /** Without `customerId`, it adds a customer too. */
  async addLot({
    stage = 'received',
    dryKg = '52',
    at = new Date(),
    ...fields
  }: LotOptions = {}) {
    const customerId = fields.customerId ?? (await this.addCustomer()).id;
    const {id, code} = await this.upsertRow('lots', {
      code: 'L-0001-Z',
      assignCode: !fields.code,
      rawKg: '250',
      updatedAt: at.toISOString(),
      ...fields,
      customerId,
    });
    await this.upsertRow(
      'lots',
      {alternateCode: null, updatedAt: at.toISOString()},
      id,
    );
    for (const [index, eventStage] of listStagesUpTo(stage).entries()) {
      await this.addStageEvent(
        {id},
        {
          stage: eventStage,
          weightKg: eventStage === 'dried' ? dryKg : null,
          at: new Date(at.getTime() + index).toISOString(),
        },
      );
    }
    return {id, code: code!, customerId};
  }

  addStageEvent(
    lot: RowReference,
    fields: Partial<PushPayload<'stageEvents'>> & {stage: Stage},
  ) {
    return this.upsertRow('stageEvents', {
      lotId: lot.id,
      kind: 'transition',
      at: new Date().toISOString(),
      ...fields,
    });
  }

  /** `amount` is positive, as the user types it. */
  addPayment(
    customer: RowReference,
    amount: string,
    fields: Partial<PushPayload<'ledgerEntries'>> = {},
  ) {
    return this.upsertRow('ledgerEntries', {
      customerId: customer.id,
      kind: 'payment',
      amount: `-${amount}`,
      method: 'cash',
      at: new Date().toISOString(),
      ...fields,
    });
  }

  addAdjustment(customer: RowReference, amount: string, reason: string) {
    return this.upsertRow('ledgerEntries', {
      customerId: customer.id,
      kind: 'adjustment',
      amount,
      reason,
      at: new Date().toISOString(),
    });
  }

  /** Creates a row, or edits the row `rowId`. */
  async upsertRow<Table extends PushTable>(
    table: Table,
    payload: PushPayload<Table>,
    rowId: string = randomUUID(),
  ) {
    // The server returns a row only if it chose some of its values, such as a lot's code.
    const row = await this.pushItem({table, rowId, op: 'upsert', payload});
    return {...payload, ...(row as object | null), id: rowId};
  }

  async deleteRow(table: PushTable, rowId: string): Promise<void> {
    await this.pushItem({table, rowId, op: 'delete', payload: {}});
  }

  private async pushItem(item: Omit<PushItem, 'id'>) {
    const {results} = await this.api.sync.pushItems({
      sentAt: new Date().toISOString(),
      items: [{id: randomUUID(), ...item}],
    });
    const {status, errorCode, row} = results[0]!;
    if (status !== 'applied') {
      throw new Error(
        `Item ${JSON.stringify(item)} was ${status}: ${errorCode}`,
      );
    }
    return row;
  }
}

/** Creates an empty facility whose owner has a new phone number. */
export async function createFacility(
  serverUrl: string,
  fields: Partial<ApiSchemas['CreateFacilityRequest']> = {},
): Promise<TestFacility> {
  const phone = generatePhone();
  const {auth} = createApi(serverUrl);
  await auth.requestCode({phone});
  const newOwnerSession = await auth.verifyCode({
    phone,
    otpCode: await readLatestOtpCode(serverUrl, phone),
    deviceId: randomUUID(),
    isNewOwner: true,
  });
  const {facilities} = createApi(serverUrl, newOwnerSession.token);
  const {token, member} = await facilities.createFacility({
    name: 'Green Valley Dryers',
    place: 'Vandanmedu',
    ratePerKg: '4.00',
    currency: 'INR',
    ownerName: 'Latha',
    ...fields,
  });
  return new TestFacility(createApi(serverUrl, token), member!);
}
