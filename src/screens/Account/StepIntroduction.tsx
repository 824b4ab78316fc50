import { View } from 'react-native';

import Logo from '../../components/Layout/Logo';
import AppText from '../../components/Text/AppText';

interface StepIntroductionProps {
  title: string;
  hint: string;
}

export default function StepIntroduction({
  title,
  hint,
}: StepIntroductionProps) {
  return (
    <View className="items-center gap-2 pb-3">
      <Logo size={56} />
      <AppText
        role="heading"
        variant="headline"
        className="self-stretch text-center"
      >
        {title}
      </AppText>
      <AppText tone="secondary" className="text-center">
        {hint}
      </AppText>
    </View>
  );
}
