import { searchAssets } from '../src/market/searchAssets';
import { buildMarketOf, buildPlayer } from './support/builders';

const { rankedAssets } = buildMarketOf([
  buildPlayer("Ja'Marr Chase", 9000),
  buildPlayer('Amon-Ra St. Brown', 8000, { team: 'DET' }),
  buildPlayer('A.J. Brown', 7000, { team: 'PHI' }),
  buildPlayer('Ronald Acuña Jr.', 6000, {
    team: 'ATL',
    position: 'OF',
    eligiblePositions: ['OF', 'DH'],
  }),
  buildPlayer('Jahmyr Gibbs', 5000, { team: 'DET', position: 'RB' }),
]);

function searchNames(query: string, position: string | null = null): string[] {
  return searchAssets(rankedAssets, { query, position }).map(
    asset => asset.player.name,
  );
}

it.each([
  ['acuna', 'Ronald Acuña Jr.'],
  ['Acuña', 'Ronald Acuña Jr.'],
  ['jamarr', "Ja'Marr Chase"],
  ['ja’marr', "Ja'Marr Chase"],
  ['CHASE ', "Ja'Marr Chase"],
  ['chase, jamarr', "Ja'Marr Chase"],
  ['st brown', 'Amon-Ra St. Brown'],
  ['amon-ra st. brown', 'Amon-Ra St. Brown'],
  ['aj brown', 'A.J. Brown'],
  ['A.J. Brown', 'A.J. Brown'],
  ['brown phi', 'A.J. Brown'],
])('finds only one player for "%s": %s', (query, name) => {
  expect(searchNames(query)).toEqual([name]);
});

it('lists matches by value', () => {
  expect(searchNames('brown')).toEqual(['Amon-Ra St. Brown', 'A.J. Brown']);
});

it('lists everyone for a blank query', () => {
  expect(searchNames('  ')).toHaveLength(rankedAssets.length);
});

it.each(['rown', '.*', '🏈'])('finds nobody for "%s"', query => {
  expect(searchNames(query)).toEqual([]);
});

it('combines the query with the position filter', () => {
  expect(searchNames('det', 'RB')).toEqual(['Jahmyr Gibbs']);
});

it('filters by any eligible position', () => {
  expect(searchNames('', 'DH')).toEqual(['Ronald Acuña Jr.']);
});
