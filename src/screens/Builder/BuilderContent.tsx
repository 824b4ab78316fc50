import { useMemo } from 'react';
import { View } from 'react-native';

import ScrollContent from '../../components/Layout/ScrollContent';
import { useRefreshLeague } from '../../components/League/useRefreshLeague';
import YahooAttribution from '../../components/League/YahooAttribution';
import StaleValuesBanner from '../../components/Player/StaleValuesBanner';
import EvenItOutCard from '../../components/Trade/EvenItOutCard';
import type { ResolvedDraft } from '../../trade/resolveDraft';
import { useBalancingChanges } from '../../trade/useBalancingChanges';
import { evaluateTrade } from '../../valuation/evaluateTrade';
import AddTeamPill from './AddTeamPill';
import BuilderFooter from './BuilderFooter';
import BuilderFormat from './BuilderFormat';
import SideColumns from './SideColumns';

interface BuilderContentProps {
  draft: ResolvedDraft;
}

export default function BuilderContent({ draft }: BuilderContentProps) {
  const { market, trade } = draft;
  const evaluation = useMemo(() => trade && evaluateTrade(trade), [trade]);
  const changes = useBalancingChanges(draft);
  const { refresh } = useRefreshLeague(market.league);

  return (
    <>
      <ScrollContent onRefresh={refresh}>
        <View className="-my-1 flex-row justify-between gap-2">
          <BuilderFormat draft={draft} />
          <AddTeamPill draft={draft} />
        </View>
        <StaleValuesBanner updatedAt={market.updatedAt} />
        <SideColumns draft={draft} />
        {evaluation && evaluation.verdict !== 'fair' && (
          <EvenItOutCard draft={draft} changes={changes} />
        )}
        <YahooAttribution provider={market.league?.provider} />
      </ScrollContent>
      <BuilderFooter draft={draft} evaluation={evaluation} />
    </>
  );
}
