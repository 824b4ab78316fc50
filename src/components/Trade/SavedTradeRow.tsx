import { useTranslation } from 'react-i18next';

import { formatDay } from '../../i18n/formatDate';
import { describeFormat, joinDetails } from '../../i18n/formatText';
import { useAppNavigation } from '../../navigation/routes';
import type { SavedTrade } from '../../store/api/types';
import { createTradeTitle } from '../../trade/describeTrade';
import { getSideLabel } from '../../trade/resolveDraft';
import CardRow from '../Layout/CardRow';
import VerdictBadge from './VerdictBadge';

interface SavedTradeRowProps {
  trade: SavedTrade;
  onDelete?: () => void;
}

export default function SavedTradeRow({ trade, onDelete }: SavedTradeRowProps) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { verdict, winnerTeamKey } = trade.evaluation;
  const teams = getSideLabel(trade.sides, winnerTeamKey);
  return (
    <CardRow
      title={createTradeTitle(trade)}
      detail={joinDetails(
        formatDay(trade.createdAt),
        winnerTeamKey
          ? t('verdict.wins', { count: 1, teams })
          : describeFormat(trade.sport, trade.format),
      )}
      onPress={() => navigation.navigate('SavedTrade', { tradeId: trade.id })}
      onDelete={onDelete}
    >
      <VerdictBadge verdict={verdict} />
    </CardRow>
  );
}
