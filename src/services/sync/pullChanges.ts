import type {PullResponse} from '../../types/api';
import {isJsonEqual} from '../../utils/objects';
import type {SyncMetadata} from '../database/syncMetadata';
import type {ApiClient} from '../http/apiClient';
import type {Outbox} from '../outbox/Outbox';
import {buildCursorStatement, isPageEmpty, storePage} from './storePage';

interface PullOptions {
  metadata: SyncMetadata;
  /** False if the outbox had nothing for this pull to confirm. */
  hasItemsToConfirm: boolean;
  onProgress(progress: number): void;
}

export async function pullChanges(
  outbox: Outbox,
  api: ApiClient,
  {metadata, hasItemsToConfirm, onProgress}: PullOptions,
): Promise<void> {
  const {database} = outbox;
  let page: PullResponse | null = await api.sync.pullChanges(metadata.cursor);

  const isUnchanged =
    !page.hasMore &&
    isPageEmpty(page) &&
    isJsonEqual(page.availableChannels, metadata.availableChannels);
  if (isUnchanged && !hasItemsToConfirm) {
    const cursorStatement = buildCursorStatement(page);
    return database.runBatch(async () => [cursorStatement]);
  }

  try {
    while (page) {
      // The next page downloads while this one is stored.
      const nextPage: Promise<PullResponse> | null = page.hasMore
        ? api.sync.pullChanges(page.cursor)
        : null;
      // If storing fails, nothing awaits the download, and its rejection must not go unhandled.
      nextPage?.catch(() => undefined);
      await storePage(outbox, page);
      onProgress(page.progress);
      page = await nextPage;
    }
  } finally {
    database.changes.emit();
  }
}
