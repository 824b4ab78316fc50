import { ApiError } from '../store/api/ApiError';
import type { LeagueFormat, Sport } from '../valuation/types';
import { t } from '.';
import { errors } from './en/common';
import { formatFullDate, formatTime } from './formatDate';

type Detail = string | number | false | null | undefined;

/** Joins the details that are present with middle dots. */
export function joinDetails(...details: Detail[]): string {
  return details.filter(Boolean).join(' · ');
}

/** "A", "A and B", "A, B and C". */
export function formatList(items: string[]): string {
  if (items.length < 2) {
    return items.join('');
  }
  const first = items.slice(0, -1).join(', ');
  return t('common.listPair', { first, last: items.at(-1) ?? '' });
}

export function describePpr(ppr: number): string {
  if (ppr === 0) {
    return t('format.standard');
  }
  return ppr === 1 ? t('format.fullPpr') : t('format.halfPpr');
}

export function describeFormat(sport: Sport, format: LeagueFormat): string {
  const leagueType = t(`format.${format.leagueType}`);
  if (sport === 'MLB') {
    return joinDetails(leagueType, sport);
  }
  return joinDetails(
    leagueType,
    t(`format.${format.qbFormat}`),
    describePpr(format.ppr),
    format.tePremium > 0 &&
      t('format.premiumSummary', { points: format.tePremium }),
  );
}

function isKnownErrorCode(code: string): code is keyof typeof errors {
  return code in errors;
}

/** The one place that turns a failure into words for the user. */
export function describeError(error: unknown): string {
  if (!(error instanceof ApiError) || !isKnownErrorCode(error.code)) {
    return t('errors.unknown');
  }
  const { code, retryAt } = error;
  return t(`errors.${code}`, {
    date: retryAt ? formatFullDate(retryAt) : '',
    time: retryAt ? formatTime(retryAt) : '',
  });
}
