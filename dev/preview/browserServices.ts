import { version } from '../../package.json';
import type { PurchaseResult } from '../../src/services/billing/types';
import type { Services } from '../../src/services/types';
import { createFakeBilling } from '../billing.fake';
import { createDevUrls } from '../createDevUrls';

const TOKEN_KEY = 'keychain';
const PURCHASE_OUTCOME_KEY = 'fakePurchaseOutcome';

function listen<Name extends keyof WindowEventMap>(
  names: Name[],
  listener: (event: WindowEventMap[Name]) => void,
): () => void {
  names.forEach(name => window.addEventListener(name, listener));
  return () =>
    names.forEach(name => window.removeEventListener(name, listener));
}

export const browserServices: Services = {
  ...createDevUrls(location.hostname, Number(document.body.dataset.apiPort)),
  appVersion: version,
  region: navigator.language.split('-')[1] ?? 'US',
  billing: createFakeBilling(
    () =>
      (localStorage.getItem(PURCHASE_OUTCOME_KEY) ??
        'success') as PurchaseResult['status'],
  ),
  crashReporter: { recordError: error => console.error(error) },
  keyValueStorage: {
    getAllKeys: async () => Object.keys(localStorage),
    getItem: async key => localStorage.getItem(key),
    setItem: async (key, value) => localStorage.setItem(key, value),
    removeItem: async key => localStorage.removeItem(key),
  },
  networkStatus: {
    subscribe(listener) {
      listener(navigator.onLine);
      return listen(['online', 'offline'], () => listener(navigator.onLine));
    },
  },
  tokenStorage: {
    load: async () => localStorage.getItem(TOKEN_KEY),
    save: async value => localStorage.setItem(TOKEN_KEY, value),
    clear: async () => localStorage.removeItem(TOKEN_KEY),
  },
  copyText: text => navigator.clipboard.writeText(text),
  // eslint-disable-next-line no-alert -- stands in for the share sheet
  shareText: async text => window.alert(text),
  async openUrl(url) {
    window.open(url);
  },
  // A browser cannot open faircatch:// links, so the dev server posts them.
  subscribeToLinks: listener =>
    listen(
      ['message'],
      ({ data }) => typeof data === 'string' && listener(data),
    ),
};
