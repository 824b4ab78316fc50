import {
  type NavigationAction,
  usePreventRemove,
} from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useAppNavigation } from '../../navigation/routes';
import { useDisclosure } from '../Layout/useDisclosure';
import ConfirmDialog from './ConfirmDialog';

const BACK_ACTIONS = ['GO_BACK', 'POP'];

interface DiscardGuardProps {
  hasUnsavedChanges: boolean;
}

/** Asks before going back. A screen's own `popTo` after saving passes. */
export default function DiscardGuard({ hasUnsavedChanges }: DiscardGuardProps) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const dialog = useDisclosure();
  const [blockedAction, setBlockedAction] = useState<NavigationAction>();

  usePreventRemove(hasUnsavedChanges, ({ data: { action } }) => {
    if (BACK_ACTIONS.includes(action.type)) {
      setBlockedAction(action);
      dialog.open();
    } else {
      navigation.dispatch(action);
    }
  });

  return (
    <ConfirmDialog
      disclosure={dialog}
      title={t('manualLeague.discardTitle')}
      body={t('manualLeague.discardBody')}
      confirmLabel={t('manualLeague.discard')}
      onConfirm={() => blockedAction && navigation.dispatch(blockedAction)}
    />
  );
}
