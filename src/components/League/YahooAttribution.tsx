import { useTranslation } from 'react-i18next';

import type { Provider } from '../../store/api/types';
import TextButton from '../Button/TextButton';
import { useOpenUrl } from '../Feedback/useOpenUrl';

const YAHOO_FANTASY_URL = 'https://sports.yahoo.com/fantasy/';

interface YahooAttributionProps {
  /** The sources of the screen's data. Only Yahoo's terms require a credit. */
  provider: Provider | null | undefined | (Provider | null)[];
}

export default function YahooAttribution({ provider }: YahooAttributionProps) {
  const { t } = useTranslation();
  const openUrl = useOpenUrl();
  return [provider].flat().includes('yahoo') ? (
    <TextButton
      label={t('yahoo.attribution')}
      tone="secondary"
      onPress={() => openUrl(YAHOO_FANTASY_URL)}
    />
  ) : null;
}
