export const providers = {
  sleeper: 'Sleeper',
  fleaflicker: 'Fleaflicker',
  yahoo: 'Yahoo',
  manual: 'Manual',
} as const;

export const leagues = {
  title: 'Leagues',
  subtitle: 'Swipe left to delete',
  import: 'Import',
  emptyTitle: 'No leagues yet',
  emptyHint: 'Import one to get power rankings and trade ideas for your team.',
  rank: '{{rank}} of {{count}}',
  teamCount: '{{count}} teams',
  playerCount_one: '{{count}} player',
  playerCount_other: '{{count}} players',
  record: '{{wins}}–{{losses}}',
  recordWithTies: '{{wins}}–{{losses}}–{{ties}}',
  synced: 'synced {{time}}',
  syncing:
    'Still syncing picks, IR and taxi squads. Every player counts as active for now.',
  syncFailed: 'Picks, IR and taxi squads didn’t load. Pull down to try again.',
  refreshed: 'Rosters are up to date.',
  delete: 'Delete league',
  deleteTitle: 'Delete {{name}}?',
  deleteBody: 'Its saved trades stay in your history.',
  deleted: 'League deleted.',
} as const;

export const leagueImport = {
  title: 'Import a league',
  subtitle: 'Rosters and format, in seconds',
  provider: 'Where is your league?',
  other: 'Other',
  labels: {
    sleeper: 'League ID, link or username',
    fleaflicker: 'League ID or link',
  },
  placeholders: {
    sleeper: 'sleeper.com/leagues/…',
    fleaflicker: 'fleaflicker.com/nfl/leagues/…',
  },
  hints: {
    sleeper:
      'Your Sleeper username lists all your leagues. A league’s ID is at the bottom of its General settings.',
    fleaflicker: 'The ID is the number after /leagues/ in your league’s link.',
  },
  required: 'Paste your league’s ID or link.',
  unknownUser: 'League not found. No Sleeper user has that name.',
  submit: 'Import league',
  findLeagues: 'Find my leagues',
  chooseLeague: 'Choose a league',
  noLeaguesTitle: 'No leagues found',
  noLeaguesHint: 'This account has no leagues this season.',
  manualTitle: 'ESPN, CBS or anywhere else',
  manualHint:
    'Set the league up by hand. You get the same rankings and trade ideas once its rosters are filled in.',
  manualAction: 'Set up a league',
} as const;

export const yahoo = {
  attribution: 'Fantasy data provided by Yahoo Fantasy',
  connectTitle: 'Connect your Yahoo account',
  connectHint:
    'You sign in on Yahoo’s own page. Fair Catch can read your leagues, and can’t change them.',
  connect: 'Sign in with Yahoo',
  reconnectTitle: 'Reconnect to Yahoo',
  disconnect: 'Disconnect Yahoo',
  notConnected: 'Yahoo wasn’t connected.',
} as const;

export const manualLeague = {
  title: 'Set up a league',
  subtitle: 'Fill in the rosters next',
  name: 'League name',
  teamNames: 'Teams, separated by commas',
  teamNamesPlaceholder: 'Gridiron Gang, Blitz Brigade, …',
  teamNamesHint: 'You can add and rename teams later.',
  teamNameTooLong: 'Keep each team name to {{count}} characters.',
  create: 'Create league',
  teams: 'Teams and rosters',
  editRoster: 'Edit roster',
  renameTeam: 'Rename team',
  saveRoster: 'Save roster',
  removeTeam: 'Remove team',
  removeTeamTitle: 'Remove {{name}}?',
  removeTeamBody: 'Its roster is removed with it.',
  allPlayers: 'Add players',
  roster: 'Roster ({{count}})',
  onThisTeam: 'On this team · tap to remove',
  onOtherTeam: 'On {{team}}',
  emptyRosterHint: 'Open Add players and tap each player on this team.',
  discardTitle: 'Discard your changes?',
  discardBody: 'What you entered here hasn’t been saved.',
  discard: 'Discard',
} as const;

export const leagueSettings = {
  title: 'League settings',
  myTeam: 'My team',
  noTeam: 'Not chosen yet',
  pickTeamTitle: 'Which team is yours?',
  formatHint: 'A change recalculates every value in this league.',
  reviewFormat: 'Tap to review the format',
  refresh: 'Refresh rosters',
  rename: 'Rename league',
} as const;
