import { faXmark } from '@fortawesome/free-solid-svg-icons';
import {
  useId,
  useLayoutEffect,
  useRef,
  type ReactElement,
  type ReactNode,
} from 'react';
import { Button } from './Button';

interface DialogProps {
  title: string;
  onClose: () => void;
  children: ReactNode;
}

/** A modal dialog, open for as long as it is mounted. The browser holds focus in it and returns it. */
export function Dialog({
  title,
  onClose,
  children,
}: DialogProps): ReactElement {
  const dialogRef = useRef<HTMLDialogElement>(null);
  const titleId = useId();

  useLayoutEffect(() => {
    const dialog = dialogRef.current;
    dialog?.showModal();
    return () => dialog?.close();
  }, []);

  return (
    <dialog
      ref={dialogRef}
      aria-labelledby={titleId}
      onCancel={event => {
        event.preventDefault();
        onClose();
      }}
    >
      <header className="spread">
        <h2 id={titleId}>{title}</h2>
        <Button
          variant="plain"
          icon={faXmark}
          aria-label="Close"
          onClick={onClose}
        />
      </header>
      {children}
    </dialog>
  );
}
