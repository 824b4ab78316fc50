import Trash from 'lucide-react-native/icons/trash';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import Button from '../../components/Button/Button';
import EmptyState from '../../components/Feedback/EmptyState';
import Footer from '../../components/Layout/Footer';
import Screen from '../../components/Layout/Screen';
import ScreenHeader from '../../components/Layout/ScreenHeader';
import ScrollContent from '../../components/Layout/ScrollContent';
import YahooAttribution from '../../components/League/YahooAttribution';
import { formatDate } from '../../i18n/formatDate';
import { describeFormat, joinDetails } from '../../i18n/formatText';
import type { ScreenProps } from '../../navigation/routes';
import { useLeague } from '../../store/api/leaguesApi';
import { useSavedTrades } from '../../store/api/tradesApi';
import type { SavedTrade } from '../../store/api/types';
import { useOpenInBuilder } from '../../trade/useOpenInBuilder';
import BreakdownButton from './BreakdownButton';
import ReasonsCard from './ReasonsCard';
import ShareButton from './ShareButton';
import TeamCards from './TeamCards';
import ThenAndNowCard from './ThenAndNowCard';
import VerdictHero from './VerdictHero';

export default function SavedTradeScreen({ route }: ScreenProps<'SavedTrade'>) {
  const { t } = useTranslation();
  const { tradeId } = route.params;
  const trade = useSavedTrades().data?.find(saved => saved.id === tradeId);

  return (
    <Screen>
      <ScreenHeader
        title={t('history.savedTitle')}
        subtitle={
          trade &&
          joinDetails(
            formatDate(trade.createdAt),
            describeFormat(trade.sport, trade.format),
          )
        }
      >
        {trade && <ShareButton trade={trade} />}
      </ScreenHeader>
      {trade ? (
        <SavedTradeContent trade={trade} />
      ) : (
        <EmptyState
          icon={Trash}
          title={t('history.missingTitle')}
          hint={t('history.missingHint')}
        />
      )}
    </Screen>
  );
}

interface SavedTradeContentProps {
  trade: SavedTrade;
}

function SavedTradeContent({ trade }: SavedTradeContentProps) {
  const { t } = useTranslation();
  const openInBuilder = useOpenInBuilder();
  const league = useLeague(trade.leagueId).data ?? null;
  const { sport, leagueId, format, sides, assets, evaluation } = trade;
  const snapshot = { sport, leagueId, format, sides, assets, evaluation };
  const draft = { leagueId: league?.id ?? null, format, sides, assets };

  return (
    <>
      <ScrollContent>
        <VerdictHero outcome={trade} />
        <TeamCards trade={trade} />
        <ThenAndNowCard trade={trade} league={league} />
        <ReasonsCard reasons={trade.evaluation.reasons} />
        <YahooAttribution provider={trade.leagueProvider} />
      </ScrollContent>
      <Footer>
        <View className="flex-row gap-2">
          <BreakdownButton trade={snapshot} savedTradeId={trade.id} />
          <Button
            label={t('verdict.edit')}
            onPress={() => openInBuilder(sport, draft)}
            className="min-w-28"
          />
        </View>
      </Footer>
    </>
  );
}
