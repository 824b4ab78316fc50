import Download from 'lucide-react-native/icons/download';
import SearchX from 'lucide-react-native/icons/search-x';
import Trophy from 'lucide-react-native/icons/trophy';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';

import EmptyState from '../../components/Feedback/EmptyState';
import { useToast } from '../../components/Feedback/useToast';
import CardRow from '../../components/Layout/CardRow';
import SectionHeader from '../../components/Layout/SectionHeader';
import { joinDetails } from '../../i18n/formatText';
import { useImportLeague } from '../../store/api/leaguesApi';
import type { ProviderLeague } from '../../store/api/types';
import { colors } from '../../theme/tokens';
import { useOpenNewLeague } from './useOpenNewLeague';

interface ProviderLeagueListProps {
  leagues: ProviderLeague[];
}

/** A provider account's leagues. Tapping one imports it. */
export default function ProviderLeagueList({
  leagues,
}: ProviderLeagueListProps) {
  const { t } = useTranslation();
  const toast = useToast();
  const openNewLeague = useOpenNewLeague();
  const { mutate: importLeague, isPending, variables } = useImportLeague();

  if (leagues.length === 0) {
    return (
      <EmptyState
        icon={SearchX}
        title={t('leagueImport.noLeaguesTitle')}
        hint={t('leagueImport.noLeaguesHint')}
      />
    );
  }
  return (
    <>
      <SectionHeader title={t('leagueImport.chooseLeague')} />
      {leagues.map(
        ({ provider, externalId, sport, name, season, teamCount }) => (
          <CardRow
            key={externalId}
            icon={Trophy}
            iconTone="gold"
            title={name}
            detail={joinDetails(
              sport,
              season,
              t('leagues.teamCount', { count: teamCount }),
            )}
            onPress={() =>
              !isPending &&
              importLeague(
                { provider, externalId, sport },
                { onSuccess: openNewLeague, onError: toast.showError },
              )
            }
          >
            {isPending && variables.externalId === externalId ? (
              <ActivityIndicator color={colors.violet} />
            ) : (
              <Download size={18} color={colors.violet} />
            )}
          </CardRow>
        ),
      )}
    </>
  );
}
