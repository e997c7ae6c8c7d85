const lastButtonsByScreen = new WeakMap<Element, HTMLElement>();
let focusedScreen: Element | null = null;

function isShown(element: Element): boolean {
  return (
    element.getClientRects().length > 0 &&
    element.closest('[aria-hidden=true]') === null
  );
}

export function rememberFocus({ target }: FocusEvent): void {
  if (target instanceof HTMLElement) {
    focusedScreen = target.closest('main');
    // A text field is not remembered: focusing it again would open a phone's keyboard.
    if (focusedScreen && target.matches('button')) {
      lastButtonsByScreen.set(focusedScreen, target);
    }
  }
}

/** When the focused screen is hidden, focus goes to where it last was on the shown one, or to its title. */
export function moveFocusToShownScreen(): void {
  const screen = [...document.querySelectorAll('main')].find(isShown);
  if (!screen || !focusedScreen || isShown(focusedScreen)) {
    return;
  }
  const lastButton = lastButtonsByScreen.get(screen);
  const target = lastButton?.isConnected
    ? lastButton
    : screen.querySelector<HTMLElement>('h1, button');
  if (target?.matches('h1')) {
    target.tabIndex = -1;
  }
  target?.focus({ preventScroll: true });
}
