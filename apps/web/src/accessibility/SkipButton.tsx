import type { ReactElement } from 'react';

/** The tab bar comes after lists of hundreds of rows. Shown only while it has the focus. */
export function SkipButton(): ReactElement {
  return (
    <button
      type="button"
      className="skip-button"
      onClick={() =>
        document
          .querySelector<HTMLElement>('[role=tab][aria-selected=true]')
          ?.focus()
      }
    >
      Skip to the tabs
    </button>
  );
}
