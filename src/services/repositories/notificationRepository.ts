import type {NotificationLog} from '../../types/entities';
import {generateId} from '../../utils/generateId';
import {findEntities} from '../database/entityTables';
import type {Workspace} from '../session/workspace';

/** Queues the message of the undelivered `log` again, unless it is already queued. */
export function resendNotification(
  {outbox}: Workspace,
  {lotId, customerId, stageEventId}: NotificationLog,
): Promise<void> {
  return outbox.saveMutations(async transaction => {
    const logs = await findEntities(transaction, 'notificationLogs', 'lotId', [
      lotId,
    ]);
    if (
      logs.some(
        log => log.stageEventId === stageEventId && log.status === 'queued',
      )
    ) {
      return [];
    }
    return [
      {
        table: 'notificationLogs',
        rowId: generateId(),
        op: 'upsert',
        payload: {stageEventId},
        lotId,
        customerId,
      },
    ];
  });
}
