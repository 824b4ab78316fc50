import fc from 'fast-check';

import type { LeagueFormat, Player, Trade } from '../../src/valuation/types';
import { buildPlayer } from './builders';

/** A fixed seed makes a failure reproducible. */
export const PROPERTY_OPTIONS = { seed: 20_261_005, numRuns: 300 };

const valueArbitrary = fc.integer({ min: 0, max: 10_000 });

const formatArbitrary: fc.Arbitrary<LeagueFormat> = fc.record({
  leagueType: fc.constantFrom('dynasty', 'keeper', 'redraft'),
  qbFormat: fc.constantFrom('1QB', 'SF'),
  ppr: fc.constantFrom(0, 0.5, 1),
  tePremium: fc.constantFrom(0, 0.5, 1),
});

export function generatePlayers(
  idPrefix: string,
  length: fc.ArrayConstraints,
): fc.Arbitrary<Player[]> {
  const fields = fc.record({
    // Round values produce ties, which random integers almost never do.
    baseValue: fc.oneof(valueArbitrary, fc.constantFrom(1000, 2000)),
    dynastyValue: fc.option(valueArbitrary),
    position: fc.constantFrom('QB', 'RB', 'WR', 'TE'),
    age: fc.option(fc.integer({ min: 21, max: 40 })),
  });
  return fc
    .array(fields, { ...length, size: 'max' })
    .map(items =>
      items.map((item, index) =>
        buildPlayer(`${idPrefix}${index}`, item.baseValue, item),
      ),
    );
}

/** Valid trades of 2 to `maxTeamCount` teams. */
export function generateTrades(
  maxTeamCount: number,
): fc.Arbitrary<Trade<Player>> {
  return fc.integer({ min: 2, max: maxTeamCount }).chain(teamCount =>
    fc
      .record({
        format: formatArbitrary,
        players: generatePlayers('traded', {
          minLength: teamCount,
          maxLength: teamCount + 6,
        }),
        routes: fc.array(fc.tuple(fc.nat(5), fc.nat(teamCount - 2)), {
          minLength: 6,
          maxLength: 6,
        }),
      })
      .map(({ format, players, routes }) => {
        const getTeamKey = (index: number) => `team${index % teamCount}`;
        const assets = players.map((player, index) => {
          // The first assets form a cycle, so every team gives and receives.
          const [giverIndex, offset] = routes[index - teamCount] ?? [index, 0];
          return {
            player,
            fromTeamKey: getTeamKey(giverIndex),
            toTeamKey: getTeamKey(giverIndex + 1 + offset),
          };
        });
        const teamKeys = Array.from({ length: teamCount }, (_, index) =>
          getTeamKey(index),
        );
        return { format, teamKeys, assets };
      }),
  );
}
