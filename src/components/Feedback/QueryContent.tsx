import CircleAlert from 'lucide-react-native/icons/circle-alert';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { describeError } from '../../i18n/formatText';
import { useIsOnline } from '../../runtime/RuntimeContext';
import type { Loadable } from '../../store/api/loadable';
import EmptyState from './EmptyState';
import Skeleton, { type SkeletonShape } from './Skeleton';

interface QueryContentProps<T> {
  query: Loadable<T>;
  skeleton: SkeletonShape;
  offlineHint?: string;
  /** True inside content that already has the page's gutters. */
  isInline?: boolean;
  children: (data: T) => ReactNode;
}

/** Shows data, stored or fresh, or else the offline, error or loading state. */
export default function QueryContent<T>({
  query: { data, error, refetch },
  skeleton,
  offlineHint,
  isInline = false,
  children,
}: QueryContentProps<T>) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();

  if (data !== undefined) {
    return children(data);
  }
  if (!isOnline) {
    return (
      <EmptyState
        icon={WifiOff}
        tone="gold"
        title={t('errors.offline')}
        hint={offlineHint ?? t('failure.offlineHint')}
      />
    );
  }
  if (error) {
    return (
      <EmptyState
        icon={CircleAlert}
        tone="negative"
        title={t('failure.loadTitle')}
        hint={describeError(error)}
        action={{ label: t('common.retry'), onPress: () => refetch() }}
      />
    );
  }
  return (
    <View className={isInline ? '' : 'px-5'}>
      <Skeleton shape={skeleton} />
    </View>
  );
}
