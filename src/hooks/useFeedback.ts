import { createContext, useContext } from 'react';
import type { DialogContent } from '../components/DialogCard';

export interface Feedback {
  /** Replaces any open dialog. Pressing an action closes the dialog and then runs the action. */
  showDialog(content: DialogContent): void;
  /** Shows `message` briefly and announces it to screen readers. */
  showToast(message: string): void;
}

export const FeedbackContext = createContext<Feedback | null>(null);

export function useFeedback(): Feedback {
  const feedback = useContext(FeedbackContext);
  if (feedback === null) {
    throw new Error('useFeedback requires a FeedbackProvider');
  }
  return feedback;
}
