import Compass from 'lucide-react-native/icons/compass';
import Scale from 'lucide-react-native/icons/scale';
import Send from 'lucide-react-native/icons/send';
import Trophy from 'lucide-react-native/icons/trophy';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import Badge from '../../components/Feedback/Badge';
import IconTile from '../../components/Layout/IconTile';
import Headline from '../../components/Text/Headline';
import TitledText from '../../components/Text/TitledText';

const BENEFITS = [
  { kind: 'breakdown', icon: Scale },
  { kind: 'advisor', icon: Compass },
  { kind: 'ideas', icon: Send },
  { kind: 'overview', icon: Trophy },
] as const;

export default function ProBenefits() {
  const { t } = useTranslation();
  return (
    <View className="gap-3 pb-2">
      <Badge label={t('paywall.badge')} tone="gold" className="self-start" />
      <Headline
        lead={t('paywall.headline')}
        accent={t('paywall.headlineAccent')}
        isAccentOnOwnLine
      />
      {BENEFITS.map(({ kind, icon }) => (
        <View key={kind} accessible className="flex-row items-center gap-3">
          <IconTile icon={icon} tone="gold" />
          <TitledText
            title={t(`reports.titles.${kind}`)}
            detail={t(`reports.promises.${kind}`)}
          />
        </View>
      ))}
    </View>
  );
}
