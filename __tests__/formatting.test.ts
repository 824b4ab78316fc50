import {
  formatDate,
  formatDay,
  formatElapsedTime,
} from '../src/i18n/formatDate';
import {
  formatChange,
  formatGap,
  formatOrdinal,
  formatPercentChange,
} from '../src/i18n/formatNumber';
import {
  describeError,
  describeFormat,
  formatList,
} from '../src/i18n/formatText';
import { ApiError } from '../src/store/api/ApiError';
import { buildFormat } from './support/builders';

describe('dates', () => {
  const now = new Date(2027, 2, 1, 0, 30);

  it('include the year only when it is not the current one', () => {
    expect(formatDate(new Date(2027, 0, 5), now)).toBe('Jan 5');
    expect(formatDate(new Date(2026, 11, 31), now)).toBe('Dec 31, 2026');
  });

  it.each([
    ['Today', new Date(2027, 2, 1, 0, 0)],
    ['Yesterday', new Date(2027, 1, 28, 23, 59)],
    ['Feb 27', new Date(2027, 1, 27, 23, 59)],
  ])('read "%s" by the local calendar', (expected, date) => {
    expect(formatDay(date, now)).toBe(expected);
  });

  it.each([
    [-5, 'just now'],
    [0.9, 'just now'],
    [59, '59 min ago'],
    [60, '1 hr ago'],
    [24 * 60, 'Feb 28'],
  ])('read an age of %d minutes as "%s"', (minutes, expected) => {
    const date = new Date(now.getTime() - minutes * 60_000);

    expect(formatElapsedTime(date.toISOString(), now)).toBe(expected);
  });
});

describe('numbers', () => {
  it('sign a change, except zero', () => {
    expect([12345, -40, 0].map(formatChange)).toEqual(['+12,345', '−40', '0']);
  });

  it('print a percentage change with one decimal', () => {
    expect([0.075, -0.25].map(formatPercentChange)).toEqual([
      '+7.5%',
      '−25.0%',
    ]);
  });

  it('round a gap up', () => {
    expect([0, 0.05, 0.05001, 0.07].map(formatGap)).toEqual([
      '0.0%',
      '5.0%',
      '5.1%',
      '7.0%',
    ]);
  });

  it('form English ordinals', () => {
    const ordinals = [1, 2, 3, 4, 11, 12, 13, 21, 32, 111].map(formatOrdinal);

    expect(ordinals.join(' ')).toBe(
      '1st 2nd 3rd 4th 11th 12th 13th 21st 32nd 111th',
    );
  });
});

describe('text', () => {
  it('joins a list with commas and "and"', () => {
    expect([[], ['A'], ['A', 'B', 'C']].map(formatList)).toEqual([
      '',
      'A',
      'A, B and C',
    ]);
  });

  it.each([
    ['NFL', 'Keeper · Superflex · Half PPR · TE +0.5'],
    ['MLB', 'Keeper · MLB'],
  ] as const)('summarizes an %s format as "%s"', (sport, expected) => {
    const format = buildFormat({
      leagueType: 'keeper',
      qbFormat: 'SF',
      ppr: 0.5,
      tePremium: 0.5,
    });

    expect(describeFormat(sport, format)).toBe(expected);
  });

  it.each([new TypeError('x is undefined'), new ApiError('added_later')])(
    'shows no technical detail of an unknown $name',
    error => {
      expect(describeError(error)).toBe('Something went wrong. Try again.');
    },
  );
});
