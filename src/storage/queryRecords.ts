import type {
  InfiniteData,
  QueryClient,
  QueryKey,
} from '@tanstack/react-query';
import { z } from 'zod';

import { queryKeys } from '../store/api/queryKeys';
import type { TradePage } from '../store/api/types';
import type { RecordStore } from './RecordStore';

const list = z.array(z.looseObject({}));
const tradePageSchema = z.looseObject({
  trades: list,
  nextCursor: z.string().nullable(),
});

/**
 * The resources that stay readable offline, by the second element of their
 * query key. The API has validated their content, so each schema only has to
 * recognize a damaged record.
 */
const SCHEMA_BY_RESOURCE: Record<string, z.ZodType> = {
  players: z.looseObject({ players: list }),
  account: z.looseObject({ email: z.string() }),
  trades: tradePageSchema,
  leagues: list,
  league: z.looseObject({ teams: list, extraAssets: list }),
  insights: z.looseObject({ teams: list, ideas: list }),
  report: z.looseObject({ id: z.string() }).nullable(),
};

const getRecordKey = (queryKey: QueryKey) => queryKey.join('/');
const getSchema = (queryKey: QueryKey) =>
  SCHEMA_BY_RESOURCE[String(queryKey[1])];

// History is one record per page, since Android cannot read a row over 2 MB.
const HISTORY_KEY = getRecordKey(queryKeys.trades);
const isHistoryPageKey = (key: string) => key.startsWith(`${HISTORY_KEY}/`);
const getHistoryPageKey = (index: number) =>
  `${HISTORY_KEY}/${String(index).padStart(5, '0')}`;

/** Fills the cache from the records, as stale data that is then refetched. */
export async function restoreQueries(
  queryClient: QueryClient,
  records: RecordStore,
): Promise<void> {
  const restoreQuery = (queryKey: QueryKey, data: unknown) =>
    queryClient.setQueryData(queryKey, data, { updatedAt: 0 });
  const keys = (await records.listKeys()).sort();
  const results = await Promise.all(
    keys.map(key => {
      const schema = getSchema(key.split('/'));
      return schema && records.read(key, schema);
    }),
  );

  const pages: unknown[] = [];
  keys.forEach((key, index) => {
    if (results[index] === undefined) {
      return;
    }
    if (isHistoryPageKey(key)) {
      pages.push(results[index]);
    } else {
      restoreQuery(key.split('/'), results[index]);
    }
  });
  if (pages.length > 0) {
    // A refetch reads only the first parameter and follows the cursors from it.
    const pageParams = pages.map(() => null);
    restoreQuery(queryKeys.trades, { pages, pageParams });
  }
}

/** Mirrors the cache into the records until the returned function is called. */
export function persistQueries(
  queryClient: QueryClient,
  records: RecordStore,
): () => void {
  const writtenData = new WeakMap<object, unknown>();

  return queryClient.getQueryCache().subscribe(event => {
    const { query } = event;
    if (!getSchema(query.queryKey)) {
      return;
    }
    const key = getRecordKey(query.queryKey);
    const { data } = query.state;
    if (event.type === 'removed') {
      records.removeWhere(other => `${other}/`.startsWith(`${key}/`));
    } else if (
      event.type === 'updated' &&
      event.action.type === 'success' &&
      writtenData.get(query) !== data
    ) {
      writtenData.set(query, data);
      if (key === HISTORY_KEY) {
        writeHistory(records, data as InfiniteData<TradePage>);
      } else {
        records.write(key, data);
      }
    }
  });
}

function writeHistory(
  records: RecordStore,
  { pages }: InfiniteData<TradePage>,
): void {
  pages.forEach((page, index) => records.write(getHistoryPageKey(index), page));
  const firstUnusedKey = getHistoryPageKey(pages.length);
  records.removeWhere(key => isHistoryPageKey(key) && key >= firstUnusedKey);
}
