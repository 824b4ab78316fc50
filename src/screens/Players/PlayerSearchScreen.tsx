import Users from 'lucide-react-native/icons/users';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import EmptyState from '../../components/Feedback/EmptyState';
import QueryContent from '../../components/Feedback/QueryContent';
import Screen from '../../components/Layout/Screen';
import ScreenHeader from '../../components/Layout/ScreenHeader';
import type { RefreshHandler } from '../../components/Layout/useScrollProps';
import PlayerBrowser from '../../components/Player/PlayerBrowser';
import PlayerCardButton from '../../components/Player/PlayerCardButton';
import PlayerRow from '../../components/Player/PlayerRow';
import { useOpenPlayerCard } from '../../components/Player/useOpenPlayerCard';
import { getTradableAssets, type Market } from '../../market/market';
import type { ScreenProps } from '../../navigation/routes';
import { useAppSelector } from '../../store';
import { selectDraft } from '../../store/slices/builderSlice';
import { addToSide } from '../../trade/addToDraft';
import { containsAsset } from '../../trade/draft';
import { getSideLabel } from '../../trade/resolveDraft';
import { useApplyAddition } from '../../trade/useApplyAddition';
import { useDraft } from '../../trade/useDraft';

export default function PlayerSearchScreen({
  route,
}: ScreenProps<'PlayerSearch'>) {
  const { t } = useTranslation();
  const { teamKey } = route.params;
  const draft = useDraft();
  const team = getSideLabel(draft.data?.sides ?? [], teamKey);
  return (
    <Screen>
      <ScreenHeader
        title={t('playerSearch.title')}
        subtitle={t('playerSearch.subtitle', { team })}
      />
      <QueryContent query={draft} skeleton="search">
        {({ market }) => (
          <TradableAssets
            market={market}
            teamKey={teamKey}
            onRefresh={draft.refetch}
          />
        )}
      </QueryContent>
    </Screen>
  );
}

interface TradableAssetsProps {
  market: Market;
  teamKey: string;
  onRefresh: RefreshHandler;
}

function TradableAssets({ market, teamKey, onRefresh }: TradableAssetsProps) {
  const { t } = useTranslation();
  const draft = useAppSelector(selectDraft);
  const applyAddition = useApplyAddition(market.sport);
  const openPlayerCard = useOpenPlayerCard(market, teamKey);
  const assets = useMemo(
    () => getTradableAssets(market, teamKey),
    [market, teamKey],
  );
  return (
    <PlayerBrowser
      market={market}
      assets={assets}
      onRefresh={onRefresh}
      emptyState={
        <EmptyState
          icon={Users}
          title={t('playerSearch.emptyRosterTitle')}
          hint={t('playerSearch.emptyRosterHint')}
        />
      }
      renderRow={asset => (
        <PlayerRow
          asset={asset}
          market={market}
          note={
            containsAsset(draft, asset.player.id)
              ? t('playerSearch.inTrade')
              : undefined
          }
          onPress={({ player }) =>
            applyAddition(addToSide(draft, player, teamKey))
          }
        >
          <PlayerCardButton asset={asset} onPress={openPlayerCard} />
        </PlayerRow>
      )}
    />
  );
}
