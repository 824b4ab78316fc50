import type { Team } from '../../store/api/types';
import OptionRow from '../Input/OptionRow';
import { describeTeam } from './describeLeague';

interface TeamOptionsProps {
  teams: Team[];
  onSelect: (team: Team) => void;
  selectedTeamId?: string | null;
}

export default function TeamOptions({
  teams,
  onSelect,
  selectedTeamId,
}: TeamOptionsProps) {
  return teams.map(team => (
    <OptionRow
      key={team.id}
      label={team.name}
      detail={describeTeam(team)}
      isSelected={team.id === selectedTeamId}
      onPress={() => onSelect(team)}
    />
  ));
}
