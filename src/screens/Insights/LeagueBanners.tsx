import CircleAlert from 'lucide-react-native/icons/circle-alert';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import { useTranslation } from 'react-i18next';

import Banner from '../../components/Feedback/Banner';
import OfflineBanner from '../../components/Feedback/OfflineBanner';
import StaleValuesBanner from '../../components/Player/StaleValuesBanner';
import type { LeagueMarket } from '../../market/market';
import { useIsOnline } from '../../runtime/RuntimeContext';

interface LeagueBannersProps {
  market: LeagueMarket;
}

/** Whatever makes the league's figures less than current. */
export default function LeagueBanners({ market }: LeagueBannersProps) {
  const { t } = useTranslation();
  const { isSyncing, hasSyncFailed } = market.league;
  if (!useIsOnline()) {
    return <OfflineBanner showsStoredData />;
  }
  return (
    <>
      {isSyncing && (
        <Banner icon={RefreshCw} tone="violet" message={t('leagues.syncing')} />
      )}
      {hasSyncFailed && (
        <Banner icon={CircleAlert} message={t('leagues.syncFailed')} />
      )}
      <StaleValuesBanner updatedAt={market.updatedAt} />
    </>
  );
}
