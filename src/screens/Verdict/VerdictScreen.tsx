import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import Banner from '../../components/Feedback/Banner';
import EmptyState from '../../components/Feedback/EmptyState';
import QueryContent from '../../components/Feedback/QueryContent';
import Screen from '../../components/Layout/Screen';
import ScreenHeader from '../../components/Layout/ScreenHeader';
import ScrollContent from '../../components/Layout/ScrollContent';
import YahooAttribution from '../../components/League/YahooAttribution';
import StaleValuesBanner from '../../components/Player/StaleValuesBanner';
import EvenItOutCard from '../../components/Trade/EvenItOutCard';
import { describeFormat, formatList } from '../../i18n/formatText';
import type { ScreenProps } from '../../navigation/routes';
import type { TradeSnapshot } from '../../store/api/types';
import { createSnapshot } from '../../trade/createSnapshot';
import type { ResolvedDraft } from '../../trade/resolveDraft';
import { useBalancingChanges } from '../../trade/useBalancingChanges';
import { useDraft } from '../../trade/useDraft';
import LineupImpactCard from './LineupImpactCard';
import ReasonsCard from './ReasonsCard';
import ShareButton from './ShareButton';
import TeamCards from './TeamCards';
import VerdictActions from './VerdictActions';
import VerdictHero from './VerdictHero';

export default function VerdictScreen({ navigation }: ScreenProps<'Verdict'>) {
  const { t } = useTranslation();
  const query = useDraft();
  const trade = useMemo(
    () => query.data && createSnapshot(query.data),
    [query.data],
  );

  return (
    <Screen>
      <ScreenHeader
        title={t('verdict.title')}
        subtitle={trade ? describeFormat(trade.sport, trade.format) : undefined}
      >
        {trade && <ShareButton trade={trade} />}
      </ScreenHeader>
      <QueryContent query={query} skeleton="hero">
        {draft =>
          trade ? (
            <VerdictContent draft={draft} trade={trade} />
          ) : (
            <EmptyState
              icon={ArrowLeftRight}
              title={t('verdict.incompleteTitle')}
              hint={t('verdict.incompleteHint')}
              action={{
                label: t('verdict.edit'),
                onPress: () => navigation.goBack(),
              }}
            />
          )
        }
      </QueryContent>
    </Screen>
  );
}

interface VerdictContentProps {
  draft: ResolvedDraft;
  trade: TradeSnapshot;
}

function VerdictContent({ draft, trade }: VerdictContentProps) {
  const { t } = useTranslation();
  const { market } = draft;
  const movedNames = draft.assets
    .filter(asset => asset.hasMoved)
    .map(asset => asset.name);
  const changes = useBalancingChanges(draft);
  return (
    <>
      <ScrollContent>
        <StaleValuesBanner updatedAt={market.updatedAt} />
        {movedNames.length > 0 && (
          <Banner
            icon={CircleAlert}
            tone="negative"
            message={t('verdict.moved', {
              count: movedNames.length,
              names: formatList(movedNames),
            })}
          />
        )}
        <VerdictHero outcome={trade} />
        <TeamCards trade={trade} />
        <ReasonsCard reasons={trade.evaluation.reasons} />
        {market.league && movedNames.length === 0 && (
          <LineupImpactCard
            leagueId={market.league.id}
            trade={trade}
            market={market}
          />
        )}
        {trade.evaluation.verdict !== 'fair' && (
          <EvenItOutCard draft={draft} changes={changes} />
        )}
        <YahooAttribution provider={market.league?.provider} />
      </ScrollContent>
      <VerdictActions trade={trade} changes={changes} />
    </>
  );
}
