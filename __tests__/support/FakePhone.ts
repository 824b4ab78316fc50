import { createFakeBilling } from '../../dev/billing.fake';
import type { PurchaseResult } from '../../src/services/billing/types';
import type { Services } from '../../src/services/types';
import type { TokenPair } from '../../src/store/api/types';

/** The state of a device, which outlives a launch of the app. */
export class FakePhone {
  readonly records = new Map<string, string>();
  keychainValue: string | null = null;
  purchaseOutcome: PurchaseResult['status'] = 'success';
  private isOnline = true;
  private readonly networkListeners = new Set<(isOnline: boolean) => void>();
  private readonly linkListeners = new Set<(url: string) => void>();

  readonly services = {
    apiUrl: '',
    termsUrl: 'https://example.com/terms',
    privacyPolicyUrl: 'https://example.com/privacy',
    appVersion: '1.0.0',
    region: 'US',
    billing: createFakeBilling(() => this.purchaseOutcome),
    crashReporter: { recordError: jest.fn<void, [Error]>() },
    keyValueStorage: {
      getAllKeys: async () => [...this.records.keys()],
      getItem: async key => this.records.get(key) ?? null,
      setItem: async (key, value) => {
        this.records.set(key, value);
      },
      removeItem: async key => {
        this.records.delete(key);
      },
    },
    networkStatus: {
      subscribe: listener => {
        this.networkListeners.add(listener);
        listener(this.isOnline);
        return () => this.networkListeners.delete(listener);
      },
    },
    tokenStorage: {
      load: async () => this.keychainValue,
      save: async value => {
        this.keychainValue = value;
      },
      clear: async () => {
        this.keychainValue = null;
      },
    },
    copyText: jest.fn(),
    shareText: jest.fn(async () => {}),
    openUrl: jest.fn(async () => {}),
    subscribeToLinks: listener => {
      this.linkListeners.add(listener);
      return () => this.linkListeners.delete(listener);
    },
  } satisfies Services;

  constructor(apiUrl: string) {
    this.services.apiUrl = apiUrl;
  }

  storeTokens(tokens: TokenPair): void {
    this.keychainValue = JSON.stringify(tokens);
  }

  listUserRecordKeys(): string[] {
    return [...this.records.keys()].filter(key => key.startsWith('user/'));
  }

  setOnline(isOnline: boolean): void {
    this.isOnline = isOnline;
    this.networkListeners.forEach(listener => listener(isOnline));
  }

  openLink(url: string): void {
    this.linkListeners.forEach(listener => listener(url));
  }
}
