import { createContext, useContext } from 'react';

export interface Question {
  title: string;
  message: string;
  confirmLabel: string;
}

export interface Feedback {
  showToast(message: string, tone?: 'success' | 'error'): void;
  askConfirmation(question: Question): Promise<boolean>;
}

export const FeedbackContext = createContext<Feedback | null>(null);

export function useFeedback(): Feedback {
  const feedback = useContext(FeedbackContext);
  if (feedback === null) {
    throw new Error('useFeedback was called outside FeedbackProvider');
  }
  return feedback;
}

/** Options for `mutate`, for an action that has no form to show its error in. */
export function useErrorToast(): { onError(error: Error): void } {
  const { showToast } = useFeedback();
  return { onError: error => showToast(error.message, 'error') };
}
