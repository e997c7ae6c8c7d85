/** On a phone, `Modal` reports Android's Back button itself. */
export function useCloseRequest(_onClose: () => void): void {}
