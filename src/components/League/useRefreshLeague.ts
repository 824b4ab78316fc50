import { useTranslation } from 'react-i18next';

import { useAppNavigation } from '../../navigation/routes';
import { hasErrorCode } from '../../store/api/ApiError';
import { useSyncLeague } from '../../store/api/leaguesApi';
import type { League } from '../../store/api/types';
import { useToast } from '../Feedback/useToast';
import type { RefreshHandler } from '../Layout/useScrollProps';

interface LeagueRefresh {
  /** Undefined when there is no provider to pull rosters from. */
  refresh: RefreshHandler | undefined;
  isPending: boolean;
}

export function useRefreshLeague(league: League | null): LeagueRefresh {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const toast = useToast();
  const { mutateAsync: syncLeague, isPending } = useSyncLeague();

  async function refreshLeague(leagueId: string): Promise<void> {
    try {
      await syncLeague(leagueId);
      toast.showSuccess(t('leagues.refreshed'));
    } catch (error) {
      toast.showError(error);
      if (hasErrorCode(error, 'yahoo_reconnect')) {
        navigation.navigate('LeagueImport', { provider: 'yahoo' });
      }
    }
  }

  const isImported = league && league.provider !== 'manual';
  return {
    refresh: isImported ? () => refreshLeague(league.id) : undefined,
    isPending,
  };
}
