import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { useEffect } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import Animated, { FadeInUp } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useAppDispatch, useAppSelector } from '../../store';
import { toastDismissed } from '../../store/slices/toastSlice';
import IconTile from '../Layout/IconTile';
import AppText from '../Text/AppText';

const VISIBLE_DURATION_MS = 4_000;

const APPEARANCES = {
  success: {
    icon: CircleCheck,
    tone: 'positive',
    border: 'border-positive/70',
  },
  error: { icon: CircleAlert, tone: 'negative', border: 'border-negative/70' },
} as const;

/** Shows the current toast over every screen, and lets touches through. */
export default function Toast() {
  const dispatch = useAppDispatch();
  const toast = useAppSelector(state => state.toast);
  const { top } = useSafeAreaInsets();

  useEffect(() => {
    if (!toast) {
      return;
    }
    AccessibilityInfo.announceForAccessibility(toast.message);
    const timer = setTimeout(
      () => dispatch(toastDismissed()),
      VISIBLE_DURATION_MS,
    );
    return () => clearTimeout(timer);
  }, [toast, dispatch]);

  if (!toast) {
    return null;
  }
  const { icon, tone, border } = APPEARANCES[toast.kind];
  return (
    <View
      className="pointer-events-none absolute inset-x-4 mt-1"
      style={{ top }}
    >
      <Animated.View entering={FadeInUp}>
        <View
          role="alert"
          className={`flex-row items-center gap-3 rounded-2xl border bg-row p-2.5 ${border}`}
        >
          <IconTile icon={icon} tone={tone} />
          <AppText variant="strong" className="flex-1">
            {toast.message}
          </AppText>
        </View>
      </Animated.View>
    </View>
  );
}
