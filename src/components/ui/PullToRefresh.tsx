import { useState } from 'react';
import { RefreshControl, type RefreshControlProps } from 'react-native';

import { useTheme } from '@app/theme';

interface PullToRefreshProps
  extends Omit<RefreshControlProps, 'refreshing' | 'onRefresh'> {
  onRefresh: () => Promise<unknown>;
}

/** A list's `refreshControl`. It spins only for a pull, not for a background refetch. */
export function PullToRefresh({
  onRefresh,
  ...refreshControlProps
}: PullToRefreshProps) {
  const { colors } = useTheme();
  const [isRefreshing, setIsRefreshing] = useState(false);

  async function handleRefresh(): Promise<void> {
    setIsRefreshing(true);
    try {
      await onRefresh();
    } finally {
      setIsRefreshing(false);
    }
  }

  return (
    <RefreshControl
      {...refreshControlProps}
      refreshing={isRefreshing}
      onRefresh={handleRefresh}
      tintColor={colors.brandBorder}
      colors={[colors.brandBorder]}
      progressBackgroundColor={colors.surface}
    />
  );
}
