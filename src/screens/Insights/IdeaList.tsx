import type { LeagueMarket } from '../../market/market';
import type { Schemas } from '../../store/api/types';
import IdeaCard from './IdeaCard';
import StatusMessage from './StatusMessage';

interface IdeaListProps {
  market: LeagueMarket;
  result: Schemas['TradeIdeaList'];
}

export default function IdeaList({ market, result }: IdeaListProps) {
  return result.status === 'ready' ? (
    result.ideas.map(idea => (
      <IdeaCard key={idea.id} market={market} idea={idea} />
    ))
  ) : (
    <StatusMessage status={result.status} league={market.league} />
  );
}
