import { z } from 'zod';

import type { TokenStorage } from '../../services/types';
import type { TokenPair } from './types';

const tokenPairSchema: z.ZodType<TokenPair> = z.object({
  accessToken: z.string(),
  refreshToken: z.string(),
  userId: z.string(),
});

/** The signed-in user's tokens: in memory, with a copy in the keychain. */
export class Session {
  tokens: TokenPair | null = null;
  private readonly listeners = new Set<() => void>();

  constructor(
    private readonly storage: TokenStorage,
    private readonly onError: (error: unknown) => void,
  ) {}

  readonly getUserId = (): string | null => this.tokens?.userId ?? null;

  /** Calls `listener` when a user signs in or out, but not on a refresh. */
  readonly subscribe = (listener: () => void): (() => void) => {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  };

  /** Resolves to false when the keychain could not be read. */
  async restore(): Promise<boolean> {
    try {
      const json = await this.storage.load();
      this.tokens = json ? tokenPairSchema.parse(JSON.parse(json)) : null;
      return true;
    } catch (error) {
      this.onError(error);
      return false;
    }
  }

  /** Passing null signs out. */
  async setTokens(tokens: TokenPair | null): Promise<void> {
    const previousUserId = this.getUserId();
    this.tokens = tokens;
    if (this.getUserId() !== previousUserId) {
      this.listeners.forEach(listener => listener());
    }
    const write = tokens
      ? this.storage.save(JSON.stringify(tokens))
      : this.storage.clear();
    await write.catch(this.onError);
  }
}
