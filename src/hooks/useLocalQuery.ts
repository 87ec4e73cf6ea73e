import {
  keepPreviousData,
  useQuery,
  type QueryKey,
  type UseQueryResult,
} from '@tanstack/react-query';
import {useWorkspace} from '../context/WorkspaceContext';
import type {SqlReader} from '../services/database/Database';

interface LocalQueryOptions {
  enabled?: boolean;
  /** Shows the previous key's result while the new one loads, as a search or a filter needs. */
  keepsPreviousData?: boolean;
}

/** Reads the local database, and again after each change. `key` must name every input of `read`. */
export function useLocalQuery<Result>(
  key: QueryKey,
  read: (reader: SqlReader) => Promise<Result>,
  {enabled = true, keepsPreviousData = false}: LocalQueryOptions = {},
): UseQueryResult<Result> {
  const {database} = useWorkspace();
  return useQuery({
    queryKey: ['local', ...key],
    queryFn: () => database.readSnapshot(read),
    enabled,
    placeholderData: keepsPreviousData ? keepPreviousData : undefined,
  });
}
