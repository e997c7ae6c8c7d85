import {
  convertWallTimeToTimestamp,
  formatDollars,
  formatZoned,
  parseDollars,
} from '@boothwalk/shared/domain';
import {
  formatCoordinates,
  formatPosition,
  parseCoordinates,
  parsePosition,
  type Draft,
  type Position,
} from '@boothwalk/shared/domain/draft';

/** What `parse` returns for unreadable text. Every schema rejects it. */
const UNREADABLE = NaN;

/** One input of a form: how its value is shown as text and read back. The shared schema holds its rules. */
export interface Field {
  name: string;
  label: string;
  control:
    'text' | 'textarea' | 'password' | 'select' | 'checkbox' | 'datetime-local';
  /** Never called for null or undefined, which show as empty. */
  format(value: never): string;
  /** Never called for empty text. */
  parse(text: string): unknown;
  errorMessage: string;
  hint?: string;
  inputMode?: 'decimal' | 'numeric';
  autoComplete?: string;
  options?: { value: string; label: string }[];
  suggestions?: string[];
  /** Adds a button that fills in the device's position. */
  canUsePosition?: boolean;
}

export function createTextField(
  name: string,
  label: string,
  overrides: Partial<Field> = {},
): Field {
  return {
    name,
    label,
    control: 'text',
    format: String,
    parse: text => text.trim(),
    errorMessage: 'Fill this in.',
    ...overrides,
  };
}

export function createNumberField(
  name: string,
  label: string,
  errorMessage: string,
  hint?: string,
): Field {
  return createTextField(name, label, {
    inputMode: 'decimal',
    parse: text => Number(text.replace(/,(?=\d\d?$)/, '.')),
    errorMessage,
    hint,
  });
}

export function createDollarField(
  name: string,
  label: string,
  hint?: string,
): Field {
  return createTextField(name, label, {
    inputMode: 'decimal',
    format: formatDollars,
    parse: text =>
      text.trim().toLowerCase() === 'free'
        ? 0
        : (parseDollars(text) ?? UNREADABLE),
    errorMessage: 'Enter an amount in dollars, like 4.50 or 1,200.',
    hint,
  });
}

export function createCheckboxField(name: string, label: string): Field {
  return createTextField(name, label, {
    control: 'checkbox',
    format: (isOn: boolean) => (isOn ? 'on' : ''),
    parse: () => true,
  });
}

export function createSelectField(
  name: string,
  label: string,
  labelsByValue: Iterable<readonly [string, string]>,
): Field {
  const options = [...labelsByValue].map(([value, optionLabel]) => ({
    value,
    label: optionLabel,
  }));
  return createTextField(name, label, {
    control: 'select',
    options,
    errorMessage: 'Choose one.',
  });
}

export function createDateTimeField(
  name: string,
  label: string,
  timeZone: string,
  hint?: string,
): Field {
  return createTextField(name, label, {
    control: 'datetime-local',
    format: (timestamp: string) =>
      formatZoned(timestamp, timeZone, "yyyy-MM-dd'T'HH:mm"),
    parse: text =>
      /^20\d\d-/.test(text)
        ? convertWallTimeToTimestamp(text, timeZone)
        : UNREADABLE,
    errorMessage: 'Choose a date and a time.',
    hint,
  });
}

export function createCoordinatesField(
  name: string,
  label: string,
  hint?: string,
): Field {
  return createTextField(name, label, {
    format: formatCoordinates,
    parse: text => parseCoordinates(text) ?? UNREADABLE,
    errorMessage: 'Paste a latitude and longitude, like 37.9812, -87.6003.',
    canUsePosition: true,
    hint,
  });
}

export function createPositionField(draft: Draft, hint: string): Field {
  return createTextField('position', 'Location', {
    format: (position: Position) => formatPosition(position, draft),
    parse: text => parsePosition(text, draft) ?? UNREADABLE,
    errorMessage:
      'That is not a booth, an area, an end of the street or a pair of coordinates.',
    suggestions: [
      'west end',
      'east end',
      ...draft.areas.map(area => `in ${area.name}`),
      ...draft.booths.map(booth => `beside booth ${booth.number}`),
    ],
    canUsePosition: true,
    hint,
  });
}
