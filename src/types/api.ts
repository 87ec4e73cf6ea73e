import type {components} from './api.generated';

export type ApiSchemas = components['schemas'];

export type ErrorCode = ApiSchemas['ErrorCode'];
export type SyncTable = ApiSchemas['SyncTable'];
export type PullResponse = ApiSchemas['PullResponse'];
export type PushRequest = ApiSchemas['PushRequest'];
export type PushResult = ApiSchemas['PushResult'];

/** A row of `Table` as the server sends it. */
export type ServerRow<Table extends SyncTable> =
  ApiSchemas['Changes'][Table][number];

export type PushItem = Extract<PushRequest['items'][number], {table: string}>;
export type PushTable = PushItem['table'];
export type PushPayload<Table extends PushTable> = Extract<
  PushItem,
  {table: Table}
>['payload'];
