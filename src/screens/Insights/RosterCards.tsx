import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import Card from '../../components/Layout/Card';
import { describeSlot } from '../../components/League/describeLeague';
import PlayerRow from '../../components/Player/PlayerRow';
import { useOpenPlayerCard } from '../../components/Player/useOpenPlayerCard';
import AppText from '../../components/Text/AppText';
import { getAssets, type LeagueMarket } from '../../market/market';
import type { TeamInsights } from '../../store/api/types';

interface RosterCardsProps {
  market: LeagueMarket;
  team: TeamInsights;
}

/** The best lineup, then the bench, reserves and picks. */
export default function RosterCards({ market, team }: RosterCardsProps) {
  const { t } = useTranslation();
  const openPlayerCard = useOpenPlayerCard(market);
  const sections = [
    { title: t('insights.bench'), assets: getAssets(market, team.benchIds) },
    {
      title: t('insights.reserve'),
      assets: getAssets(market, team.reserveIds),
    },
    { title: t('insights.picks'), assets: getAssets(market, team.pickIds) },
  ].filter(section => section.assets.length > 0);

  return (
    <>
      <Card title={t('insights.lineup')} testID="lineup">
        <View className="-mb-2">
          {team.lineup.map(({ label, playerId }, index) => {
            const asset = playerId && market.assetsById.get(playerId);
            const slot = market.league.slots.find(
              other => other.label === label,
            );
            const slotLabel = (
              <AppText
                variant="numberSmall"
                tone="secondary"
                className="-mr-2 min-w-9"
              >
                {slot ? describeSlot(slot) : label}
              </AppText>
            );
            return asset ? (
              <PlayerRow
                key={index}
                asset={asset}
                market={market}
                leading={slotLabel}
                onPress={openPlayerCard}
              />
            ) : (
              <View
                key={index}
                className="min-h-12 flex-row items-center gap-3 border-t border-divider"
              >
                {slotLabel}
                <AppText tone="secondary">{t('insights.emptySlot')}</AppText>
              </View>
            );
          })}
        </View>
      </Card>
      {sections.map(({ title, assets }) => (
        <Card key={title} title={title}>
          <View className="-mb-2">
            {assets.map(asset => (
              <PlayerRow
                key={asset.player.id}
                asset={asset}
                market={market}
                onPress={openPlayerCard}
              />
            ))}
          </View>
        </Card>
      ))}
    </>
  );
}
