import fc from 'fast-check';

import valuationCases from '../cases/valuation_cases.json';
import { formatGap } from '../src/i18n/formatNumber';
import { evaluateTrade } from '../src/valuation/evaluateTrade';
import type { Trade } from '../src/valuation/types';
import { classifyGap, computeSignedGap } from '../src/valuation/verdict';
import { generateTrades, PROPERTY_OPTIONS } from './support/arbitraries';

describe('the cases shared with the server', () => {
  it.each(valuationCases)('$name', ({ trade, expected }) => {
    expect(evaluateTrade(trade as Trade)).toMatchObject({
      ...expected,
      gap: expect.closeTo(expected.gap, 5),
    });
  });
});

describe('any trade', () => {
  it('has nets that sum to zero', () => {
    const property = fc.property(generateTrades(6), trade => {
      const nets = Object.values(evaluateTrade(trade).netByTeam);

      expect(nets.reduce((sum, net) => sum + net, 0)).toBe(0);
    });
    fc.assert(property, PROPERTY_OPTIONS);
  });

  it('has the same result in any order of teams and assets', () => {
    const shuffle = <T>(items: T[]) =>
      fc.shuffledSubarray(items, { minLength: items.length });
    const tradePairs = generateTrades(6).chain(trade =>
      fc.record({
        trade: fc.constant(trade),
        teamKeys: shuffle(trade.teamKeys),
        assets: shuffle(trade.assets),
      }),
    );
    const property = fc.property(tradePairs, ({ trade, teamKeys, assets }) => {
      expect(evaluateTrade({ ...trade, teamKeys, assets })).toEqual({
        ...evaluateTrade(trade),
        reasons: expect.any(Array),
      });
    });
    fc.assert(property, PROPERTY_OPTIONS);
  });

  it('lists the totals first, then cited reasons by descending size', () => {
    const property = fc.property(generateTrades(6), trade => {
      const [totals, ...others] = evaluateTrade(trade).reasons;
      const sizes = others.map(reason => Math.abs(reason.amount));

      expect(totals?.rule).toBe('value_totals');
      expect(sizes).toEqual([...sizes].sort((first, second) => second - first));
      expect(trade.assets.map(asset => asset.player.id)).toEqual(
        expect.arrayContaining(others.map(reason => reason.playerId)),
      );
    });
    fc.assert(property, PROPERTY_OPTIONS);
  });
});

it('never prints a gap that contradicts the verdict near a limit', () => {
  const printedRanges = {
    fair: [0, 5],
    slight_edge: [5.1, 12],
    clear_win: [12.1, 25],
    lopsided: [25.1, 100],
  } as const;
  const property = fc.property(
    fc.integer({ min: 100, max: 500_000 }),
    fc.constantFrom(0.95, 0.88, 0.75),
    fc.integer({ min: -1, max: 1 }),
    (received, ratio, offset) => {
      const totals = { received, given: Math.round(received * ratio) + offset };
      const percent = parseFloat(formatGap(computeSignedGap(totals)));
      const [minimum, maximum] = printedRanges[classifyGap(totals)];

      expect(percent).toBeGreaterThanOrEqual(minimum);
      expect(percent).toBeLessThanOrEqual(maximum);
    },
  );
  fc.assert(property, { ...PROPERTY_OPTIONS, numRuns: 2_000 });
});
