import Share from 'lucide-react-native/icons/share';
import { useTranslation } from 'react-i18next';

import IconButton from '../../components/Button/IconButton';
import { useToast } from '../../components/Feedback/useToast';
import { useServices } from '../../runtime/RuntimeContext';
import type { TradeSnapshot } from '../../store/api/types';
import { createShareText } from '../../trade/describeTrade';

interface ShareButtonProps {
  /** A trade without `createdAt` is dated today. */
  trade: TradeSnapshot & { createdAt?: string };
}

export default function ShareButton({ trade }: ShareButtonProps) {
  const { t } = useTranslation();
  const { shareText } = useServices();
  const toast = useToast();
  return (
    <IconButton
      icon={Share}
      label={t('verdict.share')}
      onPress={() =>
        shareText(createShareText(trade, trade.createdAt ?? new Date())).catch(
          toast.showError,
        )
      }
    />
  );
}
