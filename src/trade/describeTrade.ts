import { t } from '../i18n';
import { formatFullDate } from '../i18n/formatDate';
import { formatGap, formatValue } from '../i18n/formatNumber';
import { describeFormat, formatList, joinDetails } from '../i18n/formatText';
import { describeValue } from '../market/describeAsset';
import type { TradeSnapshot } from '../store/api/types';
import { isPick } from '../valuation/positions';
import type { Evaluation } from '../valuation/types';
import { getLeadingTeamKeys } from '../valuation/verdict';
import { getSideLabel } from './resolveDraft';

type SnapshotAsset = TradeSnapshot['assets'][number];

/** What a verdict's headline and meter need, from a draft or a saved trade. */
export interface Outcome {
  sides: TradeSnapshot['sides'];
  evaluation: Pick<Evaluation, 'netByTeam' | 'gap' | 'verdict'>;
}

const NAME_SUFFIX = / (Jr\.?|Sr\.?|II|III|IV|V)$/;

/** The verdict as a sentence in two parts, of which `accent` is emphasized. */
export function describeOutcome({ sides, evaluation }: Outcome): {
  lead: string;
  accent: string;
} {
  const { verdict, netByTeam } = evaluation;
  if (verdict === 'fair') {
    return { lead: t('verdict.fairHeadline'), accent: t('verdict.fairAccent') };
  }
  const teamKeys = sides.map(side => side.teamKey);
  const leaderKeys = getLeadingTeamKeys(teamKeys, netByTeam);
  const count = leaderKeys.length;
  const teams = formatList(leaderKeys.map(key => getSideLabel(sides, key)));
  const value = formatValue(Math.max(...Object.values(netByTeam)));
  return {
    lead: t('verdict.wins', { count, teams }),
    accent: t('verdict.margin', { count, value }),
  };
}

export function describeOutcomeSentence(outcome: Outcome): string {
  const { lead, accent } = describeOutcome(outcome);
  return `${lead} ${accent}`;
}

export function describeGap({ verdict, gap }: Outcome['evaluation']): string {
  return joinDetails(
    t(`verdict.labels.${verdict}`),
    t('verdict.gap', { gap: formatGap(gap) }),
  );
}

export function getReceivedAssets(
  { assets }: TradeSnapshot,
  teamKey: string,
): SnapshotAsset[] {
  return assets.filter(asset => asset.toTeamKey === teamKey);
}

function getShortName(asset: SnapshotAsset): string {
  const [, ...lastNames] = asset.name.replace(NAME_SUFFIX, '').split(' ');
  return isPick(asset) ? asset.name : lastNames.join(' ') || asset.name;
}

function summarizeAssets(assets: SnapshotAsset[], nameCount: number): string {
  const names = [...assets]
    .sort((first, second) => second.valueAtEval - first.valueAtEval)
    .slice(0, nameCount)
    .map(getShortName)
    .join(', ');
  const count = assets.length - nameCount;
  return count > 0 ? t('history.withMore', { names, count }) : names;
}

/** "Nabers + 1 for Chase", or "3 teams · Allen, Gibbs + 4". */
export function createTradeTitle({ sides, assets }: TradeSnapshot): string {
  if (sides.length > 2) {
    const summary = summarizeAssets(assets, 2);
    return t('history.multiTeamTitle', {
      count: sides.length,
      assets: summary,
    });
  }
  const [first = '', second = ''] = sides.map(({ teamKey }) =>
    summarizeAssets(
      assets.filter(asset => asset.fromTeamKey === teamKey),
      1,
    ),
  );
  return t('history.twoTeamTitle', { first, second });
}

/** Plain text for a league chat. */
export function createShareText(
  trade: TradeSnapshot,
  date: string | Date,
): string {
  const teamLines = trade.sides.map(({ teamKey, label }) => {
    const assets = getReceivedAssets(trade, teamKey).map(
      ({ name, valueAtEval }) =>
        t('verdict.shareAsset', { name, value: describeValue(valueAtEval) }),
    );
    return t('verdict.shareLine', { team: label, assets: formatList(assets) });
  });
  const footer = t('verdict.shareFooter', {
    format: describeFormat(trade.sport, trade.format),
    date: formatFullDate(date),
  });
  return [
    describeOutcomeSentence(trade),
    describeGap(trade.evaluation),
    '',
    ...teamLines,
    '',
    footer,
  ].join('\n');
}
