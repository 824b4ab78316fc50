import { useTranslation } from 'react-i18next';

import QueryContent from '../../components/Feedback/QueryContent';
import Screen from '../../components/Layout/Screen';
import ScreenHeader from '../../components/Layout/ScreenHeader';
import ScrollContent from '../../components/Layout/ScrollContent';
import YahooAttribution from '../../components/League/YahooAttribution';
import { useLeagueMarket } from '../../market/useLeagueMarket';
import type { ScreenProps } from '../../navigation/routes';
import { useAssetIdeas } from '../../store/api/insightsApi';
import { combineLoadables } from '../../store/api/loadable';
import IdeaList from './IdeaList';

export default function AssetIdeasScreen({ route }: ScreenProps<'AssetIdeas'>) {
  const { t } = useTranslation();
  const { leagueId, direction, assetId } = route.params;
  const marketQuery = useLeagueMarket(leagueId);
  const query = combineLoadables(
    marketQuery,
    useAssetIdeas(leagueId, direction, assetId),
  );

  return (
    <Screen>
      <ScreenHeader
        title={t(`ideas.${direction}`)}
        subtitle={marketQuery.data?.assetsById.get(assetId)?.player.name}
      />
      <QueryContent query={query} skeleton="cards">
        {([market, result]) => (
          <ScrollContent onRefresh={query.refetch}>
            <IdeaList market={market} result={result} />
            <YahooAttribution provider={market.league.provider} />
          </ScrollContent>
        )}
      </QueryContent>
    </Screen>
  );
}
