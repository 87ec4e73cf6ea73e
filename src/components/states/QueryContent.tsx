import type {UseQueryResult} from '@tanstack/react-query';
import type {ReactNode} from 'react';
import {ScreenScrollView} from '../layout/Screen';
import {ErrorState} from './ProblemStates';
import {SkeletonState} from './SkeletonState';

interface QueryContentProps<Data> {
  query: UseQueryResult<Data>;
  children(data: Data): ReactNode;
}

/** The child of a `Screen`: a skeleton while `query` loads, an error with Retry if it fails, and otherwise `children`. */
export function QueryContent<Data>({query, children}: QueryContentProps<Data>) {
  if (query.isPending) {
    return <SkeletonState />;
  }
  if (query.isError) {
    return (
      <ScreenScrollView>
        <ErrorState error={query.error} onRetry={query.refetch} />
      </ScreenScrollView>
    );
  }
  return children(query.data);
}
