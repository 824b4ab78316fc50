import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import ProgressBar from '../../components/Chart/ProgressBar';
import AssetLine from '../../components/Player/AssetLine';
import AppText from '../../components/Text/AppText';
import ChangeText from '../../components/Text/ChangeText';
import { formatValue } from '../../i18n/formatNumber';
import type { TradeSnapshot } from '../../store/api/types';
import { getChangeTone } from '../../theme/tones';
import { getReceivedAssets } from '../../trade/describeTrade';
import { getSideLabel } from '../../trade/resolveDraft';

interface TeamCardsProps {
  trade: TradeSnapshot;
}

/** What each team gets: side by side for two teams, stacked for more. */
export default function TeamCards({ trade }: TeamCardsProps) {
  const { t } = useTranslation();
  const { sides, evaluation } = trade;
  const isMultiTeam = sides.length > 2;
  const largestNet = Math.max(
    1,
    ...Object.values(evaluation.netByTeam).map(Math.abs),
  );

  return (
    <View className={isMultiTeam ? 'gap-3' : 'flex-row gap-2.5'}>
      {sides.map(({ teamKey, label }) => {
        const net = evaluation.netByTeam[teamKey] ?? 0;
        return (
          <View
            key={teamKey}
            testID="team-card"
            className={`gap-2 rounded-3xl border border-divider bg-card ${
              isMultiTeam ? 'p-4' : 'flex-1 p-3'
            }`}
          >
            <View>
              <AppText
                variant="label"
                tone={teamKey === evaluation.winnerTeamKey ? 'gold' : 'primary'}
              >
                {t('verdict.gets', { team: label })}
              </AppText>
              <View className="flex-row flex-wrap items-baseline gap-x-2">
                <AppText variant="numberLarge">
                  {formatValue(evaluation.receivedByTeam[teamKey] ?? 0)}
                </AppText>
                <ChangeText change={net} />
                {isMultiTeam && (
                  <AppText
                    variant="caption"
                    tone="secondary"
                    className="ml-auto"
                  >
                    {t('verdict.gave', {
                      value: formatValue(evaluation.givenByTeam[teamKey] ?? 0),
                    })}
                  </AppText>
                )}
              </View>
            </View>
            {isMultiTeam && (
              <ProgressBar
                fraction={Math.abs(net) / largestNet}
                tone={getChangeTone(net)}
              />
            )}
            {getReceivedAssets(trade, teamKey).map(asset => (
              <AssetLine
                key={asset.playerId}
                name={asset.name}
                position={asset.position}
                value={asset.valueAtEval}
                note={
                  isMultiTeam &&
                  t('verdict.from', {
                    team: getSideLabel(sides, asset.fromTeamKey),
                  })
                }
              />
            ))}
          </View>
        );
      })}
    </View>
  );
}
