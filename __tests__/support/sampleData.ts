import { buildLeague, buildPlayer, buildTeam } from './builders';

export const CHASE = buildPlayer("Ja'Marr Chase", 4300, {
  trend30d: [4000, 4100, 4300],
});
export const NABERS = buildPlayer('Malik Nabers', 4000, { team: 'NYG' });
export const ALLEN = buildPlayer('Josh Allen', 5000, {
  team: 'BUF',
  position: 'QB',
  age: 30,
  injuryStatus: 'Q',
});
export const SHAKIR = buildPlayer('Khalil Shakir', 330, { team: 'BUF' });
export const NFL_PLAYERS = [ALLEN, CHASE, NABERS, SHAKIR];

export const ACUNA = buildPlayer('Ronald Acuña Jr.', 8000, {
  sport: 'MLB',
  team: 'ATL',
  position: 'OF',
  rosValue: 6500,
});
export const MLB_PLAYERS = [ACUNA];

/** Its team IDs are the team keys of `buildDraft`. */
export const LEAGUE = buildLeague([
  buildTeam('team1', 'Gridiron Gang', [NABERS, SHAKIR]),
  buildTeam('team2', 'Blitz Brigade', [CHASE, ALLEN]),
]);
