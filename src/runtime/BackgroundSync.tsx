import { useAccount } from '../store/api/accountApi';
import { usePurchaseSync } from '../store/api/billingApi';
import { useLeaguePrefetch } from '../store/api/leaguesApi';
import { usePlayers } from '../store/api/playersApi';
import { useHistoryPrefetch } from '../store/api/tradesApi';

/** Keeps what must work offline stored, whichever screen is open. */
export default function BackgroundSync() {
  usePlayers('NFL');
  usePlayers('MLB');
  useAccount();
  useHistoryPrefetch();
  useLeaguePrefetch();
  usePurchaseSync();
  return null;
}
