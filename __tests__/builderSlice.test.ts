import type { UnknownAction } from '@reduxjs/toolkit';
import fc from 'fast-check';

import reduceBuilder, {
  assetAdded,
  assetRemoved,
  assetsCleared,
  draftOpened,
  formatChanged,
  leagueDraftsDiscarded,
  recipientSelected,
  sideAdded,
  sideRemoved,
  sideReplaced,
  sportSelected,
} from '../src/store/slices/builderSlice';
import { addFromOwner } from '../src/trade/addToDraft';
import { createDraftAsset, type Draft } from '../src/trade/draft';
import { resolveDraft } from '../src/trade/resolveDraft';
import { PROPERTY_OPTIONS } from './support/arbitraries';
import {
  buildDraft,
  buildFormat,
  buildMarketOf,
  buildPick,
  buildPlayer,
} from './support/builders';
import {
  ALLEN,
  CHASE,
  LEAGUE,
  NABERS,
  NFL_PLAYERS,
} from './support/sampleData';

const PICK = buildPick('2027 1st', 3000);

function applyActions(draft: Draft, actions: UnknownAction[]) {
  const state = reduceBuilder(undefined, draftOpened({ sport: 'NFL', draft }));
  return actions.reduce(reduceBuilder, state).drafts;
}

const listPlayerIds = (draft: Draft) => draft.assets.map(item => item.playerId);

it('leaves a valid draft after any sequence of actions', () => {
  const teamKeys = fc.integer({ min: 1, max: 7 }).map(index => `team${index}`);
  const players = fc.constantFrom(...NFL_PLAYERS, PICK);
  const playerIds = players.map(player => player.id);
  const actionArbitrary = fc.oneof(
    {
      weight: 4,
      arbitrary: fc
        .tuple(players, teamKeys, fc.option(teamKeys))
        .map(route => assetAdded(createDraftAsset(...route))),
    },
    { weight: 3, arbitrary: fc.constant(sideAdded()) },
    teamKeys.map(sideRemoved),
    fc
      .tuple(teamKeys, fc.uuid())
      .map(([teamKey, id]) =>
        sideReplaced({ teamKey, side: { teamKey: id, label: null } }),
      ),
    playerIds.map(assetRemoved),
    fc
      .record({ playerId: playerIds, toTeamKey: teamKeys })
      .map(recipientSelected),
    fc.constantFrom<UnknownAction>(
      assetsCleared(),
      formatChanged({ qbFormat: 'SF' }),
      sportSelected('MLB'),
      sportSelected('NFL'),
    ),
  );
  const sequences = fc.array(actionArbitrary, { maxLength: 40, size: 'max' });
  const property = fc.property(sequences, actions => {
    const drafts = applyActions(buildDraft([[], []]), actions);
    for (const draft of Object.values(drafts)) {
      const sideKeys = draft.sides.map(side => side.teamKey);

      expect([2, 3, 4, 5, 6]).toContain(new Set(sideKeys).size);
      expect(new Set(listPlayerIds(draft)).size).toBe(draft.assets.length);
      for (const { fromTeamKey, toTeamKey } of draft.assets) {
        const otherKeys = sideKeys.filter(key => key !== fromTeamKey);
        expect(sideKeys).toContain(fromTeamKey);
        expect(
          otherKeys.length > 1 ? [...otherKeys, null] : otherKeys,
        ).toContain(toTeamKey);
      }
    }
  });
  fc.assert(property, PROPERTY_OPTIONS);
});

it("drops a removed team's players and reroutes those it received", () => {
  const { NFL } = applyActions(buildDraft([[NABERS], [CHASE], [ALLEN]]), [
    sideRemoved('team2'),
  ]);

  expect(NFL.assets).toMatchObject([
    { playerId: NABERS.id, toTeamKey: 'team3' },
    { playerId: ALLEN.id, toTeamKey: 'team1' },
  ]);
});

it('keeps a separate draft for each sport', () => {
  const { NFL, MLB } = applyActions(buildDraft([[NABERS], []]), [
    sportSelected('MLB'),
  ]);

  expect([NFL, MLB].map(listPlayerIds)).toEqual([[NABERS.id], []]);
});

it('values each copy of a generic pick under its own ID', () => {
  const format = buildFormat({ leagueType: 'dynasty' });
  const { NFL } = applyActions(buildDraft([[PICK], []], { format }), [
    assetAdded(createDraftAsset(PICK, 'team1')),
  ]);

  expect(resolveDraft(NFL, buildMarketOf([PICK], format)).assets).toMatchObject(
    [
      { playerId: '2027 1st', adjustedValue: 3000 },
      { playerId: '2027 1st#2', adjustedValue: 3000 },
    ],
  );
});

it("holds a league's pick only once", () => {
  const draft = buildDraft([[PICK], []], { leagueId: LEAGUE.id });

  const { NFL } = applyActions(draft, [
    assetAdded(createDraftAsset(PICK, 'team1')),
  ]);

  expect(listPlayerIds(NFL)).toEqual([PICK.id]);
});

it("discards a league's draft at the end of a session", () => {
  const draft = buildDraft([[NABERS], []], { leagueId: LEAGUE.id });

  const { NFL } = applyActions(draft, [leagueDraftsDiscarded()]);

  expect(NFL).toMatchObject({ leagueId: null, assets: [] });
});

it('keeps a player who has left the list, without a value', () => {
  const draft = buildDraft([[buildPlayer('Retired', 900)], [CHASE]]);

  const { assets } = resolveDraft(draft, buildMarketOf([CHASE]));

  expect(assets[0]).toMatchObject({ name: 'Retired', adjustedValue: 0 });
});

it("values a deleted league's pick as the generic pick of its name", () => {
  const format = buildFormat({ leagueType: 'dynasty' });
  const draft = buildDraft([[{ ...PICK, id: 'league-pick' }], []], { format });

  const { assets } = resolveDraft(draft, buildMarketOf([PICK], format));

  expect(assets[0]?.adjustedValue).toBe(3000);
});

it('adds a rostered player from his owner', () => {
  expect(addFromOwner(buildDraft([[], []]), CHASE, LEAGUE)).toMatchObject({
    draft: {
      leagueId: LEAGUE.id,
      assets: [{ playerId: CHASE.id, fromTeamKey: 'team2' }],
    },
  });
});

it('refuses a free agent in a league trade', () => {
  const player = buildPlayer('Sam', 900);

  expect(addFromOwner(buildDraft([[], []]), player, LEAGUE)).toEqual({
    refusal: expect.stringContaining('Sunday Syndicate, where no team has Sam'),
  });
});
