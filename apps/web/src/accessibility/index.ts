import { sortListCells } from './readingOrder';
import { moveFocusToShownScreen, rememberFocus } from './screenFocus';

export { SkipButton } from './SkipButton';

/** Longer than the search field's pause, so that the list has changed by then. */
const IDLE_DELAY_MS = 300;

/** Does for a browser what a phone's accessibility services do by themselves. */
export function installFocusManagement(): void {
  let timer: ReturnType<typeof setTimeout> | undefined;

  function scheduleUpdate(): void {
    clearTimeout(timer);
    timer = setTimeout(() => {
      sortListCells();
      moveFocusToShownScreen();
    }, IDLE_DELAY_MS);
  }

  for (const eventName of ['click', 'input', 'keyup', 'popstate', 'scroll']) {
    addEventListener(eventName, scheduleUpdate, {
      capture: true,
      passive: true,
    });
  }
  addEventListener('focusin', rememberFocus);
  addEventListener('keydown', event => event.key === 'Tab' && sortListCells(), {
    capture: true,
  });
}
