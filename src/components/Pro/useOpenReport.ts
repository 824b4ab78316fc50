import { useTranslation } from 'react-i18next';

import { useAppNavigation } from '../../navigation/routes';
import { useIsOnline } from '../../runtime/RuntimeContext';
import { useAccount } from '../../store/api/accountApi';
import {
  type ReportRequest,
  useHasStoredReport,
} from '../../store/api/reportsApi';
import { useToast } from '../Feedback/useToast';
import { describeLimit } from './describeLimit';

/** Returns what every AI button does: open the report, or say what blocks it. */
export function useOpenReport(): (request: ReportRequest) => void {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const toast = useToast();
  const isOnline = useIsOnline();
  const account = useAccount().data;
  const hasStoredReport = useHasStoredReport();

  return request => {
    const problem = isOnline ? describeLimit(account) : t('errors.offline');
    if (hasStoredReport(request)) {
      navigation.navigate('Report', request);
    } else if (problem) {
      toast.showProblem(problem);
    } else if (!account || account.plan === 'free') {
      navigation.navigate('Paywall', { report: request });
    } else {
      navigation.navigate('Report', request);
    }
  };
}
