import ChevronDown from 'lucide-react-native/icons/chevron-down';
import X from 'lucide-react-native/icons/x';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import IconButton from '../../components/Button/IconButton';
import Pill from '../../components/Button/Pill';
import OptionSheet from '../../components/Input/OptionSheet';
import { useDisclosure } from '../../components/Layout/useDisclosure';
import AssetValue from '../../components/Player/AssetValue';
import PositionBadge from '../../components/Player/PositionBadge';
import { useOpenPlayerCard } from '../../components/Player/useOpenPlayerCard';
import AppText from '../../components/Text/AppText';
import { joinDetails } from '../../i18n/formatText';
import { describeAsset } from '../../market/describeAsset';
import { useAppDispatch } from '../../store';
import {
  assetRemoved,
  recipientSelected,
} from '../../store/slices/builderSlice';
import {
  getSideLabel,
  type ResolvedAsset,
  type ResolvedDraft,
} from '../../trade/resolveDraft';

interface AssetTileProps {
  draft: ResolvedDraft;
  asset: ResolvedAsset;
}

export default function AssetTile({ draft, asset }: AssetTileProps) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const openPlayerCard = useOpenPlayerCard(draft.market, asset.fromTeamKey);
  const { player, adjustedValue, hasMoved } = asset;
  const borderClass = hasMoved ? 'border-negative/70' : 'border-row';

  return (
    <View className={`rounded-2xl border bg-row ${borderClass}`}>
      <Pressable
        role="button"
        onPress={() =>
          openPlayerCard({
            ...asset,
            player: { ...player, id: asset.marketId },
          })
        }
        className="gap-1.5 p-2 active:opacity-60"
      >
        <View className="flex-row flex-wrap items-center gap-x-1.5 pr-4">
          <PositionBadge position={player.position} size="small" />
          <AssetValue value={adjustedValue} />
        </View>
        <View>
          <AppText variant="label" numberOfLines={2}>
            {player.name}
          </AppText>
          <AppText variant="caption" tone="secondary" numberOfLines={1}>
            {joinDetails(
              describeAsset(draft.market, asset),
              player.injuryStatus,
            )}
          </AppText>
          {hasMoved && (
            <AppText variant="fine" tone="negative" className="mt-1">
              {t('builder.moved')}
            </AppText>
          )}
        </View>
      </Pressable>
      <IconButton
        icon={X}
        label={t('builder.removeAsset', { name: player.name })}
        variant="plain"
        onPress={() => dispatch(assetRemoved(asset.playerId))}
        className="absolute -right-1.5 top-0"
      />
      {draft.sides.length > 2 && (
        <RecipientPicker draft={draft} asset={asset} />
      )}
    </View>
  );
}

function RecipientPicker({ draft: { sides }, asset }: AssetTileProps) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const sheet = useDisclosure();
  const { playerId, fromTeamKey, toTeamKey, player } = asset;
  const team = toTeamKey
    ? getSideLabel(sides, toTeamKey)
    : t('builder.noRecipient');

  return (
    <>
      <Pill
        label={t('builder.recipient', { team })}
        accessibilityLabel={t('builder.recipientFor', {
          name: player.name,
          team,
        })}
        trailingIcon={ChevronDown}
        tone={toTeamKey ? 'primary' : 'gold'}
        onPress={sheet.open}
        className="mx-2 mb-1"
      />
      <OptionSheet
        title={t('builder.recipientTitle', { name: player.name })}
        options={sides
          .filter(side => side.teamKey !== fromTeamKey)
          .map(side => ({ value: side.teamKey, label: side.label }))}
        selectedValue={toTeamKey}
        disclosure={sheet}
        onSelect={key =>
          dispatch(recipientSelected({ playerId, toTeamKey: key }))
        }
      />
    </>
  );
}
