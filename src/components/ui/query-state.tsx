import LockKeyhole from 'lucide-react-native/icons/lock-keyhole';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { use, type ReactNode } from 'react';

import { AccountContext } from '@/hooks/use-account';
import { ApiError, isAccessDenied } from '@/lib/api/errors';
import type { QueryResult } from '@/lib/api/query-result';

import { EmptyState } from './empty-state';
import { ListSkeleton } from './skeleton';

const NO_ACCESS_TEXT = {
  title: 'You don’t have access to this',
  message:
    'It may have been removed, or your access has changed. Ask your college admin if you need it.',
};
const ADMIN_NO_ACCESS_TEXT = {
  title: 'This isn’t available',
  message: 'Another admin may have removed it, or it belongs to another college.',
};

interface QueryStateProps<Data> {
  query: QueryResult<Data>;
  skeleton?: ReactNode;
  offlineMessage?: string;
  children: (data: Data) => ReactNode;
}

/** Renders a query's data, or its loading, offline, error or no-access state. */
export function QueryState<Data>({
  query,
  skeleton = <ListSkeleton />,
  offlineMessage = 'This needs a connection. Check your signal and try again.',
  children,
}: QueryStateProps<Data>): ReactNode {
  const { data, error, fetchStatus } = query;
  const isAdmin = use(AccountContext)?.role === 'admin';
  const apiError = error instanceof ApiError ? error : null;
  const retryAction = { label: 'Retry', onPress: () => query.refetch() };

  // A 403 is the only error that hides cached data: the user's access has ended.
  if (isAccessDenied(error)) {
    return (
      <EmptyState
        icon={LockKeyhole}
        tone="muted"
        {...(isAdmin ? ADMIN_NO_ACCESS_TEXT : NO_ACCESS_TEXT)}
        action={{ ...retryAction, label: 'Check again' }}
      />
    );
  }
  if (data !== undefined) return children(data);
  if (fetchStatus === 'fetching') return skeleton;
  if (fetchStatus === 'paused' || apiError?.isConnectionError) {
    return (
      <EmptyState
        icon={WifiOff}
        tone="muted"
        title="You’re offline"
        message={offlineMessage}
        action={retryAction}
      />
    );
  }
  if (error) {
    return (
      <EmptyState
        icon={TriangleAlert}
        tone="destructive"
        title="Couldn’t load this"
        message={apiError?.message ?? 'Something went wrong. Please try again.'}
        action={retryAction}
      />
    );
  }
  return skeleton;
}
