import { useMemo } from 'react';

import { useMarket } from '../market/useMarket';
import { useAppSelector } from '../store';
import type { Loadable } from '../store/api/loadable';
import { selectDraft, selectSport } from '../store/slices/builderSlice';
import { type ResolvedDraft, resolveDraft } from './resolveDraft';

/** The current sport's draft trade at today's values. */
export function useDraft(): Loadable<ResolvedDraft> {
  const sport = useAppSelector(selectSport);
  const draft = useAppSelector(selectDraft);
  const { format, leagueId } = draft;
  const market = useMarket({ sport, format, leagueId });
  const data = useMemo(
    () => market.data && resolveDraft(draft, market.data),
    [draft, market.data],
  );
  return { ...market, data };
}
