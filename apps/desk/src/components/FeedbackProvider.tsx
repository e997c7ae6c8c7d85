import { faXmark } from '@fortawesome/free-solid-svg-icons';
import {
  useEffect,
  useMemo,
  useState,
  type ReactElement,
  type ReactNode,
} from 'react';
import { FeedbackContext, type Feedback, type Question } from '../hooks';
import { Button } from './Button';
import { Dialog } from './Dialog';

const SUCCESS_TOAST_MS = 8000;

interface FeedbackProviderProps {
  children: ReactNode;
}

export function FeedbackProvider({
  children,
}: FeedbackProviderProps): ReactElement {
  const [toast, setToast] = useState<{ message: string; tone: string } | null>(
    null,
  );
  const [question, setQuestion] = useState<
    (Question & { resolve(answer: boolean): void }) | null
  >(null);
  const feedback = useMemo(
    (): Feedback => ({
      showToast: (message, tone = 'success') => setToast({ message, tone }),
      askConfirmation: asked =>
        new Promise(resolve => setQuestion({ ...asked, resolve })),
    }),
    [],
  );

  useEffect(() => {
    const timer =
      toast?.tone === 'success'
        ? setTimeout(() => setToast(null), SUCCESS_TOAST_MS)
        : undefined;
    return () => clearTimeout(timer);
  }, [toast]);

  function answerQuestion(isConfirmed: boolean): void {
    question?.resolve(isConfirmed);
    setQuestion(null);
  }

  return (
    <FeedbackContext value={feedback}>
      {children}
      <div role="status" className="toast-area">
        {toast && (
          <div className={`toast ${toast.tone}`}>
            {toast.message}
            <Button
              variant="plain"
              icon={faXmark}
              aria-label="Dismiss"
              onClick={() => setToast(null)}
            />
          </div>
        )}
      </div>
      {question && (
        <Dialog title={question.title} onClose={() => answerQuestion(false)}>
          <p>{question.message}</p>
          <footer className="actions">
            <Button onClick={() => answerQuestion(false)}>Go back</Button>
            <Button variant="primary" onClick={() => answerQuestion(true)}>
              {question.confirmLabel}
            </Button>
          </footer>
        </Dialog>
      )}
    </FeedbackContext>
  );
}
