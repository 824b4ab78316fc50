import { useTranslation } from 'react-i18next';

import { useDeleteLeague } from '../../store/api/leaguesApi';
import type { LeagueSummary } from '../../store/api/types';
import ConfirmDialog from '../Feedback/ConfirmDialog';
import { useToast } from '../Feedback/useToast';
import type { Disclosure } from '../Layout/useDisclosure';

interface DeleteLeagueDialogProps {
  league: LeagueSummary;
  disclosure: Disclosure;
}

export default function DeleteLeagueDialog({
  league,
  disclosure,
}: DeleteLeagueDialogProps) {
  const { t } = useTranslation();
  const toast = useToast();
  const { mutateAsync: deleteLeague } = useDeleteLeague();
  return (
    <ConfirmDialog
      disclosure={disclosure}
      title={t('leagues.deleteTitle', { name: league.name })}
      body={t('leagues.deleteBody')}
      confirmLabel={t('leagues.delete')}
      onConfirm={() =>
        deleteLeague(league.id).then(
          () => toast.showSuccess(t('leagues.deleted')),
          toast.showError,
        )
      }
    />
  );
}
