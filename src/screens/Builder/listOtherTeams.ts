import type { Team } from '../../store/api/types';
import type { ResolvedDraft } from '../../trade/resolveDraft';

/** The league's teams that are not in the trade. */
export function listOtherTeams({ market, sides }: ResolvedDraft): Team[] {
  return (market.league?.teams ?? []).filter(
    team => !sides.some(side => side.teamKey === team.id),
  );
}
