import ArrowRight from 'lucide-react-native/icons/arrow-right';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { getAssets, type LeagueMarket } from '../../market/market';
import type { Schemas } from '../../store/api/types';
import { createDraftAsset, createLeagueDraft } from '../../trade/draft';
import { useOpenInBuilder } from '../../trade/useOpenInBuilder';
import Button from '../Button/Button';
import AssetLine from '../Player/AssetLine';
import { useOpenPlayerCard } from '../Player/useOpenPlayerCard';
import AppText from '../Text/AppText';

interface TradeProposalProps {
  market: LeagueMarket;
  proposal: Schemas['ReportTrade'];
  /** The case for the trade, between its assets and its button. */
  children?: ReactNode;
}

/** A two-team trade for the user's team, ready to open in the builder. */
export default function TradeProposal({
  market,
  proposal: { partnerTeamId, give, get },
  children,
}: TradeProposalProps) {
  const { t } = useTranslation();
  const openInBuilder = useOpenInBuilder();
  const openPlayerCard = useOpenPlayerCard(market);
  const { league } = market;
  const columns = [
    {
      title: t('ideas.give'),
      teamKey: league.myTeamId ?? '',
      assets: getAssets(market, give),
    },
    {
      title: t('ideas.get'),
      teamKey: partnerTeamId,
      assets: getAssets(market, get),
    },
  ];

  function openProposal(): void {
    openInBuilder(league.sport, {
      ...createLeagueDraft(league, partnerTeamId),
      assets: columns.flatMap(({ teamKey, assets }) =>
        assets.map(({ player }) => createDraftAsset(player, teamKey)),
      ),
    });
  }

  return (
    <>
      <View className="flex-row gap-2 rounded-2xl bg-row px-3 pb-1.5 pt-3">
        {columns.map(({ title, assets }) => (
          <View key={title} className="flex-1">
            <AppText variant="overline" tone="secondary">
              {title}
            </AppText>
            {assets.map(asset => (
              <Pressable
                key={asset.player.id}
                role="button"
                onPress={() => openPlayerCard(asset)}
                className="min-h-11 justify-center py-1 active:opacity-60"
              >
                <AssetLine
                  name={asset.player.name}
                  position={asset.player.position}
                  value={asset.adjustedValue}
                />
              </Pressable>
            ))}
          </View>
        ))}
      </View>
      {children}
      <Button
        label={t('ideas.open')}
        icon={ArrowRight}
        variant="violet"
        isCompact
        onPress={openProposal}
      />
    </>
  );
}
