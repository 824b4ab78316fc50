import { t } from '../../i18n';
import { joinDetails } from '../../i18n/formatText';
import type { Schemas, Team } from '../../store/api/types';

const MAX_SLOT_LABEL_LENGTH = 5;

function describeRecord({ wins, losses, ties }: Team): string | null {
  if (wins + losses + ties === 0) {
    return null;
  }
  return ties > 0
    ? t('leagues.recordWithTies', { wins, losses, ties })
    : t('leagues.record', { wins, losses });
}

/** The manager and record, or the roster's size when the team has neither. */
export function describeTeam(team: Team): string {
  return (
    joinDetails(team.managerName, describeRecord(team)) ||
    t('leagues.playerCount', { count: team.playerIds.length })
  );
}

/** Shortens providers' labels such as `SUPER_FLEX` and `QB/RB/WR/TE`. */
export function describeSlot({
  label,
  eligiblePositions,
}: Schemas['Slot']): string {
  if (label.length <= MAX_SLOT_LABEL_LENGTH) {
    return label;
  }
  return t(eligiblePositions.includes('QB') ? 'slots.superflex' : 'slots.flex');
}
