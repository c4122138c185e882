import { usePreventRemove } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useRootNavigation } from '../../hooks/useRootNavigation';

/** Calls `onBackAttempt` in place of Android's back action. The returned function navigates back without calling it. */
export function useLeaveGuard(onBackAttempt: () => void): () => void {
  const navigation = useRootNavigation();
  const [isLeaving, setIsLeaving] = useState(false);
  usePreventRemove(!isLeaving, onBackAttempt);
  useEffect(() => {
    if (isLeaving) {
      navigation.goBack();
    }
  }, [navigation, isLeaving]);
  return () => setIsLeaving(true);
}
