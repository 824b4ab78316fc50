import Sparkles from 'lucide-react-native/icons/sparkles';
import { useTranslation } from 'react-i18next';

import type { ReportRequest } from '../../store/api/reportsApi';
import Badge from '../Feedback/Badge';
import CardRow from '../Layout/CardRow';
import { useOpenReport } from './useOpenReport';

interface ReportRowProps {
  request: ReportRequest;
}

export default function ReportRow({ request }: ReportRowProps) {
  const { t } = useTranslation();
  const openReport = useOpenReport();
  return (
    <CardRow
      icon={Sparkles}
      iconTone="gold"
      title={t(`reports.buttons.${request.kind}`)}
      detail={t(`reports.promises.${request.kind}`)}
      onPress={() => openReport(request)}
    >
      <Badge label={t('reports.pro')} tone="gold" />
    </CardRow>
  );
}
