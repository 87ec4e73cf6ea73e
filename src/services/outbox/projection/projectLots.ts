// Projects lot work: the lot, its events, its derived state, its charge and its messages.
import {predictChannel} from '../../../domain/channels';
import {deriveLotState} from '../../../domain/lotRules';
import type {
  Channel,
  LedgerEntry,
  Lot,
  NotificationLog,
  StageEvent,
} from '../../../types/entities';
import type {OutboxItem} from '../../../types/outbox';
import {groupBy, indexById} from '../../../utils/collections';
import type {SqlReader} from '../../database/Database';
import {findEntities} from '../../database/entityTables';
import {findFacility} from '../../database/queries/facility';
import {getSyncMetadata} from '../../database/syncMetadata';
import {filterItems, LOT_WORK_TABLES} from '../outboxTable';
import {applyLotItem, createEventFromItem} from './applyItem';
import type {LocalChange} from './localChange';
import {
  predictChargeEntries,
  predictResendLogs,
  predictStageLogs,
} from './provisionalRows';

interface ServerLotRows {
  lot: Lot | undefined;
  events: StageEvent[];
  entries: LedgerEntry[];
  logs: NotificationLog[];
}

type ChannelsByCustomerId = Map<string, Channel | null>;

function projectLot(
  server: ServerLotRows,
  items: OutboxItem[],
  channels: ChannelsByCustomerId,
  memberId: string,
): LocalChange[] {
  const editedLot = filterItems(items, 'lots').reduce(
    (lot, item) => applyLotItem(lot, item, memberId),
    server.lot,
  );
  if (!editedLot) {
    return [];
  }

  const localEvents = filterItems(items, 'stageEvents').map(item =>
    createEventFromItem(item, memberId),
  );
  const serverEventsById = indexById(server.events);
  const newEvents = localEvents.filter(
    event => !serverEventsById.has(event.id),
  );
  const state = deriveLotState(editedLot.rawGrams, [
    ...server.events,
    ...newEvents,
  ]);
  const lot: Lot = {
    ...editedLot,
    stage: state.stage,
    dryGrams: state.dryGrams,
    ratioHundredths: state.ratioHundredths,
    chargeMinor: state.chargeMinor,
    updatedAt: Math.max(
      editedLot.updatedAt,
      ...newEvents.map(event => event.at),
    ),
  };

  const channel = channels.get(lot.customerId);
  const entries = predictChargeEntries(lot, state, server.entries, memberId);
  const logs = [
    ...(channel
      ? predictStageLogs(lot, localEvents, server.logs, channel)
      : []),
    ...predictResendLogs(filterItems(items, 'notificationLogs'), server.logs),
  ];

  const aggregateId = lot.id;
  return [
    {aggregateId, table: 'lots', entity: lot, serverEntity: server.lot},
    ...newEvents.map((entity): LocalChange => ({
      aggregateId,
      table: 'stageEvents',
      entity,
    })),
    ...entries.map((entity): LocalChange => ({
      aggregateId,
      table: 'ledgerEntries',
      entity,
    })),
    ...logs.map((entity): LocalChange => ({
      aggregateId,
      table: 'notificationLogs',
      entity,
    })),
  ];
}

async function predictChannels(
  reader: SqlReader,
  customerIds: string[],
): Promise<ChannelsByCustomerId> {
  const facility = await findFacility(reader);
  if (!facility) {
    return new Map();
  }
  const {availableChannels} = await getSyncMetadata(reader);
  const customers = await findEntities(reader, 'customers', 'id', customerIds);
  return new Map(
    customers.map(customer => [
      customer.id,
      predictChannel(customer, facility, availableChannels),
    ]),
  );
}

export async function projectLots(
  reader: SqlReader,
  allItems: OutboxItem[],
  memberId: string,
): Promise<LocalChange[]> {
  const items = allItems.filter(item => LOT_WORK_TABLES.includes(item.table));
  if (items.length === 0) {
    return [];
  }
  const itemsByLotId = groupBy(items, item => item.aggregateId);
  const lotIds = [...itemsByLotId.keys()];
  const lots = await findEntities(reader, 'lots', 'id', lotIds);
  const events = await findEntities(reader, 'stageEvents', 'lotId', lotIds);
  const entries = await findEntities(reader, 'ledgerEntries', 'lotId', lotIds);
  const logs = await findEntities(reader, 'notificationLogs', 'lotId', lotIds);
  const channels = await predictChannels(
    reader,
    [...lots, ...items].flatMap(row => row.customerId ?? []),
  );

  const lotsById = indexById(lots);
  const eventsByLotId = groupBy(events, event => event.lotId);
  const entriesByLotId = groupBy(entries, entry => entry.lotId);
  const logsByLotId = groupBy(logs, log => log.lotId);
  return [...itemsByLotId].flatMap(([lotId, lotItems]) => {
    const server = {
      lot: lotsById.get(lotId),
      events: eventsByLotId.get(lotId) ?? [],
      entries: entriesByLotId.get(lotId) ?? [],
      logs: logsByLotId.get(lotId) ?? [],
    };
    return projectLot(server, lotItems, channels, memberId);
  });
}
