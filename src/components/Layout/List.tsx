import {
  FlashList,
  type FlashListProps,
  type FlashListRef,
} from '@shopify/flash-list';
import { useEffect, useRef } from 'react';
import { View } from 'react-native';

import { type RefreshHandler, useScrollProps } from './useScrollProps';

interface ListProps<T> extends Omit<FlashListProps<T>, 'onRefresh'> {
  onRefresh?: RefreshHandler;
  /** The list returns to its top when this changes. */
  scrollResetKey?: string;
}

// New rows arrive at the top, where they have to be visible.
const POSITION_MAINTENANCE = { disabled: true };

export function CardSeparator() {
  return <View className="h-2.5" />;
}

/** A virtualized list that fills a screen. */
export default function List<T>({
  onRefresh,
  scrollResetKey,
  ...listProps
}: ListProps<T>) {
  const listRef = useRef<FlashListRef<T>>(null);
  useEffect(() => {
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [scrollResetKey]);

  return (
    <FlashList
      ref={listRef}
      {...useScrollProps(onRefresh)}
      keyboardDismissMode="on-drag"
      maintainVisibleContentPosition={POSITION_MAINTENANCE}
      {...listProps}
    />
  );
}
