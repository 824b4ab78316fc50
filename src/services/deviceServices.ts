import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import Clipboard from '@react-native-clipboard/clipboard';
import NetInfo from '@react-native-community/netinfo';
import { getApps } from '@react-native-firebase/app';
import {
  getCrashlytics,
  recordError,
} from '@react-native-firebase/crashlytics';
import { Linking, Share } from 'react-native';
import { getVersion } from 'react-native-device-info';
import * as Keychain from 'react-native-keychain';
import { getCountry } from 'react-native-localize';

import NativeStoreBilling from '../specs/NativeStoreBilling';
import { createStoreBilling } from './billing/storeBilling';
import { redactError } from './reportError';
import type {
  CrashReporter,
  Services,
  ServiceUrls,
  TokenStorage,
} from './types';

const KEYCHAIN_OPTIONS = { service: 'app.faircatch.session' };

const tokenStorage: TokenStorage = {
  async load() {
    const credentials = await Keychain.getGenericPassword(KEYCHAIN_OPTIONS);
    return credentials ? credentials.password : null;
  },
  async save(value) {
    await Keychain.setGenericPassword('session', value, {
      ...KEYCHAIN_OPTIONS,
      accessible: Keychain.ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
    });
  },
  async clear() {
    await Keychain.resetGenericPassword(KEYCHAIN_OPTIONS);
  },
};

// A build without Firebase configuration files has no Firebase app. Getting the
// instance also installs its handler for uncaught JavaScript errors.
const crashlytics = getApps().length > 0 ? getCrashlytics() : null;

const handleUncaughtError = ErrorUtils.getGlobalHandler();
ErrorUtils.setGlobalHandler((error, isFatal) =>
  handleUncaughtError(redactError(error), isFatal),
);

const crashReporter: CrashReporter = {
  recordError(error) {
    if (crashlytics) {
      recordError(crashlytics, error);
    }
  },
};

// The default reachability probe contacts a third party.
NetInfo.configure({ reachabilityShouldRun: () => false });

export function createDeviceServices(urls: ServiceUrls): Services {
  return {
    ...urls,
    appVersion: getVersion(),
    region: getCountry(),
    billing: createStoreBilling(NativeStoreBilling),
    crashReporter,
    keyValueStorage: createAsyncStorage('faircatch'),
    networkStatus: {
      subscribe: listener =>
        NetInfo.addEventListener(state =>
          listener(state.isConnected !== false),
        ),
    },
    tokenStorage,
    copyText: text => Clipboard.setString(text),
    async shareText(message) {
      await Share.share({ message });
    },
    openUrl: url => Linking.openURL(url),
    subscribeToLinks(listener) {
      // A link that launches the app is not delivered as an event.
      Linking.getInitialURL().then(url => url && listener(url));
      const subscription = Linking.addEventListener('url', ({ url }) =>
        listener(url),
      );
      return () => subscription.remove();
    },
  };
}
