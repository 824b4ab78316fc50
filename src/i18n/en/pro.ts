export const reports = {
  /** Keyed by report kind. */
  buttons: {
    breakdown: 'AI breakdown',
    advisor: 'Advisor',
    ideas: 'Ranked ideas',
    overview: 'League overview',
  },
  titles: {
    breakdown: 'Trade breakdown',
    advisor: 'Team advisor',
    ideas: 'Ranked ideas',
    overview: 'League overview',
  },
  promises: {
    breakdown: 'Who wins, why, and what evens it',
    advisor: 'Contend or rebuild, and what’s next',
    ideas: 'Each with a pitch ready to send',
    overview: 'Tiers and storylines for every team',
  },
  pro: 'Pro',
  writing: 'Writing your report…',
  usesLeft_one: '{{left}} AI use left',
  usesLeft_other: '{{left}} AI uses left',
  writers: {
    rule_based: 'Written {{date}} by Fair Catch’s rule-based analyst.',
    language_model:
      'Written {{date}} by a language model, from Fair Catch’s figures.',
  },
  outdated: 'Your league has changed since this was written.',
  rewrite: 'Write a new report (1 use)',
  copyPitch: 'Copy pitch',
  pitchCopied: 'Pitch copied.',
  notWrittenTitle: 'This report wasn’t written',
  /** Keyed by failure code. */
  failures: {
    no_values:
      'There are no valued players to write about yet. No use was counted.',
    no_ideas: 'There are no trade ideas to rank right now. No use was counted.',
    other: 'Something went wrong on our side. No use was counted.',
  },
  limitTitle: 'You’ve used every report',
} as const;

export const paywall = {
  badge: 'Fair Catch Pro',
  headline: 'Your own',
  headlineAccent: 'front office',
  /** Keyed by plan ID. */
  plans: {
    pro_yearly: {
      name: 'Yearly',
      limit: '1,500 AI uses a year',
      terms: 'Renews at {{price}} a year until you cancel.',
    },
    pro_monthly: {
      name: 'Monthly',
      limit: '150 AI uses a month',
      terms: 'Renews at {{price}} a month until you cancel.',
    },
  },
  continue: 'Continue',
  restore: 'Restore',
  welcome: 'You’re on Fair Catch Pro.',
  /** Keyed by billing outcome. */
  outcomes: {
    cancelled: 'Purchase cancelled. You weren’t charged.',
    pending:
      'Your purchase is waiting for approval. Pro starts as soon as it goes through.',
    failed: 'The purchase didn’t go through. Try again.',
    offline: "You're offline.",
    nothing_to_restore: 'This store account has no subscription to restore.',
  },
} as const;

export const plan = {
  usage: '{{used}} of {{limit}} AI uses',
  resets: 'Resets on {{date}}',
  manage: 'Manage subscription',
  freeHint: 'Trades, leagues and insights are free. Pro adds four AI reports.',
  upgrade: 'See Pro',
} as const;
