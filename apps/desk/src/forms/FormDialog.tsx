import { useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { useBeforeUnload, useBlocker } from 'react-router';
import { Dialog } from '../components';
import { useFeedback } from '../hooks';
import { Form, type FormProps } from './Form';

const DISCARD_QUESTION = {
  title: 'Discard what you typed?',
  message: 'It has not been saved.',
  confirmLabel: 'Discard',
};

interface FormDialogProps<Values> extends FormProps<Values> {
  title: string;
  onClose: () => void;
  /** Shown above the fields. */
  children?: ReactNode;
}

/** Closes after a successful submit, and asks before discarding typed text. */
export function FormDialog<Values extends object>({
  title,
  onClose,
  children,
  ...formProps
}: FormDialogProps<Values>): ReactElement {
  const { askConfirmation } = useFeedback();
  const [isDirty, setIsDirty] = useState(false);

  const blocker = useBlocker(
    ({ historyAction }) => isDirty && historyAction === 'POP',
  );

  useBeforeUnload(event => isDirty && event.preventDefault());
  useEffect(() => {
    if (blocker.state === 'blocked') {
      void askConfirmation(DISCARD_QUESTION).then(isConfirmed =>
        isConfirmed ? blocker.proceed() : blocker.reset(),
      );
    }
  }, [blocker, askConfirmation]);

  async function requestClose(): Promise<void> {
    if (!isDirty || (await askConfirmation(DISCARD_QUESTION))) {
      onClose();
    }
  }

  return (
    <Dialog title={title} onClose={requestClose}>
      {children}
      <Form<Values>
        {...formProps}
        onSubmit={values => formProps.onSubmit(values).then(onClose)}
        onDirtyChange={setIsDirty}
      />
    </Dialog>
  );
}
