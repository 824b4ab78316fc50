import { v5 as createNameBasedUuid } from 'uuid';

import type { TradeSnapshot } from '../store/api/types';

/**
 * Derives the ID from the content, so that the same evaluation saves once and
 * finds its stored report, however often it is reopened or retried.
 */
export function createTradeId(trade: TradeSnapshot, userId: string): string {
  return createNameBasedUuid(JSON.stringify(trade), userId);
}
