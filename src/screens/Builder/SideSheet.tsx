import { useTranslation } from 'react-i18next';

import Button from '../../components/Button/Button';
import NameForm from '../../components/Input/NameForm';
import Sheet from '../../components/Layout/Sheet';
import type { Disclosure } from '../../components/Layout/useDisclosure';
import TeamOptions from '../../components/League/TeamOptions';
import { useAppDispatch } from '../../store';
import { sideRemoved, sideReplaced } from '../../store/slices/builderSlice';
import { createLeagueSide, type DraftSide } from '../../trade/draft';
import type { ResolvedDraft, ResolvedSide } from '../../trade/resolveDraft';
import { MIN_TEAM_COUNT } from '../../valuation/tradeProblem';
import { listOtherTeams } from './listOtherTeams';

interface SideSheetProps {
  draft: ResolvedDraft;
  side: ResolvedSide;
  disclosure: Disclosure;
}

/** Renames a side, exchanges it for another league team, or removes it. */
export default function SideSheet({
  draft,
  side: { teamKey, label },
  disclosure: { isOpen, close },
}: SideSheetProps) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { league } = draft.market;

  function replaceSide(side: DraftSide): void {
    close();
    dispatch(sideReplaced({ teamKey, side }));
  }

  return (
    <Sheet
      title={league ? t('builder.swapTeam', { team: label }) : label}
      isVisible={isOpen}
      onClose={close}
    >
      {!league && (
        <NameForm
          label={t('builder.teamName')}
          initialName={label}
          onSubmit={name => replaceSide({ teamKey, label: name })}
        />
      )}
      {draft.sides.length > MIN_TEAM_COUNT && (
        <Button
          label={t('builder.removeTeam')}
          variant="secondary"
          onPress={() => dispatch(sideRemoved(teamKey))}
        />
      )}
      <TeamOptions
        teams={listOtherTeams(draft)}
        onSelect={team => replaceSide(createLeagueSide(team))}
      />
    </Sheet>
  );
}
