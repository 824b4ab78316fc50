import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Trophy from 'lucide-react-native/icons/trophy';
import { useTranslation } from 'react-i18next';

import { formatOrdinal } from '../../i18n/formatNumber';
import { joinDetails } from '../../i18n/formatText';
import { useAppNavigation } from '../../navigation/routes';
import type { LeagueSummary } from '../../store/api/types';
import { colors } from '../../theme/tokens';
import CardRow from '../Layout/CardRow';
import { useIsNarrowScreen } from '../Layout/useIsNarrowScreen';
import AppText from '../Text/AppText';

interface LeagueRowProps {
  league: LeagueSummary;
  onDelete?: () => void;
}

export default function LeagueRow({ league, onDelete }: LeagueRowProps) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const isNarrow = useIsNarrowScreen();
  const { id: leagueId, sport, myTeamRank, teamCount } = league;
  return (
    <CardRow
      icon={isNarrow ? undefined : Trophy}
      iconTone="gold"
      title={league.name}
      detail={joinDetails(
        t(`providers.${league.provider}`),
        t(`format.${league.leagueType}`),
        sport === 'NFL' ? t(`format.${league.qbFormat}`) : sport,
      )}
      onPress={() => navigation.navigate('TeamInsights', { leagueId })}
      onDelete={onDelete}
    >
      {myTeamRank !== null && (
        <AppText variant="label" tone="gold" className="-mr-2">
          {t('leagues.rank', {
            rank: formatOrdinal(myTeamRank),
            count: teamCount,
          })}
        </AppText>
      )}
      <ChevronRight size={18} color={colors.secondary} />
    </CardRow>
  );
}
