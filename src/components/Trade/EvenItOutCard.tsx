import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { formatGap } from '../../i18n/formatNumber';
import { useAppDispatch } from '../../store';
import { assetAdded, assetRemoved } from '../../store/slices/builderSlice';
import { createDraftAsset } from '../../trade/draft';
import { getSideLabel, type ResolvedDraft } from '../../trade/resolveDraft';
import { computeAdjustedValue } from '../../valuation/adjustedValue';
import type { BalancingChange } from '../../valuation/findBalancingAssets';
import IconButton from '../Button/IconButton';
import Card from '../Layout/Card';
import AssetValue from '../Player/AssetValue';
import PositionBadge from '../Player/PositionBadge';
import AppText from '../Text/AppText';
import TitledText from '../Text/TitledText';

interface EvenItOutCardProps {
  draft: ResolvedDraft;
  changes: BalancingChange[];
}

/** One-tap changes to an unfair draft. */
export default function EvenItOutCard({ draft, changes }: EvenItOutCardProps) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { sides, market } = draft;

  function describeAction({ type, asset }: BalancingChange): string {
    const team = getSideLabel(sides, asset.fromTeamKey);
    const recipient = getSideLabel(sides, asset.toTeamKey);
    return type === 'add' && sides.length > 2
      ? t('balancing.addFor', { team, recipient })
      : t(`balancing.${type}`, { team });
  }

  function applyChange({ type, asset }: BalancingChange): void {
    const { player, fromTeamKey, toTeamKey } = asset;
    dispatch(
      type === 'add'
        ? assetAdded(createDraftAsset(player, fromTeamKey, toTeamKey))
        : assetRemoved(player.id),
    );
  }

  return (
    <Card label={t('balancing.title')} testID="even-it-out">
      {changes.map((change, index) => {
        const { player } = change.asset;
        const action = describeAction(change);
        return (
          <View key={player.id} className="gap-2">
            {change.type !== changes[index - 1]?.type && (
              <AppText variant="label" tone="violet">
                {action}
              </AppText>
            )}
            <View className="flex-row items-center gap-2.5">
              <PositionBadge position={player.position} />
              <TitledText
                title={player.name}
                detail={t(
                  change.isFair ? 'balancing.fair' : 'balancing.closer',
                  { gap: formatGap(change.gap) },
                )}
              />
              <AssetValue value={computeAdjustedValue(player, market.format)} />
              <IconButton
                icon={change.type === 'add' ? Plus : Minus}
                label={t('balancing.apply', { action, name: player.name })}
                variant="violet"
                onPress={() => applyChange(change)}
              />
            </View>
          </View>
        );
      })}
      {!changes[0]?.isFair && (
        <AppText variant="caption" tone="secondary">
          {t(changes.length > 0 ? 'balancing.closerHint' : 'balancing.none')}
        </AppText>
      )}
    </Card>
  );
}
