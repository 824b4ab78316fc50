import Handshake from 'lucide-react-native/icons/handshake';
import Hourglass from 'lucide-react-native/icons/hourglass';
import UserRound from 'lucide-react-native/icons/user-round';
import Users from 'lucide-react-native/icons/users';
import { useTranslation } from 'react-i18next';

import EmptyState from '../../components/Feedback/EmptyState';
import { useAppNavigation } from '../../navigation/routes';
import type { Insights, League } from '../../store/api/types';

const ICONS = {
  empty_rosters: Users,
  my_team_empty: Users,
  no_values: Hourglass,
  asset_has_no_value: Hourglass,
  no_team_chosen: UserRound,
  no_ideas_found: Handshake,
};

interface StatusMessageProps {
  status: Exclude<Insights['status'], 'ready'>;
  league: League;
}

/** Says why there are no rankings or ideas, with the action that would help. */
export default function StatusMessage({ status, league }: StatusMessageProps) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const leagueId = league.id;
  const content = {
    icon: ICONS[status],
    title: t(`insights.empty.${status}.title`),
    hint: t(`insights.empty.${status}.hint`),
  };

  if (status === 'no_team_chosen') {
    const onPress = () => navigation.navigate('MyTeamPicker', { leagueId });
    return (
      <EmptyState
        {...content}
        action={{ label: t('insights.chooseTeam'), onPress }}
      />
    );
  }
  const lacksPlayers = status === 'empty_rosters' || status === 'my_team_empty';
  if (lacksPlayers && league.provider === 'manual') {
    const onPress = () => navigation.navigate('LeagueSettings', { leagueId });
    return (
      <EmptyState
        {...content}
        hint={t('insights.manualEmptyHint')}
        action={{ label: t('insights.fillRosters'), onPress }}
      />
    );
  }
  return <EmptyState {...content} />;
}
