import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import IconButton from '../Button/IconButton';
import AppText from '../Text/AppText';
import Overlay from './Overlay';
import ScrollContent from './ScrollContent';

interface SheetProps {
  title: string;
  isVisible: boolean;
  onClose: () => void;
  children: ReactNode;
}

export default function Sheet({
  title,
  isVisible,
  onClose,
  children,
}: SheetProps) {
  const { t } = useTranslation();
  return (
    <Overlay isVisible={isVisible} onClose={onClose} placement="bottom">
      <View className="max-h-[86%] rounded-t-3xl border border-b-0 border-divider bg-card">
        <View className="flex-row items-center py-3 pl-5 pr-2">
          <AppText role="heading" variant="heading" className="flex-1">
            {title}
          </AppText>
          <IconButton
            icon={X}
            label={t('common.close')}
            variant="plain"
            onPress={onClose}
          />
        </View>
        <ScrollContent>{children}</ScrollContent>
      </View>
    </Overlay>
  );
}
