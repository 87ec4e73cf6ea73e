import {useTranslation} from 'react-i18next';
import {
  Button,
  Card,
  EmptyState,
  IconBadge,
  ListRow,
  NestedHeader,
  QueryContent,
  RowGroup,
  Screen,
  ScreenScrollView,
} from '../../components';
import {useToast} from '../../context/ToastContext';
import {useLastSyncText} from '../../hooks/useLastSyncText';
import {useLocalQuery} from '../../hooks/useLocalQuery';
import {useSyncState} from '../../hooks/useSyncState';
import {useSyncSummary} from '../../hooks/useSyncSummary';
import {useWriteMutation} from '../../hooks/useWriteMutation';
import type {SqlReader} from '../../services/database/Database';
import {
  listUnsyncedItems,
  type UnsyncedItem,
} from '../../services/outbox/outboxQueries';
import {OutboxItemRow} from './OutboxItemRow';

// An import can queue thousands of items; the rest are only counted.
const MAX_SECTION_ITEM_COUNT = 50;

async function listSections(reader: SqlReader) {
  return {
    failed: await listUnsyncedItems(reader, 'failed', MAX_SECTION_ITEM_COUNT),
    pending: await listUnsyncedItems(reader, 'pending', MAX_SECTION_ITEM_COUNT),
  };
}

function ItemSection({
  status,
  items,
}: {
  status: 'failed' | 'pending';
  items: UnsyncedItem[];
}) {
  const {t} = useTranslation('outbox');
  const hiddenCount = useSyncState(`${status}Count`) - MAX_SECTION_ITEM_COUNT;
  if (items.length === 0) {
    return null;
  }
  return (
    <RowGroup
      title={t(`sections.${status}`)}
      footnote={
        hiddenCount > 0 ? t('sections.more', {hiddenCount}) : undefined
      }>
      {items.map(unsyncedItem => (
        <OutboxItemRow key={unsyncedItem.item.id} unsyncedItem={unsyncedItem} />
      ))}
    </RowGroup>
  );
}

function SyncSummary({hasItems}: {hasItems: boolean}) {
  const {t} = useTranslation(['outbox', 'errors']);
  const {status, tone, icon, title} = useSyncSummary();
  const errorCode = useSyncState('errorCode');
  const explanation =
    status === 'delayed'
      ? t(`errors:${errorCode ?? 'service_unavailable'}`)
      : t(`explanations.${status}`);

  if (!hasItems) {
    return (
      <EmptyState
        illustration={status === 'synced' ? 'synced' : 'offline'}
        title={title}
        message={explanation}
      />
    );
  }
  return (
    <Card isFlush>
      <ListRow
        title={title}
        titleLineCount={0}
        subtitle={explanation}
        leading={<IconBadge name={icon} tone={tone} />}
      />
    </Card>
  );
}

function SyncNowButton() {
  const {t} = useTranslation(['outbox', 'errors']);
  const showToast = useToast();
  const run = useWriteMutation(
    async ({sync}) => {
      await sync.requestSync();
      return sync.state.getState().errorCode;
    },
    {
      onSuccess: errorCode =>
        showToast(errorCode ? t(`errors:${errorCode}`) : t('syncFinished'), {
          isError: errorCode !== null,
        }),
    },
  );
  return (
    <Button
      icon="sync"
      label={t('syncNow')}
      isBusy={run.isPending}
      onPress={run.mutate}
    />
  );
}

export function OutboxScreen() {
  const {t} = useTranslation('outbox');
  const lastSyncText = useLastSyncText();
  const query = useLocalQuery(['outboxSections'], listSections);
  const failedIds = query.data?.failed.map(({item}) => item.id) ?? [];
  const retry = useWriteMutation(({outbox}) => outbox.retryItems(failedIds));

  return (
    <Screen
      header={<NestedHeader title={t('title')} subtitle={lastSyncText} />}
      error={retry.error}
      actions={
        <>
          {failedIds.length > 1 && (
            <Button
              variant="tonal"
              label={t('retryAll')}
              isBusy={retry.isPending}
              onPress={retry.mutate}
            />
          )}
          <SyncNowButton />
        </>
      }>
      <QueryContent query={query}>
        {({failed, pending}) => (
          <ScreenScrollView>
            <SyncSummary hasItems={failed.length + pending.length > 0} />
            <ItemSection status="failed" items={failed} />
            <ItemSection status="pending" items={pending} />
          </ScreenScrollView>
        )}
      </QueryContent>
    </Screen>
  );
}
