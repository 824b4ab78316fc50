import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Hourglass from 'lucide-react-native/icons/hourglass';
import Sparkles from 'lucide-react-native/icons/sparkles';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import Banner from '../../components/Feedback/Banner';
import EmptyState from '../../components/Feedback/EmptyState';
import OfflineBanner from '../../components/Feedback/OfflineBanner';
import QueryContent from '../../components/Feedback/QueryContent';
import Skeleton from '../../components/Feedback/Skeleton';
import { useToast } from '../../components/Feedback/useToast';
import Screen from '../../components/Layout/Screen';
import ScreenHeader from '../../components/Layout/ScreenHeader';
import ScrollContent from '../../components/Layout/ScrollContent';
import { describeLimit } from '../../components/Pro/describeLimit';
import { formatValue } from '../../i18n/formatNumber';
import { describeError } from '../../i18n/formatText';
import type { ScreenProps } from '../../navigation/routes';
import { useAccount } from '../../store/api/accountApi';
import { useCreateReport, useReport } from '../../store/api/reportsApi';
import type { AiRequest } from '../../store/api/types';
import ReportBody from './ReportBody';

export default function ReportScreen({
  navigation,
  route,
}: ScreenProps<'Report'>) {
  const { t } = useTranslation();
  const request = route.params;
  const toast = useToast();
  const account = useAccount().data;
  const query = useReport(request);
  const creation = useCreateReport(request);
  const { mutate: createReport } = creation;
  const limitMessage = describeLimit(account);
  const isFree = account?.plan === 'free';

  // A use is spent only once the server has confirmed that nothing is stored.
  const isMissing =
    query.isFetchedAfterMount && query.isSuccess && query.data === null;
  const shouldCreate = isMissing && creation.isIdle && !limitMessage;
  useEffect(() => {
    if (shouldCreate) {
      createReport();
    }
  }, [shouldCreate, createReport]);

  function writeAgain(): void {
    if (isFree) {
      navigation.replace('Paywall', { report: request });
    } else if (limitMessage) {
      toast.showProblem(limitMessage);
    } else {
      createReport(undefined, { onError: toast.showError });
    }
  }

  function describeFailure(aiRequest: AiRequest | null): string | null {
    if (aiRequest?.status !== 'failed') {
      const error = creation.error ?? query.error;
      return error && describeError(error);
    }
    const { failureCode } = aiRequest;
    const isExplained =
      failureCode === 'no_values' || failureCode === 'no_ideas';
    return t(`reports.failures.${isExplained ? failureCode : 'other'}`);
  }

  function renderReport(aiRequest: AiRequest | null) {
    if (aiRequest?.output) {
      return (
        <ReportBody
          aiRequest={aiRequest}
          report={aiRequest.output}
          isRewriting={creation.isPending}
          onRewrite={writeAgain}
        />
      );
    }
    if (!aiRequest && limitMessage) {
      return (
        <EmptyState
          icon={Hourglass}
          tone="gold"
          title={t('reports.limitTitle')}
          hint={limitMessage}
        />
      );
    }
    const failure = creation.isPending ? null : describeFailure(aiRequest);
    return failure ? (
      <EmptyState
        icon={CircleAlert}
        tone="negative"
        title={t('reports.notWrittenTitle')}
        hint={failure}
        action={{
          label: t(isFree ? 'plan.upgrade' : 'common.retry'),
          onPress: writeAgain,
        }}
      />
    ) : (
      <>
        <Banner icon={Sparkles} tone="violet" message={t('reports.writing')} />
        <Skeleton shape="hero" />
      </>
    );
  }

  const usesLeft =
    account && Math.max(0, account.aiUseLimit - account.aiUsesInPeriod);
  return (
    <Screen>
      <ScreenHeader
        title={t(`reports.titles.${request.kind}`)}
        subtitle={
          usesLeft === undefined
            ? undefined
            : t('reports.usesLeft', {
                count: usesLeft,
                left: formatValue(usesLeft),
              })
        }
      />
      <ScrollContent>
        <OfflineBanner />
        <QueryContent query={query} skeleton="hero" isInline>
          {renderReport}
        </QueryContent>
      </ScrollContent>
    </Screen>
  );
}
