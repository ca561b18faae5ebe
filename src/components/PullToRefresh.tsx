import { useState, type ReactElement } from 'react';
import { RefreshControl, type RefreshControlProps } from 'react-native';

import { getErrorMessage } from '@/api/errors';
import { useTheme } from '@/lib/theme';
import { useIsOnline } from '@/lib/useIsOnline';

import { showToast } from './toastStore';

// On Android a ScrollView passes its style and its content to its refresh control.
interface PullToRefreshProps extends Pick<RefreshControlProps, 'style' | 'children'> {
  /** The `refetch` of a query. */
  refetch: () => Promise<{ error: unknown }>;
}

/** The `refreshControl` of a list. It spins only for a pull, not for a background refetch. */
export function PullToRefresh({ refetch, ...props }: PullToRefreshProps): ReactElement {
  const { colors } = useTheme();
  const isOnline = useIsOnline();
  const [isRefreshing, setIsRefreshing] = useState(false);

  const refreshList = async (): Promise<void> => {
    setIsRefreshing(true);
    const { error } = await refetch();
    setIsRefreshing(false);
    if (error) showToast(getErrorMessage(error), 'error');
  };

  return (
    <RefreshControl
      // An offline refetch stays pending until the connection returns.
      refreshing={isRefreshing && isOnline}
      onRefresh={() => void refreshList()}
      tintColor={colors['primary-text']}
      colors={[colors['primary-text']]}
      progressBackgroundColor={colors.surface}
      {...props}
    />
  );
}
