export const insights = {
  title: 'Team insights',
  tabs: { rankings: 'Rankings', myTeam: 'My team', ideas: 'Trade ideas' },
  powerRankings: 'Power rankings',
  sortBy: { rank: 'Starters', totalRank: 'Total' },
  sortLabel: 'Rank by',
  starters: 'Starters',
  bench: 'Bench',
  reserve: 'IR, taxi and minors',
  reserves: 'Reserves',
  picks: 'Picks',
  total: 'Total',
  figure: '{{label}}\u00a0{{value}}',
  myTeamName: '{{team}} (you)',
  landscape: 'League Landscape',
  landscapeSummary:
    'Starter value against bench value. {{strongest}} has the best starters and {{deepest}} has the best bench.',
  starterValue: 'Starter value',
  benchValue: 'Bench value',
  quadrants: {
    topLeft: 'Building',
    topRight: 'Loaded',
    bottomLeft: 'Thin',
    bottomRight: 'Top-heavy',
  },
  rankedTeam: '{{rank}}. {{team}}',
  byPosition: 'Teams by Position',
  outlooks: {
    contender: 'Contender',
    middle: 'In the mix',
    rebuilder: 'Rebuilding',
  },
  average: 'Average',
  positions: 'Strengths and weaknesses',
  strength: 'Strength',
  weakness: 'Weakness',
  depth: 'Deep bench',
  lineup: 'Best lineup',
  emptySlot: 'Empty slot',
  tradeWith: 'Trade with this team',
  missingTeamTitle: 'This team has left the league',
  missingTeamHint: 'Go back to see the current teams.',
  chooseTeam: 'Choose my team',
  fillRosters: 'Fill in rosters',
  /** Keyed by the API's status. */
  empty: {
    empty_rosters: {
      title: 'No rosters yet',
      hint: 'Rankings and ideas appear once teams have players. After the draft, pull down to refresh.',
    },
    no_values: {
      title: 'No values for these players yet',
      hint: 'Rankings and ideas appear as soon as values are published.',
    },
    no_team_chosen: {
      title: 'Which team is yours?',
      hint: 'Choose it to see your strengths, weaknesses and trade ideas.',
    },
    my_team_empty: {
      title: 'Your roster is empty',
      hint: 'Trade ideas appear once your team has players.',
    },
    asset_has_no_value: {
      title: 'No value yet',
      hint: 'A fair trade can’t be built around someone who has no value yet.',
    },
    no_ideas_found: {
      title: 'No trade works for both sides',
      hint: 'Nothing here helps you and gives the other manager a reason to say yes. Try shopping or targeting another player.',
    },
  },
  manualEmptyHint: 'Rankings and ideas appear once teams have players.',
} as const;

/** Short names for the lineup slots that take several positions. */
export const slots = { flex: 'FLEX', superflex: 'SF' } as const;

export const ideas = {
  outgoing: 'Shop player',
  incoming: 'Target player',
  pickerHint: {
    outgoing: 'Who do you want to trade away?',
    incoming: 'Who do you want on your team?',
  },
  partner: 'With {{team}}',
  give: 'You give',
  get: 'You get',
  yourLineup: 'Your lineup',
  theirLineup: 'Their lineup',
  fixesRank: 'Lifts you from {{before}} to {{after}} at {{position}}.',
  fixesValue: 'Strengthens you at {{position}}.',
  userGainsValue: 'You come out {{value}} ahead in value.',
  userPaysValue: 'It costs you {{value}} in value.',
  whyAccept: 'Why they’d say yes: ',
  startsAndLifts:
    '{{name}} starts for them and lifts them from {{before}} to {{after}} at {{position}}.',
  starts: '{{name}} would start for them.',
  gainsValue: 'They come out {{value}} ahead in value.',
  equalValue: 'They get back as much value as they give.',
  hasDepth: 'They have depth to spare at {{position}}.',
  open: 'Open in builder',
  outdated: 'Rosters have changed, so this trade is no longer possible.',
} as const;

export const lineupImpact = {
  title: 'Starting lineups',
  powerRank: 'Overall',
  unchanged: 'No change in rank',
  rankChange: '{{position}}\u00a0{{before}}\u00a0→\u00a0{{after}}',
  drops: 'Would drop {{names}}',
  emptied: 'No one left to start at {{slots}}',
} as const;
