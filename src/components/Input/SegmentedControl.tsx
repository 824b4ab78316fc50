import { Pressable, View } from 'react-native';

import { useIsNarrowScreen } from '../Layout/useIsNarrowScreen';
import AppText from '../Text/AppText';

export interface Option<T> {
  value: T;
  label: string;
}

interface SegmentedControlProps<T> {
  label: string;
  options: Option<T>[];
  value: T;
  onChange: (value: T) => void;
  /** Tabs switch a screen's content and have no frame. */
  variant?: 'choice' | 'tabs';
}

export default function SegmentedControl<T extends string | number>({
  label,
  options,
  value,
  onChange,
  variant = 'choice',
}: SegmentedControlProps<T>) {
  const isNarrow = useIsNarrowScreen();
  const isTabs = variant === 'tabs';
  const frameClass = isTabs
    ? ''
    : 'rounded-3xl border border-control bg-page/40';
  const shapeClass = isTabs ? 'rounded-xl px-0.5' : 'rounded-full px-1.5';
  // Equal widths would cut off the longest of many labels.
  const widthClass = options.length > 2 ? 'flex-auto' : 'flex-1';
  return (
    <View
      role={isTabs ? 'tablist' : 'radiogroup'}
      aria-label={label}
      className={`flex-row flex-wrap ${frameClass}`}
    >
      {options.map(option => {
        const isSelected = option.value === value;
        return (
          <Pressable
            key={option.value}
            role={isTabs ? 'tab' : 'radio'}
            aria-selected={isTabs ? isSelected : undefined}
            aria-checked={isTabs ? undefined : isSelected}
            onPress={() => onChange(option.value)}
            className={`min-h-11 min-w-11 p-[3px] active:opacity-70 ${widthClass}`}
          >
            <View
              className={`grow items-center justify-center ${shapeClass} ${
                isSelected ? 'bg-gold' : 'bg-transparent'
              }`}
            >
              <AppText
                variant={isTabs && !isNarrow ? 'strong' : 'label'}
                tone={isSelected ? 'inverse' : 'secondary'}
                numberOfLines={1}
              >
                {option.label}
              </AppText>
            </View>
          </Pressable>
        );
      })}
    </View>
  );
}
