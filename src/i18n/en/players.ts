export const format = {
  title: 'Format',
  change: 'Format: {{summary}}',
  leagueType: 'League type',
  qbFormat: 'Quarterbacks',
  ppr: 'Points per reception',
  tePremium: 'TE premium',
  detected: 'Detected',
  dynasty: 'Dynasty',
  keeper: 'Keeper',
  redraft: 'Redraft',
  '1QB': '1QB',
  SF: 'Superflex',
  standard: 'Standard',
  halfPpr: 'Half PPR',
  fullPpr: 'PPR',
  premiumSummary: 'TE +{{points}}',
} as const;

export const players = {
  noValue: 'No value yet',
  freeAgent: 'Free agent',
  draftPick: 'Draft pick',
  teamPick: 'From {{team}}',
  searchPlaceholder: 'Search players',
  clearSearch: 'Clear search',
  allPositions: 'All',
  picks: 'Picks',
  openCard: 'Player card: {{name}}',
  noMatchTitle: 'No players found',
  noMatchHint: 'Check the spelling, or try another position.',
  stale: 'Values may be stale · updated {{date}}',
  offlineHint:
    'Fair Catch needs to download player values once. After that, it works without a connection.',
  unavailableTitle: {
    NFL: 'Football values aren’t available yet',
    MLB: 'Baseball values aren’t available yet',
  },
  unavailableHint: 'Values are updated every day. Check back soon.',
} as const;

export const playerSearch = {
  title: 'Add players',
  subtitle: '{{team}} gives',
  inTrade: 'In this trade',
  emptyRosterTitle: 'This roster is empty',
  emptyRosterHint: 'Refresh the league after its draft, or pick another team.',
} as const;

export const rankings = {
  title: 'Rankings',
  subtitle: '{{sport}} trade values',
  top: 'Top value',
  risers: 'Risers',
  fallers: 'Fallers',
  noTrendTitle: 'No movers yet',
  noTrendHint: 'Risers and fallers appear as values change from day to day.',
} as const;

export const playerCard = {
  title: 'Player',
  pickTitle: 'Draft pick',
  age: 'Age {{age}}',
  trend: '{{change}} in {{count}} days',
  trendSummary: 'Value went from {{first}} on {{date}} to {{last}}.',
  noTrend: 'The 30-day trend isn’t available yet.',
  overall: 'Overall',
  position: 'Position',
  restOfSeason: 'Rest of season',
  rank: '#{{rank}}',
  noFigure: '–',
  breakdown: 'How this value is built',
  baseValue: 'Base value',
  baseDetail: {
    dynasty: 'Dynasty, 1QB, full PPR',
    keeper: 'Halfway between redraft and dynasty',
    redraft: 'Redraft, 1QB, full PPR',
    restOfSeason: 'For the rest of this season',
    fullSeason:
      'For a full season. Rest-of-season values start on Opening Day.',
  },
  multiplier: '{{rule}} × {{multiplier}}',
  multiplierDetail: {
    superflex: 'Two QBs can start',
    te_premium: 'Tight ends score more per catch',
    ppr: 'Catches count for less than a point',
    age: '{{percent}}% off for each year past {{peakAge}}',
  },
  noValueHint:
    'Not ranked in this format yet, so a trade counts this one as 0.',
  missingTitle: 'No longer listed',
  missingHint: 'This player or pick isn’t in today’s values.',
  addToTrade: 'Add to trade',
  removeFromTrade: 'Remove from trade',
  chooseGiver: 'Who gives {{name}}?',
  notRostered:
    'Your open trade is in {{league}}, where no team has {{name}}. Start a new trade from Home.',
  tooManyTeams: 'This trade already has {{count}} teams.',
} as const;

/** Keyed by a player's `injuryStatus`. */
export const injuries = {
  Q: 'Questionable',
  D: 'Doubtful',
  O: 'Out',
  IR: 'Injured reserve',
  PUP: 'Unable to perform',
  SUS: 'Suspended',
  DTD: 'Day to day',
  IL: 'Injured list',
} as const;
