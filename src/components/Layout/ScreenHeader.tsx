import { useNavigation } from '@react-navigation/native';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import IconButton from '../Button/IconButton';
import AppText from '../Text/AppText';
import { useIsNarrowScreen } from './useIsNarrowScreen';

interface ScreenHeaderProps {
  title?: string;
  subtitle?: string;
  /** Actions at the right edge. */
  children?: ReactNode;
}

/** Without a title, the screen is an interruption and its button says Close. */
export default function ScreenHeader({
  title,
  subtitle,
  children,
}: ScreenHeaderProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isNarrow = useIsNarrowScreen();
  return (
    <View className="flex-row items-center gap-3 px-5 pb-3 pt-2.5">
      <IconButton
        icon={title ? ChevronLeft : X}
        label={title ? t('common.back') : t('common.close')}
        onPress={() => navigation.goBack()}
      />
      <View className="flex-1">
        {title ? (
          <AppText
            role="heading"
            variant={isNarrow ? 'heading' : 'title'}
            numberOfLines={1}
          >
            {title}
          </AppText>
        ) : null}
        {subtitle ? (
          <AppText variant="caption" tone="secondary" numberOfLines={2}>
            {subtitle}
          </AppText>
        ) : null}
      </View>
      {children}
    </View>
  );
}
