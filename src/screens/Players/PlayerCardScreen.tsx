import SearchX from 'lucide-react-native/icons/search-x';
import { useTranslation } from 'react-i18next';

import EmptyState from '../../components/Feedback/EmptyState';
import QueryContent from '../../components/Feedback/QueryContent';
import Footer from '../../components/Layout/Footer';
import Screen from '../../components/Layout/Screen';
import ScreenHeader from '../../components/Layout/ScreenHeader';
import ScrollContent from '../../components/Layout/ScrollContent';
import YahooAttribution from '../../components/League/YahooAttribution';
import StaleValuesBanner from '../../components/Player/StaleValuesBanner';
import { describeFormat } from '../../i18n/formatText';
import { useMarket } from '../../market/useMarket';
import type { ScreenProps } from '../../navigation/routes';
import { isPick } from '../../valuation/positions';
import AddToTradeButton from './AddToTradeButton';
import PlayerHero from './PlayerHero';
import PlayerStats from './PlayerStats';
import ValueBreakdownCard from './ValueBreakdownCard';

export default function PlayerCardScreen({ route }: ScreenProps<'PlayerCard'>) {
  const { t } = useTranslation();
  const { playerId, scope, teamKey } = route.params;
  const query = useMarket(scope);
  const asset = query.data?.assetsById.get(playerId);
  const isDraftPick = asset && isPick(asset.player);

  return (
    <Screen>
      <ScreenHeader
        title={t(isDraftPick ? 'playerCard.pickTitle' : 'playerCard.title')}
        subtitle={describeFormat(
          scope.sport,
          query.data?.format ?? scope.format,
        )}
      />
      <QueryContent query={query} skeleton="hero">
        {market =>
          asset ? (
            <>
              <ScrollContent>
                <StaleValuesBanner updatedAt={market.updatedAt} />
                <PlayerHero asset={asset} market={market} />
                {!isDraftPick && <PlayerStats asset={asset} market={market} />}
                <ValueBreakdownCard
                  player={asset.player}
                  format={market.format}
                />
                <YahooAttribution provider={market.league?.provider} />
              </ScrollContent>
              <Footer>
                <AddToTradeButton
                  player={asset.player}
                  market={market}
                  teamKey={teamKey}
                />
              </Footer>
            </>
          ) : (
            <EmptyState
              icon={SearchX}
              title={t('playerCard.missingTitle')}
              hint={t('playerCard.missingHint')}
            />
          )
        }
      </QueryContent>
    </Screen>
  );
}
