import Sparkles from 'lucide-react-native/icons/sparkles';
import { useTranslation } from 'react-i18next';

import Button from '../../components/Button/Button';
import { useIsNarrowScreen } from '../../components/Layout/useIsNarrowScreen';
import { useOpenReport } from '../../components/Pro/useOpenReport';
import type { TradeSnapshot } from '../../store/api/types';
import { computeAdjustedValue } from '../../valuation/adjustedValue';
import type { BalancingChange } from '../../valuation/findBalancingAssets';

interface BreakdownButtonProps {
  trade: TradeSnapshot;
  savedTradeId?: string;
  /** The "Even it out" changes, which the report quotes. */
  changes?: BalancingChange[];
}

export default function BreakdownButton({
  trade,
  savedTradeId,
  changes,
}: BreakdownButtonProps) {
  const { t } = useTranslation();
  const openReport = useOpenReport();
  const isNarrow = useIsNarrowScreen();
  const suggestions = changes?.map(({ asset, ...change }) => ({
    ...change,
    playerId: asset.player.id,
    name: asset.player.name,
    position: asset.player.position,
    value: computeAdjustedValue(asset.player, trade.format),
    fromTeamKey: asset.fromTeamKey,
    toTeamKey: asset.toTeamKey,
  }));
  return (
    <Button
      label={t('reports.buttons.breakdown')}
      icon={isNarrow ? undefined : Sparkles}
      variant="gold"
      isCompact={isNarrow}
      onPress={() =>
        openReport({ kind: 'breakdown', trade, savedTradeId, suggestions })
      }
      className="flex-1"
    />
  );
}
