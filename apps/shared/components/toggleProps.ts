import { Platform } from 'react-native';

/** The state of a toggle button: "pressed" in a browser, and "selected" on a phone. */
export function getToggleProps(isOn: boolean): Record<string, boolean> {
  return Platform.OS === 'web'
    ? { 'aria-pressed': isOn }
    : { 'aria-selected': isOn };
}
