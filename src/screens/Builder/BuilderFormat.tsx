import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import FieldError from '../../components/Input/FieldError';
import OptionRow from '../../components/Input/OptionRow';
import AppText from '../../components/Text/AppText';
import FormatControls from '../../components/Trade/FormatControls';
import FormatPill from '../../components/Trade/FormatPill';
import { describeError, describeFormat } from '../../i18n/formatText';
import { useAppDispatch } from '../../store';
import { useLeagues, useLoadLeague } from '../../store/api/leaguesApi';
import { draftOpened, formatChanged } from '../../store/slices/builderSlice';
import { createEmptyDraft, createLeagueDraft } from '../../trade/draft';
import type { ResolvedDraft } from '../../trade/resolveDraft';

interface BuilderFormatProps {
  draft: ResolvedDraft;
}

/** Chooses the draft's league, or without one its format. */
export default function BuilderFormat({ draft }: BuilderFormatProps) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const [loadError, setLoadError] = useState<string | null>(null);
  const loadLeague = useLoadLeague();
  const { sport, format, league } = draft.market;
  const leagues = (useLeagues().data ?? []).filter(
    summary => summary.sport === sport,
  );

  async function switchLeague(leagueId: string | null): Promise<void> {
    setLoadError(null);
    if (leagueId !== (league?.id ?? null)) {
      const newDraft = leagueId
        ? createLeagueDraft(await loadLeague(leagueId))
        : createEmptyDraft(format);
      dispatch(draftOpened({ sport, draft: newDraft }));
    }
  }

  return (
    <FormatPill sport={sport} format={format}>
      {league ? (
        <AppText tone="secondary">{t('builder.leagueFormatHint')}</AppText>
      ) : (
        <FormatControls
          sport={sport}
          format={format}
          onChange={changes => dispatch(formatChanged(changes))}
        />
      )}
      {leagues.length > 0 && (
        <>
          <AppText variant="label" tone="secondary" className="mt-1">
            {draft.assets.length > 0
              ? t('builder.leagueSwitchHint')
              : t('builder.league')}
          </AppText>
          <FieldError message={loadError} />
          <OptionRow
            label={t('builder.noLeague')}
            isSelected={!league}
            onPress={() => switchLeague(null)}
          />
          {leagues.map(summary => (
            <OptionRow
              key={summary.id}
              label={summary.name}
              detail={describeFormat(sport, summary)}
              isSelected={summary.id === league?.id}
              onPress={() =>
                switchLeague(summary.id).catch(error =>
                  setLoadError(describeError(error)),
                )
              }
            />
          ))}
        </>
      )}
    </FormatPill>
  );
}
