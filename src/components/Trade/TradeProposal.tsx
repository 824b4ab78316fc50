import ArrowRight from 'lucide-react-native/icons/arrow-right';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { findOwner, getAssets, type LeagueMarket } from '../../market/market';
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
      assetIds: give,
    },
    {
      title: t('ideas.get'),
      teamKey: partnerTeamId,
      assetIds: get,
    },
  ];

  // A stored report or an offline copy can be older than the rosters.
  const isPossible = columns.every(({ teamKey, assetIds }) =>
    assetIds.every(assetId => findOwner(league, assetId)?.id === teamKey),
  );

  function openProposal(): void {
    openInBuilder(league.sport, {
      ...createLeagueDraft(league, partnerTeamId),
      assets: columns.flatMap(({ teamKey, assetIds }) =>
        getAssets(market, assetIds).map(({ player }) =>
          createDraftAsset(player, teamKey),
        ),
      ),
    });
  }

  return (
    <>
      <View className="flex-row gap-2 rounded-2xl bg-row px-3 pb-1.5 pt-3">
        {columns.map(({ title, assetIds }) => (
          <View key={title} className="flex-1">
            <AppText variant="overline" tone="secondary">
              {title}
            </AppText>
            {getAssets(market, assetIds).map(asset => (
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
      {isPossible ? (
        <Button
          label={t('ideas.open')}
          icon={ArrowRight}
          variant="violet"
          isCompact
          onPress={openProposal}
        />
      ) : (
        <AppText variant="caption" tone="gold">
          {t('ideas.outdated')}
        </AppText>
      )}
    </>
  );
}
