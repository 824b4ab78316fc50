import { createTradeId } from '../src/trade/createTradeId';
import {
  createShareText,
  createTradeTitle,
  describeOutcomeSentence,
} from '../src/trade/describeTrade';
import {
  buildPick,
  buildPlayer,
  buildSnapshot,
  buildTokens,
} from './support/builders';
import { ALLEN, CHASE, NABERS, SHAKIR } from './support/sampleData';

describe('the title', () => {
  it("names each side's best asset and counts the rest", () => {
    const trade = buildSnapshot([[SHAKIR, NABERS], [CHASE]]);

    expect(createTradeTitle(trade)).toBe('Nabers + 1 for Chase');
  });

  it('counts the teams when there are more than two', () => {
    const trade = buildSnapshot([[NABERS, SHAKIR], [CHASE], [ALLEN]]);

    expect(createTradeTitle(trade)).toBe('3 teams · Allen, Chase + 2');
  });

  it.each([
    [buildPlayer('Marvin Harrison Jr.', 100), 'Harrison'],
    [buildPlayer('Amon-Ra St. Brown', 100), 'St. Brown'],
    [buildPlayer('Ichiro', 100), 'Ichiro'],
    [buildPick('2027 Early 1st', 100), '2027 Early 1st'],
  ])('shortens a name sensibly (%#)', (asset, shortName) => {
    const trade = buildSnapshot([[asset], [CHASE]]);

    expect(createTradeTitle(trade)).toBe(`${shortName} for Chase`);
  });
});

describe('the headline', () => {
  it('names every team that ties for the highest net', () => {
    const trade = buildSnapshot([
      [buildPlayer('A', 3000)],
      [buildPlayer('B', 2000)],
      [buildPlayer('C', 1000)],
    ]);

    expect(describeOutcomeSentence(trade)).toBe(
      'Team 2 and Team 3 win by 1,000 each',
    );
  });

  it.each(['Tom & <Jerry>', '{{count}} $& Co', '$t(common.back)'])(
    'prints the team name %s as typed',
    label => {
      const sides = [
        { teamKey: 'team1', label },
        { teamKey: 'team2', label: null },
      ];

      const trade = buildSnapshot([[NABERS], [CHASE]], { sides });

      expect(describeOutcomeSentence(trade)).toBe(`${label} wins by 300`);
    },
  );
});

it('shares the verdict, the assets, the format and the date', () => {
  const trade = buildSnapshot([[NABERS, buildPlayer('Sam', 0)], [CHASE]]);

  expect(createShareText(trade, new Date(2027, 0, 11)).split('\n')).toEqual([
    'Team 1 wins by 300',
    'Slight edge · 7.0% gap',
    '',
    "Team 1 gets Ja'Marr Chase (4,300)",
    'Team 2 gets Malik Nabers (4,000) and Sam (No value yet)',
    '',
    'Redraft · 1QB · PPR · Jan 11, 2027 · Fair Catch',
  ]);
});

it('gives a trade one ID for each content and user', () => {
  const { userId } = buildTokens();
  const otherUserId = '9d8c7b6a-5f4e-4d3c-8b2a-1f0e9d8c7b6a';
  const createId = (player: typeof CHASE, ownerId: string) =>
    createTradeId(buildSnapshot([[NABERS], [player]]), ownerId);

  const tradeId = createId(CHASE, userId);

  expect(createId(CHASE, userId)).toBe(tradeId);
  expect(createId(ALLEN, userId)).not.toBe(tradeId);
  expect(createId(CHASE, otherUserId)).not.toBe(tradeId);
});
