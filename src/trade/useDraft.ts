import { useEffect, useMemo } from 'react';

import { useMarket } from '../market/useMarket';
import { useAppDispatch, useAppSelector } from '../store';
import { hasErrorCode } from '../store/api/ApiError';
import type { Loadable } from '../store/api/loadable';
import {
  leagueDetached,
  selectDraft,
  selectSport,
} from '../store/slices/builderSlice';
import { type ResolvedDraft, resolveDraft } from './resolveDraft';

/** The current sport's draft trade at today's values. */
export function useDraft(): Loadable<ResolvedDraft> {
  const dispatch = useAppDispatch();
  const sport = useAppSelector(selectSport);
  const draft = useAppSelector(selectDraft);
  const { format, leagueId } = draft;
  const market = useMarket({ sport, format, leagueId });

  const isLeagueDeleted = hasErrorCode(market.error, 'not_found');
  useEffect(() => {
    if (isLeagueDeleted) {
      dispatch(leagueDetached());
    }
  }, [isLeagueDeleted, dispatch]);

  const data = useMemo(
    () => market.data && resolveDraft(draft, market.data),
    [draft, market.data],
  );
  return { ...market, data };
}
