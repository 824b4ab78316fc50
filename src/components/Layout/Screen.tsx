import type { ReactNode } from 'react';
import { KeyboardAvoidingView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import Glow from './Glow';

interface ScreenProps {
  children: ReactNode;
  hasGlow?: boolean;
}

/** The root of a screen: clear of the status bar and of the keyboard. */
export default function Screen({ children, hasGlow = false }: ScreenProps) {
  const { top } = useSafeAreaInsets();
  return (
    <KeyboardAvoidingView behavior="padding" className="flex-1 bg-page">
      {hasGlow && (
        <View className="absolute inset-x-0 top-0 h-96">
          <Glow />
        </View>
      )}
      <View className="flex-1" style={{ paddingTop: top }}>
        {children}
      </View>
    </KeyboardAvoidingView>
  );
}
