import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import Button from '../Button/Button';
import Overlay from '../Layout/Overlay';
import type { Disclosure } from '../Layout/useDisclosure';
import EmptyState from './EmptyState';

interface ConfirmDialogProps {
  disclosure: Disclosure;
  title: string;
  body: string;
  confirmLabel: string;
  onConfirm: () => void;
}

/** Asks before an action that cannot be undone. */
export default function ConfirmDialog({
  disclosure: { isOpen, close },
  title,
  body,
  confirmLabel,
  onConfirm,
}: ConfirmDialogProps) {
  const { t } = useTranslation();
  return (
    <Overlay isVisible={isOpen} onClose={close} placement="center">
      <View className="mx-6 rounded-3xl border border-heroBorder bg-hero">
        <EmptyState
          icon={TriangleAlert}
          tone="negative"
          title={title}
          hint={body}
        />
        <View className="gap-2.5 px-6 pb-6">
          <Button
            label={confirmLabel}
            variant="destructive"
            onPress={() => {
              close();
              onConfirm();
            }}
          />
          <Button
            label={t('common.cancel')}
            variant="secondary"
            onPress={close}
          />
        </View>
      </View>
    </Overlay>
  );
}
