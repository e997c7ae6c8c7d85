import { FieldError } from './Form';

export function assertEndAfterStart(
  startAt: string,
  endAt: string,
  endFieldName = 'endAt',
): void {
  if (Date.parse(endAt) <= Date.parse(startAt)) {
    throw new FieldError(endFieldName, 'Choose a time after the start.');
  }
}
