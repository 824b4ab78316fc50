import { z } from 'zod';

import type { KeyValueStorage } from '../services/types';

/**
 * The format of stored records, independent of the app's version. To change a
 * stored shape, increment this, convert older records in `read`, and add a
 * fixture of the new format beside __tests__/fixtures/recordsVersion1.json.
 */
const FORMAT_VERSION = 1;

const recordSchema = z.object({
  formatVersion: z.literal(FORMAT_VERSION),
  data: z.unknown(),
});

/** Versioned JSON records that never expire. A failure affects one record. */
export class RecordStore {
  private lastWrite: Promise<void> = Promise.resolve();

  constructor(
    private readonly storage: KeyValueStorage,
    private readonly onError: (error: unknown) => void,
  ) {}

  async listKeys(): Promise<string[]> {
    try {
      return await this.storage.getAllKeys();
    } catch (error) {
      this.onError(error);
      return [];
    }
  }

  /** Returns undefined when the record is absent, unreadable or invalid. */
  async read<T>(key: string, schema: z.ZodType<T>): Promise<T | undefined> {
    try {
      const json = await this.storage.getItem(key);
      return json === null
        ? undefined
        : schema.parse(recordSchema.parse(JSON.parse(json)).data);
    } catch (error) {
      this.onError(error);
      return undefined;
    }
  }

  write(key: string, data: unknown): void {
    const record = { formatVersion: FORMAT_VERSION, data };
    this.enqueue(() => this.storage.setItem(key, JSON.stringify(record)));
  }

  removeWhere(predicate: (key: string) => boolean): void {
    this.enqueue(async () => {
      const keys = (await this.storage.getAllKeys()).filter(predicate);
      await Promise.all(keys.map(key => this.storage.removeItem(key)));
    });
  }

  /** Runs writes in order, so that an earlier one cannot undo a removal. */
  private enqueue(write: () => Promise<void>): void {
    this.lastWrite = this.lastWrite.then(write).catch(this.onError);
  }
}
