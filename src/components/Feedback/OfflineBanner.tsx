import WifiOff from 'lucide-react-native/icons/wifi-off';
import { useTranslation } from 'react-i18next';

import { useIsOnline } from '../../runtime/RuntimeContext';
import Banner from './Banner';

interface OfflineBannerProps {
  /** Adds that the screen shows what the phone has stored. */
  showsStoredData?: boolean;
  className?: string;
}

export default function OfflineBanner({
  showsStoredData = false,
  className,
}: OfflineBannerProps) {
  const { t } = useTranslation();
  const message = t(showsStoredData ? 'common.offlineCopy' : 'errors.offline');
  return useIsOnline() ? null : (
    <Banner icon={WifiOff} message={message} className={className} />
  );
}
