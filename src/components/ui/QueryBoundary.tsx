import type { FetchStatus } from '@tanstack/react-query';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactNode } from 'react';

import { useConnectionStore } from '@api/connectionStatus';

import { EmptyState } from './EmptyState';
import { ErrorState } from './ErrorState';
import { SkeletonList } from './SkeletonList';

interface QueryBoundaryProps<Data> {
  query: {
    data: Data | undefined;
    isError: boolean;
    errorUpdateCount?: number;
    fetchStatus: FetchStatus;
    refetch: () => unknown;
  };
  skeleton?: ReactNode;
  errorTitle?: string;
  children: (data: Data) => ReactNode;
}

/** Renders the query's data whenever it has any, even after a failed refetch; otherwise its offline, error or loading state. */
export function QueryBoundary<Data>({
  query,
  skeleton = <SkeletonList />,
  errorTitle,
  children,
}: QueryBoundaryProps<Data>): ReactNode {
  const isNetworkOnline = useConnectionStore(state => state.isNetworkOnline);

  if (query.data !== undefined) {
    return children(query.data);
  }
  // A refetch clears `isError`, which would show the skeleton on each automatic retry.
  const hasFailed = query.isError || Boolean(query.errorUpdateCount);
  if (hasFailed && !isNetworkOnline) {
    return (
      <EmptyState
        icon={WifiOff}
        tone="warning"
        title="You're offline"
        message="This will load when you're back online."
      />
    );
  }
  if (hasFailed) {
    return (
      <ErrorState
        title={errorTitle}
        isRetrying={query.fetchStatus === 'fetching'}
        onRetry={query.refetch}
      />
    );
  }
  return skeleton;
}
