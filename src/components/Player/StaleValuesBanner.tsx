import Clock from 'lucide-react-native/icons/clock';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { useTranslation } from 'react-i18next';

import { formatDate } from '../../i18n/formatDate';
import { isOutdated } from '../../market/market';
import { useIsOnline } from '../../runtime/RuntimeContext';
import Banner from '../Feedback/Banner';

interface StaleValuesBannerProps {
  updatedAt: string | null;
}

export default function StaleValuesBanner({
  updatedAt,
}: StaleValuesBannerProps) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  if (!updatedAt || (isOnline && !isOutdated(updatedAt, new Date()))) {
    return null;
  }
  return (
    <Banner
      icon={isOnline ? Clock : WifiOff}
      message={t('players.stale', { date: formatDate(updatedAt) })}
    />
  );
}
