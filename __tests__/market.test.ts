import { describePositionRank } from '../src/market/describeAsset';
import { listMovers } from '../src/market/listMovers';
import { isOutdated } from '../src/market/market';
import { revalueTrade } from '../src/trade/revalueTrade';
import type { RankedAsset } from '../src/valuation/rankAssets';
import {
  computeValueHistory,
  computeValueTrend,
} from '../src/valuation/valueTrend';
import {
  buildFormat,
  buildMarketOf,
  buildPick,
  buildPlayer,
  buildSnapshot,
} from './support/builders';

const SUPERFLEX_DYNASTY = buildFormat({
  leagueType: 'dynasty',
  qbFormat: 'SF',
});

const listNames = (assets: RankedAsset[]) =>
  assets.map(asset => asset.player.name);

describe('ranks', () => {
  const players = [
    buildPlayer('Receiver', 7000),
    buildPlayer('Passer', 5000, { position: 'QB' }),
    buildPick('Pick', 7500),
    buildPlayer('Unvalued', 0),
  ];

  it('follow the adjusted value, and skip picks and unvalued players', () => {
    const { rankedAssets } = buildMarketOf(players, SUPERFLEX_DYNASTY);

    expect(
      rankedAssets.map(asset => [
        asset.player.name,
        asset.overallRank,
        describePositionRank(asset),
      ]),
    ).toEqual([
      ['Passer', 1, 'QB1'],
      ['Pick', null, null],
      ['Receiver', 2, 'WR1'],
      ['Unvalued', null, null],
    ]);
  });

  it('list no picks in a redraft format', () => {
    expect(listNames(buildMarketOf(players).rankedAssets)).toEqual([
      'Receiver',
      'Passer',
      'Unvalued',
    ]);
  });

  it('keep a numbered position apart from its rank', () => {
    const player = buildPlayer('Sam', 100, { sport: 'MLB', position: '1B' });

    const { rankedAssets } = buildMarketOf([player]);

    expect(rankedAssets.map(describePositionRank)).toEqual(['1B #1']);
  });
});

describe('trends', () => {
  it("apply the format's series and multipliers to every day", () => {
    const player = buildPlayer('Passer', 300, {
      position: 'QB',
      dynastyValue: 2000,
      trend30d: [100, 300],
      dynastyTrend30d: [1000, 2000],
    });

    expect(computeValueHistory(player, SUPERFLEX_DYNASTY)).toEqual([
      1600, 3200,
    ]);
  });

  it('follow the rest-of-season value in a baseball season', () => {
    const player = buildPlayer('Slugger', 9000, {
      sport: 'MLB',
      position: 'OF',
      rosValue: 3000,
      trend30d: [4000, 3000],
    });

    expect(computeValueTrend(player, buildFormat())).toEqual({
      amount: -1000,
      ratio: -0.25,
    });
  });

  it.each([[[]], [[500]], [[0, 500]]])('are absent for %j', trend30d => {
    const player = buildPlayer('Rookie', 500, { trend30d });

    expect(computeValueTrend(player, buildFormat())).toBeNull();
  });
});

describe('movers', () => {
  const market = buildMarketOf([
    buildPlayer('Doubled', 200, { trend30d: [100, 200] }),
    buildPlayer('Gained', 5500, { trend30d: [5000, 5500] }),
    buildPlayer('Steady', 3000, { trend30d: [3000, 3000] }),
    buildPlayer('Slipped', 8900, { trend30d: [9000, 8900] }),
    buildPlayer('Collapsed', 0, { trend30d: [2000, 0] }),
  ]);

  it.each([
    ['risers', ['Gained', 'Doubled']],
    ['fallers', ['Collapsed', 'Slipped']],
  ] as const)('order the %s by points, not percent', (direction, names) => {
    expect(listNames(listMovers(market, direction))).toEqual(names);
  });
});

it.each([
  ['2027-01-09T12:00:00Z', false],
  ['2027-01-09T11:59:59Z', true],
])('outdates values after 48 hours: %s is %s', (updatedAt, expected) => {
  expect(isOutdated(updatedAt, new Date('2027-01-11T12:00:00Z'))).toBe(
    expected,
  );
});

describe('revaluation', () => {
  const passer = buildPlayer('Passer', 2500, { position: 'QB' });
  const receiver = buildPlayer('Receiver', 4000);
  const trade = buildSnapshot([[passer], [receiver]], {
    format: SUPERFLEX_DYNASTY,
  });

  it("uses today's values in the saved format", () => {
    const market = buildMarketOf([{ ...passer, baseValue: 5000 }, receiver]);

    expect(revalueTrade(trade, market).evaluation).toMatchObject({
      receivedByTeam: { team1: 4000, team2: 8000 },
      verdict: 'lopsided',
    });
  });

  it('counts an unlisted player at his saved value, multiplied once', () => {
    expect(revalueTrade(trade, buildMarketOf([receiver]))).toMatchObject({
      evaluation: { receivedByTeam: { team2: 4000 } },
      unlistedNames: ['Passer'],
    });
  });
});
