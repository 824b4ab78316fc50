import type { LeagueFormat, Player, Rule } from '../src/valuation/types';
import {
  buildFormat,
  buildPick,
  buildPlayer,
  buildSnapshot,
} from './support/builders';

const OTHER_PLAYER = buildPlayer('Other', 9000, { position: 'K' });

interface RuleCase {
  rule: Rule;
  player: Partial<Player>;
  format?: Partial<LeagueFormat>;
  amount: number;
  text: string;
}

const RULE_CASES: RuleCase[] = [
  {
    rule: 'superflex',
    player: { position: 'QB' },
    format: { qbFormat: 'SF' },
    amount: 3000,
    text: 'Sam is worth 1.6× when two QBs can start.',
  },
  {
    rule: 'te_premium',
    player: { position: 'TE' },
    format: { tePremium: 0.5 },
    amount: 1250,
    text: 'Sam is worth 1.25× with bonus points per catch.',
  },
  {
    rule: 'ppr',
    player: { position: 'WR' },
    format: { ppr: 0 },
    amount: -400,
    text: 'Sam is worth 0.92× without full PPR.',
  },
  {
    rule: 'age',
    player: { age: 31 },
    format: { leagueType: 'keeper' },
    amount: -300,
    text: 'Sam is 31: 2% off for each year past 28.',
  },
  {
    rule: 'rest_of_season',
    player: { sport: 'MLB', position: 'OF', rosValue: 3200 },
    amount: -1800,
    text: 'Sam is worth 3,200 from here on, against 5,000 for a full season.',
  },
  {
    rule: 'no_value',
    player: { baseValue: 0 },
    amount: 0,
    text: 'Sam has no value yet and counts as 0.',
  },
  {
    rule: 'best_asset',
    player: { baseValue: 9500 },
    amount: 9500,
    text: 'Team 2 gets Sam, the WR1.',
  },
];

it.each(RULE_CASES)(
  'cites the player and a number for $rule',
  ({ rule, player, format, amount, text }) => {
    const { evaluation } = buildSnapshot(
      [[buildPlayer('Sam', 5000, player)], [OTHER_PLAYER]],
      { format: buildFormat(format) },
    );

    expect(evaluation.reasons).toContainEqual({
      rule,
      playerId: 'Sam',
      amount,
      text,
    });
  },
);

it('cites the lowest-valued extra player for consolidation', () => {
  const { evaluation } = buildSnapshot([
    [buildPlayer('Starter', 6000), buildPlayer('Backup', 2005)],
    [OTHER_PLAYER],
  ]);

  expect(
    evaluation.reasons.filter(reason => reason.rule === 'consolidation'),
  ).toEqual([
    {
      rule: 'consolidation',
      playerId: 'Backup',
      amount: -201,
      text: 'Backup is an extra piece for Team 2: 10% off.',
    },
  ]);
});

it('cites no multiplier that left the values unchanged', () => {
  const { evaluation } = buildSnapshot([
    [buildPlayer('Veteran', 5000, { position: 'QB', age: 35 })],
    [OTHER_PLAYER],
  ]);

  expect(evaluation.reasons.map(reason => reason.rule)).toEqual([
    'value_totals',
    'best_asset',
  ]);
});

it('gives no rank to a pick that is the best asset', () => {
  const { evaluation } = buildSnapshot(
    [[buildPick('2027 Early 1st', 9500)], [OTHER_PLAYER]],
    { format: buildFormat({ leagueType: 'dynasty' }) },
  );

  expect(evaluation.reasons[1]?.text).toBe('Team 2 gets 2027 Early 1st.');
});

it('states the widest gap as the totals of three teams', () => {
  const { evaluation } = buildSnapshot([
    [buildPlayer('A', 1000)],
    [buildPlayer('B', 900)],
    [buildPlayer('C', 800)],
  ]);

  expect(evaluation.reasons[0]?.text).toBe(
    'The widest gap between what a team gets and gives is 20.0%. Fair ends at 5%.',
  );
});
