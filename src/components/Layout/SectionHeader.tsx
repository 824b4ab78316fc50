import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import TextButton from '../Button/TextButton';
import AppText from '../Text/AppText';

interface SectionHeaderProps {
  title: string;
  onSeeAll?: () => void;
}

export default function SectionHeader({ title, onSeeAll }: SectionHeaderProps) {
  const { t } = useTranslation();
  return (
    <View className="-mb-2 min-h-11 flex-row items-center justify-between gap-3">
      <AppText role="heading" variant="heading" className="shrink">
        {title}
      </AppText>
      {onSeeAll && (
        <TextButton
          label={t('common.seeAll')}
          accessibilityLabel={t('common.seeAllOf', { title })}
          tone="secondary"
          onPress={onSeeAll}
        />
      )}
    </View>
  );
}
