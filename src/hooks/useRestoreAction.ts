import { useState } from 'react';
import { useStudyActions } from './useStudyStore';

const RESTORE_MESSAGES = {
  restored: 'Your purchase is restored.',
  nothingFound: 'No previous purchase found.',
  unreachable: 'Can’t reach the store. Check your connection and try again.',
};

export function useRestoreAction(showMessage: (message: string) => void) {
  const { restorePurchases } = useStudyActions();
  const [isRestoring, setIsRestoring] = useState(false);
  async function startRestore() {
    if (!isRestoring) {
      setIsRestoring(true);
      showMessage(RESTORE_MESSAGES[await restorePurchases()]);
      setIsRestoring(false);
    }
  }
  return { startRestore, isRestoring };
}
