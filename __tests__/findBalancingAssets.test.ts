import fc from 'fast-check';

import { evaluateTrade } from '../src/valuation/evaluateTrade';
import {
  type BalancingChange,
  findBalancingAssets,
} from '../src/valuation/findBalancingAssets';
import { rankAssets } from '../src/valuation/rankAssets';
import { findTradeProblem } from '../src/valuation/tradeProblem';
import type { Player, Trade } from '../src/valuation/types';
import {
  generatePlayers,
  generateTrades,
  PROPERTY_OPTIONS,
} from './support/arbitraries';
import { buildFormat, buildPlayer } from './support/builders';

type Change = Pick<BalancingChange<Player>, 'type' | 'asset'>;

const candidateArbitrary = generatePlayers('candidate', { maxLength: 40 });

/** As without a league, the traded players are among the candidates. */
function findChanges(trade: Trade<Player>, candidates: Player[]) {
  const players = [...candidates, ...trade.assets.map(asset => asset.player)];
  return findBalancingAssets(trade, () => rankAssets(players, trade.format));
}

function applyChange(trade: Trade<Player>, { type, asset }: Change): Trade {
  const assets =
    type === 'add'
      ? [...trade.assets, asset]
      : trade.assets.filter(other => other.player.id !== asset.player.id);
  return { ...trade, assets };
}

/** Evaluates every addition by the winner and every removal by the loser. */
function listFairGaps(trade: Trade<Player>, candidates: Player[]): number[] {
  const { winnerTeamKey: fromTeamKey } = evaluateTrade(trade);
  const toTeamKey = trade.teamKeys.find(key => key !== fromTeamKey);
  if (!fromTeamKey || !toTeamKey) {
    return [];
  }
  const additions = rankAssets(candidates, trade.format)
    .filter(candidate => candidate.adjustedValue > 0)
    .map(({ player }) => ({ player, fromTeamKey, toTeamKey }));
  const removals = trade.assets.filter(item => item.fromTeamKey === toTeamKey);
  return [
    ...additions.map(asset => applyChange(trade, { type: 'add', asset })),
    ...removals.map(asset => applyChange(trade, { type: 'keep', asset })),
  ]
    .filter(({ teamKeys, assets }) => !findTradeProblem(teamKeys, assets))
    .map(evaluateTrade)
    .filter(evaluation => evaluation.verdict === 'fair')
    .map(evaluation => evaluation.gap)
    .sort((first, second) => first - second);
}

function buildTrade(firstValues: number[], secondValues: number[]) {
  const route = (values: number[], fromTeamKey: string, toTeamKey: string) =>
    values.map((value, index) => ({
      player: buildPlayer(`${fromTeamKey}${index}`, value),
      fromTeamKey,
      toTeamKey,
    }));
  return {
    format: buildFormat(),
    teamKeys: ['a', 'b'],
    assets: [...route(firstValues, 'a', 'b'), ...route(secondValues, 'b', 'a')],
  };
}

it('suggests only valid trades with the promised gap, for 2 to 6 teams', () => {
  const property = fc.property(
    generateTrades(6),
    candidateArbitrary,
    (trade, candidates) => {
      for (const change of findChanges(trade, candidates)) {
        const changed = applyChange(trade, change);
        const { gap, verdict } = evaluateTrade(changed);
        const playerIds = changed.assets.map(asset => asset.player.id);

        expect(findTradeProblem(changed.teamKeys, changed.assets)).toBeNull();
        expect(new Set(playerIds).size).toBe(playerIds.length);
        expect(change).toMatchObject({ gap, isFair: verdict === 'fair' });
        expect(gap).toBeLessThan(evaluateTrade(trade).gap);
      }
    },
  );
  fc.assert(property, PROPERTY_OPTIONS);
});

it('offers the five best fair changes of an exhaustive two-team search', () => {
  let fixableCount = 0;
  const property = fc.property(
    generateTrades(2),
    candidateArbitrary,
    (trade, candidates) => {
      const expectedGaps = listFairGaps(trade, candidates).slice(0, 5);
      const fairChanges = findChanges(trade, candidates).filter(
        change => change.isFair,
      );
      fixableCount += Math.sign(expectedGaps.length);

      expect(fairChanges.map(change => change.gap)).toEqual(expectedGaps);
    },
  );
  fc.assert(property, PROPERTY_OPTIONS);

  expect(fixableCount).toBeGreaterThan(50);
});

it('suggests nothing for a fair trade', () => {
  const candidates = [buildPlayer('Filler', 100)];

  expect(findChanges(buildTrade([4000], [4100]), candidates)).toEqual([]);
});

it('lets the losing team keep a player', () => {
  expect(findChanges(buildTrade([4000, 1500], [4000]), [])).toMatchObject([
    { type: 'keep', asset: { player: { id: 'a1' } }, gap: 0, isFair: true },
  ]);
});

it('offers the one closest change when none is fair', () => {
  const candidates = [buildPlayer('Small', 500), buildPlayer('Large', 2000)];

  expect(findChanges(buildTrade([1000], [9000]), candidates)).toMatchObject([
    { type: 'add', asset: { player: { id: 'Large' } }, isFair: false },
  ]);
});

it('adds nothing to a trade that holds 60 assets', () => {
  const trade = buildTrade(Array(30).fill(100), Array(30).fill(200));

  const changes = findChanges(trade, [buildPlayer('Exact', 3000)]);

  expect(changes.map(change => change.type)).toEqual(['keep']);
});
