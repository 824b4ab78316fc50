import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import QueryContent from '../../components/Feedback/QueryContent';
import Screen from '../../components/Layout/Screen';
import ScreenHeader from '../../components/Layout/ScreenHeader';
import PlayerBrowser from '../../components/Player/PlayerBrowser';
import PlayerRow from '../../components/Player/PlayerRow';
import { findOwner, getAssets, getTeamAssetIds } from '../../market/market';
import { useLeagueMarket } from '../../market/useLeagueMarket';
import type { ScreenProps } from '../../navigation/routes';
import { compareByValue } from '../../valuation/rankAssets';

/** Lists the user's assets to shop, or everyone else's to target. */
export default function IdeaAssetPickerScreen({
  navigation,
  route,
}: ScreenProps<'IdeaAssetPicker'>) {
  const { t } = useTranslation();
  const { leagueId, direction } = route.params;
  const query = useLeagueMarket(leagueId);
  const isOutgoing = direction === 'outgoing';

  const assets = useMemo(() => {
    if (!query.data) {
      return [];
    }
    const { teams, myTeamId } = query.data.league;
    const assetIds = teams
      .filter(team => (team.id === myTeamId) === isOutgoing)
      .flatMap(getTeamAssetIds);
    return getAssets(query.data, assetIds).sort(compareByValue);
  }, [query.data, isOutgoing]);

  return (
    <Screen>
      <ScreenHeader
        title={t(`ideas.${direction}`)}
        subtitle={t(`ideas.pickerHint.${direction}`)}
      />
      <QueryContent query={query} skeleton="search">
        {market => (
          <PlayerBrowser
            market={market}
            assets={assets}
            onRefresh={query.refetch}
            renderRow={asset => (
              <PlayerRow
                asset={asset}
                market={market}
                note={
                  isOutgoing
                    ? undefined
                    : findOwner(market.league, asset.player.id)?.name
                }
                onPress={({ player }) =>
                  navigation.navigate('AssetIdeas', {
                    leagueId,
                    direction,
                    assetId: player.id,
                  })
                }
              />
            )}
          />
        )}
      </QueryContent>
    </Screen>
  );
}
