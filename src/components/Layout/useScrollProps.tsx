import { useState } from 'react';
import { RefreshControl, type ScrollViewProps } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useIsOnline } from '../../runtime/RuntimeContext';
import { colors, GUTTER } from '../../theme/tokens';

export type RefreshHandler = () => Promise<unknown>;

/** The padding, keyboard handling and pull to refresh of a screen's content. */
export function useScrollProps(onRefresh?: RefreshHandler) {
  const { bottom } = useSafeAreaInsets();
  const isOnline = useIsOnline();
  const [isRefreshing, setIsRefreshing] = useState(false);

  async function refresh(): Promise<void> {
    setIsRefreshing(true);
    await onRefresh?.();
    setIsRefreshing(false);
  }

  return {
    contentContainerStyle: {
      paddingHorizontal: GUTTER,
      paddingBottom: GUTTER + bottom,
    },
    keyboardShouldPersistTaps: 'handled',
    indicatorStyle: 'white',
    refreshControl: onRefresh && (
      <RefreshControl
        // An offline refetch stays paused until the connection returns.
        refreshing={isRefreshing && isOnline}
        onRefresh={refresh}
        tintColor={colors.violet}
        colors={[colors.violet]}
        progressBackgroundColor={colors.row}
      />
    ),
  } satisfies ScrollViewProps;
}
