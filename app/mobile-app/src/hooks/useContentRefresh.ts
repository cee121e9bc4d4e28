import { useState } from 'react';
import { useContent } from './useContent';

export interface PullToRefreshProps {
  refreshing: boolean;
  onRefresh: () => void;
}

/** The pull-to-refresh props of a list. A background refresh doesn't show the spinner. */
export function useContentRefresh(): PullToRefreshProps {
  const refresh = useContent((state) => state.refresh);
  const [refreshing, setRefreshing] = useState(false);
  return {
    refreshing,
    onRefresh: () => {
      setRefreshing(true);
      void refresh().then(() => setRefreshing(false));
    },
  };
}
