import { type ReactNode, useState } from 'react';
import { KeyboardAvoidingView, Pressable, StyleSheet } from 'react-native';
import Modal from 'react-native-modal';
import { useReducedMotion } from 'react-native-reanimated';

import { colors } from '../../theme/tokens';

interface OverlayProps {
  isVisible: boolean;
  /** Called by the backdrop and by Android's back button. */
  onClose: () => void;
  placement: 'bottom' | 'center';
  children: ReactNode;
}

/** The modal layer under sheets and dialogs. */
export default function Overlay({
  isVisible,
  onClose,
  placement,
  children,
}: OverlayProps) {
  const slides = !useReducedMotion() && placement === 'bottom';
  // A six-team builder has dozens of sheets, and most are never opened.
  const [hasOpened, setHasOpened] = useState(isVisible);
  if (isVisible && !hasOpened) {
    setHasOpened(true);
  }
  if (!hasOpened) {
    return null;
  }
  return (
    <Modal
      isVisible={isVisible}
      onBackButtonPress={onClose}
      animationIn={slides ? 'slideInUp' : 'fadeIn'}
      animationOut={slides ? 'slideOutDown' : 'fadeOut'}
      animationInTiming={220}
      animationOutTiming={160}
      backdropTransitionOutTiming={160}
      backdropColor={colors.page}
      backdropOpacity={0.75}
      statusBarTranslucent
      style={styles.modal}
    >
      <KeyboardAvoidingView
        behavior="padding"
        className={`flex-1 ${
          placement === 'bottom' ? 'justify-end' : 'justify-center'
        }`}
      >
        <Pressable
          accessible={false}
          onPress={onClose}
          className="absolute inset-0"
        />
        {children}
      </KeyboardAvoidingView>
    </Modal>
  );
}

const styles = StyleSheet.create({ modal: { margin: 0 } });
