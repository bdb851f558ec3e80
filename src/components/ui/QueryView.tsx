import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';

import { CardsSkeleton } from './Skeleton';
import { ErrorView } from './StateViews';

interface QueryViewProps<Data> {
  query: UseQueryResult<Data, unknown>;
  skeleton?: ReactNode;
  children: (data: Data) => ReactNode;
}

/** Renders loading, error or content. Loaded data stays visible when a refetch fails. */
export function QueryView<Data>({
  query,
  skeleton = <CardsSkeleton />,
  children,
}: QueryViewProps<Data>): ReactNode {
  if (query.data !== undefined) {
    return children(query.data);
  }
  if (query.isError) {
    return <ErrorView error={query.error} isRetrying={query.isFetching} onRetry={query.refetch} />;
  }
  return skeleton;
}
