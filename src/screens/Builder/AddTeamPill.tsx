import Plus from 'lucide-react-native/icons/plus';
import { useTranslation } from 'react-i18next';

import Pill from '../../components/Button/Pill';
import Sheet from '../../components/Layout/Sheet';
import { useDisclosure } from '../../components/Layout/useDisclosure';
import TeamOptions from '../../components/League/TeamOptions';
import { useAppDispatch } from '../../store';
import { sideAdded } from '../../store/slices/builderSlice';
import { createLeagueSide } from '../../trade/draft';
import type { ResolvedDraft } from '../../trade/resolveDraft';
import { MAX_TEAM_COUNT } from '../../valuation/tradeProblem';
import { listOtherTeams } from './listOtherTeams';

interface AddTeamPillProps {
  draft: ResolvedDraft;
}

export default function AddTeamPill({ draft }: AddTeamPillProps) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const sheet = useDisclosure();
  const { league } = draft.market;
  const otherTeams = listOtherTeams(draft);
  const canAddTeam =
    draft.sides.length < MAX_TEAM_COUNT && (!league || otherTeams.length > 0);

  return (
    <>
      {canAddTeam && (
        <Pill
          label={t('builder.addTeam')}
          icon={Plus}
          tone="violet"
          onPress={league ? sheet.open : () => dispatch(sideAdded())}
        />
      )}
      <Sheet
        title={t('builder.addTeam')}
        isVisible={sheet.isOpen}
        onClose={sheet.close}
      >
        <TeamOptions
          teams={otherTeams}
          onSelect={team => {
            sheet.close();
            dispatch(sideAdded(createLeagueSide(team)));
          }}
        />
      </Sheet>
    </>
  );
}
