import { useAppNavigation } from '../../navigation/routes';
import type { League } from '../../store/api/types';

/** Returns a function that leaves the import for the league's next step. */
export function useOpenNewLeague(): (league: League) => void {
  const navigation = useAppNavigation();
  return ({ id: leagueId, myTeamId }) =>
    navigation.popTo(myTeamId ? 'TeamInsights' : 'MyTeamPicker', { leagueId });
}
