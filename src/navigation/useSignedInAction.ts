import { useIsFocused } from '@react-navigation/native';
import { useEffect, useEffectEvent, useRef } from 'react';

import { useIsSignedIn } from '../runtime/RuntimeContext';
import { useAppNavigation } from './routes';

/**
 * Returns a function that runs `action`. A signed-out user goes through sign-in
 * first, and `action` runs on their return unless they cancelled.
 */
export function useSignedInAction(action: () => void): () => void {
  const navigation = useAppNavigation();
  const isSignedIn = useIsSignedIn();
  const isFocused = useIsFocused();
  const isAwaitingSignIn = useRef(false);

  const resumeAction = useEffectEvent(() => {
    if (isAwaitingSignIn.current && isSignedIn) {
      action();
    }
    isAwaitingSignIn.current = false;
  });
  useEffect(() => {
    if (isFocused) {
      resumeAction();
    }
  }, [isFocused]);

  return () => {
    if (isSignedIn) {
      action();
    } else {
      isAwaitingSignIn.current = true;
      navigation.navigate('SignIn');
    }
  };
}
