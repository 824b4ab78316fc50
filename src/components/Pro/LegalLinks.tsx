import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { PRIVACY_POLICY_URL, TERMS_URL } from '../../config';
import TextButton from '../Button/TextButton';
import { useOpenUrl } from '../Feedback/useOpenUrl';

export default function LegalLinks() {
  const { t } = useTranslation();
  const openUrl = useOpenUrl();
  return (
    <View className="flex-row justify-center gap-6">
      <TextButton
        label={t('account.terms')}
        tone="secondary"
        onPress={() => openUrl(TERMS_URL)}
      />
      <TextButton
        label={t('account.privacy')}
        tone="secondary"
        onPress={() => openUrl(PRIVACY_POLICY_URL)}
      />
    </View>
  );
}
