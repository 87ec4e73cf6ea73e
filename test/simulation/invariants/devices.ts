import assert from 'node:assert/strict';
import {getPersonalMarker} from '../operations/customers';
import {selectRowsInScope} from './oracle';
import {pickColumns} from './rows';

function listSignedInDevices({devices}) {
  return devices.filter(device => device.isSignedIn);
}

function sortById(rows) {
  return rows.toSorted((left, right) => left.id.localeCompare(right.id));
}

export async function checkConvergence(world, rows): Promise<void> {
  for (const device of listSignedInDevices(world)) {
    const {customerId} = device.workspace.session.member;
    for (const [table, serverRows] of Object.entries(
      selectRowsInScope(rows, customerId),
    )) {
      const deviceRows = await device.listRows(table);
      const columns = Object.keys(deviceRows[0] ?? {id: null});
      const label = `${table} on ${device.name}`;
      assert.deepEqual(
        {[label]: sortById(deviceRows)},
        {[label]: sortById(serverRows).map(row => pickColumns(row, columns))},
      );
    }
  }
}

export function checkAccess({devices}, {customers}): void {
  for (const {name, user, isSignedIn} of devices) {
    const isInvited =
      user.role !== 'customer' ||
      customers.some(({phone, deleted}) => phone === user.phone && !deleted);
    assert.deepEqual({name, isSignedIn}, {name, isSignedIn: isInvited});
  }
}

/** Holds once every device has synced and retried its failed items. */
export async function checkOutboxes(world): Promise<void> {
  assert.ok(
    !world.history.coverage.serverErrors['rejected invalid_payload'],
    'The app sent an invalid payload',
  );
  for (const device of listSignedInDevices(world)) {
    const items = await device.workspace.database.selectRows(
      "SELECT * FROM outboxItems WHERE status != 'retained'",
    );
    const hasFailedParent =
      device.hasDiscardedItem || items.some(({status}) => status === 'failed');
    assert.deepEqual(
      items.filter(({lastError}) => lastError === null || !hasFailedParent),
      [],
    );
  }
}

export async function checkAnonymisation(world, rows): Promise<void> {
  const textsByLocation = {server: JSON.stringify(rows)};
  for (const {name, workspace} of listSignedInDevices(world)) {
    textsByLocation[name] = JSON.stringify(
      await workspace.database.selectRows(
        'SELECT payload FROM outboxItems UNION ALL SELECT entity FROM serverRows',
      ),
    );
  }
  for (const {id} of rows.customers.filter(customer => customer.anonymised)) {
    for (const [location, text] of Object.entries(textsByLocation)) {
      assert.ok(
        !text.includes(getPersonalMarker(id)),
        `Personal data of customer ${id} remains on ${location}`,
      );
    }
  }
}
