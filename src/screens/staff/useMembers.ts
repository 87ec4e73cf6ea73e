import {useQuery, useQueryClient} from '@tanstack/react-query';
import {useEffect} from 'react';
import {useWorkspace} from '../../context/WorkspaceContext';
import {useWriteMutation} from '../../hooks/useWriteMutation';
import type {ApiClient} from '../../services/http/apiClient';

const MEMBERS_QUERY_KEY = ['staffMembers'];

/** Reads the members from the server, and again after each successful sync. */
export function useMembersQuery() {
  const {api, sync} = useWorkspace();
  const query = useQuery({
    queryKey: MEMBERS_QUERY_KEY,
    queryFn: () => api.members.listMembers(),
  });
  const {refetch} = query;

  useEffect(
    () =>
      sync.finishedRuns.subscribe(isSuccessful => {
        if (isSuccessful) {
          void refetch({cancelRefetch: false});
        }
      }),
    [sync, refetch],
  );
  return query;
}

/** Sends a change to the server and reloads the members before it calls `onSuccess`. */
export function useMemberMutation<Input = void, Result = void>(
  sendRequest: (members: ApiClient['members'], input: Input) => Promise<Result>,
  onSuccess: (result: Result) => void,
) {
  const queryClient = useQueryClient();
  return useWriteMutation(
    async ({api}, input: Input) => {
      const result = await sendRequest(api.members, input);
      await queryClient.invalidateQueries({queryKey: MEMBERS_QUERY_KEY});
      return result;
    },
    {onSuccess},
  );
}
