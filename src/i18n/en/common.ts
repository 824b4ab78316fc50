export const common = {
  appName: 'Fair Catch',
  back: 'Back',
  cancel: 'Cancel',
  close: 'Close',
  delete: 'Delete',
  deleteItem: 'Delete {{name}}',
  done: 'Done',
  loading: 'Loading',
  nameRequired: 'Enter a name.',
  retry: 'Retry',
  save: 'Save',
  seeAll: 'See all',
  seeAllOf: 'See all: {{title}}',
  showAll: 'Show all {{count}}',
  listPair: '{{first}} and {{last}}',
  offlineCopy: "You're offline. Showing what’s saved on this phone.",
} as const;

export const time = {
  today: 'Today',
  yesterday: 'Yesterday',
  justNow: 'just now',
  minutesAgo: '{{count}} min ago',
  hoursAgo: '{{count}} hr ago',
} as const;

export const ordinal = {
  first: '{{number}}st',
  second: '{{number}}nd',
  third: '{{number}}rd',
  other: '{{number}}th',
} as const;

export const failure = {
  loadTitle: 'That didn’t load',
  offlineHint: 'This will load by itself as soon as you’re connected again.',
  crashTitle: 'Something went wrong',
  crashHint: 'Your trade and everything you saved are safe.',
  restart: 'Back to Home',
} as const;

/** Keyed by API error code. */
export const errors = {
  unknown: 'Something went wrong. Try again.',
  offline: "You're offline.",
  timeout: 'Provider unavailable, try again',
  unreachable: 'Can’t reach Fair Catch. Check your connection and try again.',
  service_unavailable: 'Fair Catch is having trouble. Try again in a minute.',
  rate_limited: 'Too many tries. Wait a few minutes and try again.',
  invalid_request: 'That doesn’t look right. Check it and try again.',
  not_found: 'That’s no longer here. It may have been deleted.',
  unauthorized: 'You were signed out. Sign in again to continue.',
  invalid_code: 'That code is wrong or has expired.',
  address_locked: 'Too many wrong codes. Try again at {{time}}.',
  league_not_found: 'League not found',
  provider_unavailable: 'Provider unavailable, try again',
  yahoo_reconnect: 'Your Yahoo connection has expired. Reconnect to continue.',
  invalid_yahoo_state: 'That Yahoo sign-in has expired. Connect again.',
  yahoo_not_configured: 'Yahoo isn’t available right now.',
  league_already_saved: 'This season of the league is already in your list.',
  too_many_leagues: 'You can keep up to 100 leagues. Delete one first.',
  too_many_teams: 'A league can have up to 64 teams.',
  too_few_teams: 'A league needs at least two teams.',
  too_many_players: 'A team can have up to 100 players.',
  player_already_rostered: 'That player is already on another team.',
  unknown_player: 'That player is no longer listed.',
  purchase_invalid: 'The store didn’t confirm that purchase.',
  purchase_expired: 'That subscription has ended.',
  purchase_pending: 'That purchase is still waiting for approval.',
  purchase_other_account:
    'That subscription belongs to another Fair Catch account.',
  store_unavailable:
    'We couldn’t reach the store to confirm your purchase. Tap Restore in a minute.',
  asset_not_on_team: 'A player in this trade is no longer on that team.',
  store_unreachable: 'Can’t reach the store. Try again.',
  team_not_chosen: 'Choose your team in League settings first.',
  pro_required: 'This report needs Fair Catch Pro.',
  ai_limit_reached: 'Limit reached, resets on {{date}}.',
} as const;

export const home = {
  headline: 'Know who wins',
  headlineAccent: 'before you accept',
  sport: 'Sport',
  valuesUpdated: 'Values updated {{when}}',
  valuesUpdatedToday: 'Values updated today, {{time}}',
  valuesLoading: 'Loading values…',
  valuesOffline: "You're offline. Connect once to download values.",
  valuesFailed: 'Values didn’t load. Pull down to try again.',
  newTrade: 'New trade',
  continueTrade: 'Continue trade',
  leagues: 'Your leagues',
  recentTrades: 'Recent trades',
  emptyTitle: 'Build your first trade or import a league.',
  emptyHint:
    'A league adds power rankings and trades that both sides would take.',
  importLeague: 'Import a league',
  importHint: 'Power rankings and trade ideas',
  noTrades: 'Save a verdict and it shows up here.',
} as const;
