import type {Mutation, OutboxItem} from '../../types/outbox';
import {Emitter} from '../../utils/Emitter';
import type {Database, Transaction} from '../database/Database';
import {buildInStatements} from '../database/statements';
import {buildEnqueueStatements, getAggregateId} from './outboxTable';
import {rebaseAggregates} from './rebase';

/** The only way to write to a synced table: the rows and their items commit together. */
export class Outbox {
  /** Emits when there is something new to send. */
  readonly enqueues = new Emitter();
  readonly database: Database;
  readonly memberId: string;

  constructor(database: Database, memberId: string) {
    this.database = database;
    this.memberId = memberId;
  }

  /** Saves the mutations that `planMutations` returns. If it throws, nothing is saved. */
  async saveMutations(
    planMutations: (transaction: Transaction) => Promise<Mutation[]>,
  ): Promise<void> {
    await this.database.runTransaction(async transaction => {
      const mutations = await planMutations(transaction);
      await rebaseAggregates(
        transaction,
        this.memberId,
        mutations.map(getAggregateId),
        buildEnqueueStatements(mutations),
      );
    });
    this.database.changes.emit();
    this.enqueues.emit();
  }

  async retryItems(itemIds: string[]): Promise<void> {
    await this.database.runTransaction(transaction =>
      transaction.executeStatements(
        buildInStatements(
          "UPDATE outboxItems SET status = 'pending', lastError = NULL WHERE status = 'failed' AND id",
          itemIds,
        ),
      ),
    );
    this.database.changes.emit();
    this.enqueues.emit();
  }

  /** Drops an item that the server rejected or blocked, and shows the server's row again. */
  async discardItem(
    item: Pick<OutboxItem, 'id' | 'aggregateId'>,
  ): Promise<void> {
    await this.database.runTransaction(transaction =>
      rebaseAggregates(
        transaction,
        this.memberId,
        [item.aggregateId],
        [
          {
            sql: 'DELETE FROM outboxItems WHERE id = ? AND lastError IS NOT NULL',
            parameters: [item.id],
          },
        ],
      ),
    );
    this.database.changes.emit();
  }
}
