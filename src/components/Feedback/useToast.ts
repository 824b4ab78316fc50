import { useMemo } from 'react';

import { describeError } from '../../i18n/formatText';
import { useAppDispatch } from '../../store';
import { toastShown } from '../../store/slices/toastSlice';

interface ToastActions {
  showSuccess: (message: string) => void;
  showProblem: (message: string) => void;
  showError: (error: unknown) => void;
}

export function useToast(): ToastActions {
  const dispatch = useAppDispatch();
  return useMemo(() => {
    const showProblem = (message: string) =>
      dispatch(toastShown({ kind: 'error', message }));
    return {
      showSuccess: message =>
        dispatch(toastShown({ kind: 'success', message })),
      showProblem,
      showError: error => showProblem(describeError(error)),
    };
  }, [dispatch]);
}
