import {
  useMutation,
  type UseMutationOptions,
  type UseMutationResult,
} from '@tanstack/react-query';
import {useWorkspace} from '../context/WorkspaceContext';
import type {Workspace} from '../services/session/workspace';

/** Runs a repository function or an API call. `getErrorCode(error)` identifies a failure. */
export function useWriteMutation<Input = void, Result = void>(
  write: (workspace: Workspace, input: Input) => Promise<Result>,
  callbacks: Pick<
    UseMutationOptions<Result, Error, Input>,
    'onSuccess' | 'onError'
  > = {},
): UseMutationResult<Result, Error, Input> {
  const workspace = useWorkspace();
  return useMutation({
    ...callbacks,
    mutationFn: input => write(workspace, input),
  });
}
