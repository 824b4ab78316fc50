export const MIN_TEAM_COUNT = 2;
export const MAX_TEAM_COUNT = 6;
export const MAX_ASSET_COUNT = 60;

interface AssetRoute {
  fromTeamKey: string;
  toTeamKey: string | null;
}

export type TradeProblem<A extends AssetRoute> =
  | { type: 'empty' }
  | { type: 'gives_nothing' | 'receives_nothing'; teamKey: string }
  | { type: 'no_recipient'; asset: A };

/** Returns the first thing to fix before a trade can be evaluated, or null. */
export function findTradeProblem<A extends AssetRoute>(
  teamKeys: string[],
  assets: A[],
): TradeProblem<A> | null {
  if (assets.length === 0) {
    return { type: 'empty' };
  }
  const findTeamWithout = (field: keyof AssetRoute) =>
    teamKeys.find(teamKey => !assets.some(asset => asset[field] === teamKey));

  const nonGiverKey = findTeamWithout('fromTeamKey');
  if (nonGiverKey) {
    return { type: 'gives_nothing', teamKey: nonGiverKey };
  }
  const unroutedAsset = assets.find(asset => asset.toTeamKey === null);
  if (unroutedAsset) {
    return { type: 'no_recipient', asset: unroutedAsset };
  }
  const nonReceiverKey = findTeamWithout('toTeamKey');
  return nonReceiverKey
    ? { type: 'receives_nothing', teamKey: nonReceiverKey }
    : null;
}
