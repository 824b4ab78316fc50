import type { Billing } from './billing/types';

export interface KeyValueStorage {
  getAllKeys(): Promise<string[]>;
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
}

/** Holds one secret string. */
export interface TokenStorage {
  load(): Promise<string | null>;
  save(value: string): Promise<void>;
  clear(): Promise<void>;
}

export interface NetworkStatus {
  /** Calls `listener` with the current status and on every change. */
  subscribe(listener: (isOnline: boolean) => void): () => void;
}

export interface CrashReporter {
  recordError(error: Error): void;
}

export type ServiceUrls = {
  apiUrl: string;
  termsUrl: string;
  privacyPolicyUrl: string;
};

/** What the app needs from its platform. Each entry point passes its own. */
export interface Services extends ServiceUrls {
  appVersion: string;
  /** The ISO 3166 code of the device's region. */
  region: string;
  billing: Billing;
  crashReporter: CrashReporter;
  keyValueStorage: KeyValueStorage;
  networkStatus: NetworkStatus;
  tokenStorage: TokenStorage;
  copyText(text: string): void;
  shareText(text: string): Promise<void>;
  openUrl(url: string): Promise<void>;
  /** Calls `listener` with each `faircatch://` link that opens the app. */
  subscribeToLinks(listener: (url: string) => void): () => void;
}
