import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable } from 'react-native';
import Swipeable from 'react-native-gesture-handler/ReanimatedSwipeable';

import { colors } from '../../theme/tokens';
import AppText from '../Text/AppText';

interface SwipeToDeleteProps {
  /** Names the row in the button's accessibility label. */
  name: string;
  onDelete: () => void;
  children: ReactNode;
}

export default function SwipeToDelete({
  name,
  onDelete,
  children,
}: SwipeToDeleteProps) {
  const { t } = useTranslation();
  return (
    <Swipeable
      overshootRight={false}
      renderRightActions={(_progress, _translation, swipeable) => (
        <Pressable
          role="button"
          aria-label={t('common.deleteItem', { name })}
          onPress={() => {
            swipeable.close();
            onDelete();
          }}
          className="ml-2 w-20 items-center justify-center gap-1 rounded-2xl bg-destructive active:opacity-80"
        >
          <Trash size={18} color={colors.primary} />
          <AppText variant="fine">{t('common.delete')}</AppText>
        </Pressable>
      )}
    >
      {children}
    </Swipeable>
  );
}
