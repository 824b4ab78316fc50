import { useToast } from '../components/Feedback/useToast';
import type { Sport } from '../valuation/types';
import type { Addition } from './addToDraft';
import { useOpenInBuilder } from './useOpenInBuilder';

/** Returns a function that shows an addition in the builder, or its refusal. */
export function useApplyAddition(sport: Sport): (addition: Addition) => void {
  const toast = useToast();
  const openInBuilder = useOpenInBuilder();
  return addition =>
    'refusal' in addition
      ? toast.showProblem(addition.refusal)
      : openInBuilder(sport, addition.draft);
}
