import './src/i18n';

import { StatusBar } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import CrashBoundary from './src/components/Feedback/CrashBoundary';
import Toast from './src/components/Feedback/Toast';
import RootNavigator from './src/navigation/RootNavigator';
import BackgroundSync from './src/runtime/BackgroundSync';
import RuntimeProvider from './src/runtime/RuntimeProvider';
import type { Services } from './src/services/types';

interface AppProps {
  services: Services;
}

export default function App({ services }: AppProps) {
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider>
        <StatusBar barStyle="light-content" />
        <RuntimeProvider services={services}>
          <CrashBoundary>
            <RootNavigator />
            <BackgroundSync />
            <Toast />
          </CrashBoundary>
        </RuntimeProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
