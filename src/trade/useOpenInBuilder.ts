import { useAppNavigation } from '../navigation/routes';
import { useAppDispatch } from '../store';
import { draftOpened } from '../store/slices/builderSlice';
import type { Sport } from '../valuation/types';
import type { Draft } from './draft';

/** Returns a function that replaces a sport's draft and shows the builder. */
export function useOpenInBuilder(): (sport: Sport, draft: Draft) => void {
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  return (sport, draft) => {
    dispatch(draftOpened({ sport, draft }));
    navigation.navigate('TradeBuilder', undefined, { pop: true });
  };
}
