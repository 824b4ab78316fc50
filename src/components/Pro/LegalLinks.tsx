import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useServices } from '../../runtime/RuntimeContext';
import TextButton from '../Button/TextButton';
import { useOpenUrl } from '../Feedback/useOpenUrl';

export default function LegalLinks() {
  const { t } = useTranslation();
  const { termsUrl, privacyPolicyUrl } = useServices();
  const openUrl = useOpenUrl();
  return (
    <View className="flex-row justify-center gap-6">
      <TextButton
        label={t('account.terms')}
        tone="secondary"
        onPress={() => openUrl(termsUrl)}
      />
      <TextButton
        label={t('account.privacy')}
        tone="secondary"
        onPress={() => openUrl(privacyPolicyUrl)}
      />
    </View>
  );
}
