import PencilLine from 'lucide-react-native/icons/pencil-line';
import Plus from 'lucide-react-native/icons/plus';
import Users from 'lucide-react-native/icons/users';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import Button from '../../components/Button/Button';
import ConfirmDialog from '../../components/Feedback/ConfirmDialog';
import { useToast } from '../../components/Feedback/useToast';
import CardRow from '../../components/Layout/CardRow';
import SectionHeader from '../../components/Layout/SectionHeader';
import { useDisclosure } from '../../components/Layout/useDisclosure';
import { describeTeam } from '../../components/League/describeLeague';
import { useAppNavigation } from '../../navigation/routes';
import {
  useAddTeam,
  useRemoveTeam,
  useUpdateLeague,
} from '../../store/api/leaguesApi';
import type { League, Team } from '../../store/api/types';
import NameSheet from './NameSheet';

interface ManualLeagueSettingsProps {
  league: League;
}

/** The name and teams of a league that has no provider. */
export default function ManualLeagueSettings({
  league,
}: ManualLeagueSettingsProps) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const toast = useToast();
  const leagueId = league.id;
  const { mutateAsync: updateLeague } = useUpdateLeague(leagueId);
  const { mutateAsync: addTeam } = useAddTeam(leagueId);
  const { mutate: removeTeam } = useRemoveTeam(leagueId);
  const renameSheet = useDisclosure();
  const addTeamSheet = useDisclosure();
  const removeDialog = useDisclosure();
  const [teamToRemove, setTeamToRemove] = useState<Team>();

  return (
    <>
      <CardRow
        icon={PencilLine}
        title={t('leagueSettings.rename')}
        onPress={renameSheet.open}
      />
      <SectionHeader title={t('manualLeague.teams')} />
      {league.teams.map(team => (
        <CardRow
          key={team.id}
          icon={Users}
          title={team.name}
          detail={describeTeam(team)}
          onPress={() =>
            navigation.navigate('RosterEditor', { leagueId, teamId: team.id })
          }
          onDelete={() => {
            setTeamToRemove(team);
            removeDialog.open();
          }}
        />
      ))}
      <Button
        label={t('builder.addTeam')}
        icon={Plus}
        variant="violet"
        onPress={addTeamSheet.open}
      />
      <NameSheet
        title={t('leagueSettings.rename')}
        label={t('manualLeague.name')}
        initialName={league.name}
        disclosure={renameSheet}
        onSave={name => updateLeague({ name })}
      />
      <NameSheet
        title={t('builder.addTeam')}
        label={t('builder.teamName')}
        initialName=""
        disclosure={addTeamSheet}
        onSave={addTeam}
      />
      {teamToRemove && (
        <ConfirmDialog
          disclosure={removeDialog}
          title={t('manualLeague.removeTeamTitle', { name: teamToRemove.name })}
          body={t('manualLeague.removeTeamBody')}
          confirmLabel={t('manualLeague.removeTeam')}
          onConfirm={() =>
            removeTeam(teamToRemove.id, { onError: toast.showError })
          }
        />
      )}
    </>
  );
}
