import type { HeightUnit, RiderHeight } from '../visitor';

const CENTIMETERS_PER_INCH = 2.54;

const HEIGHT_RANGES = { in: { min: 20, max: 96 }, cm: { min: 51, max: 244 } };

const NUMBER = String.raw`(\d+(?:\.\d*)?)`;
const INCH_UNIT = String.raw`(?:"|''|in\.?|inch|inches)`;
const FEET_AND_INCHES = new RegExp(
  String.raw`^${NUMBER} ?(?:'|ft\.?|foot|feet)[ -]?(?:${NUMBER} ?${INCH_UNIT}?)?$`,
);
const SINGLE_UNIT = new RegExp(
  `^${NUMBER} ?(?:(${INCH_UNIT})|(cm|centimet(?:er|re)s?)|(m))?$`,
);

export interface Length {
  value: number;
  unit: HeightUnit;
}

/** Lowercases, straightens quotes, and writes decimal commas and halves with a point. */
export function normalizeLengthText(text: string): string {
  return text
    .toLowerCase()
    .replace(/[“”″]|''/g, '"')
    .replace(/[‘’′]/g, "'")
    .replace(/\s+/g, ' ')
    .replace(/(\d),(\d\b|\d\d ?m\b)/g, '$1.$2')
    .replace(/(\d)(?: ?½| 1\/2)/g, '$1.5')
    .trim();
}

/** Reads "44", "44,5", "44 in", "112 cm" or 3'8". A unit in the text overrides `defaultUnit`. */
export function parseLength(
  text: string,
  defaultUnit: HeightUnit,
): Length | null {
  const normalized = normalizeLengthText(text);
  const [, feet, inches = 0] = FEET_AND_INCHES.exec(normalized) ?? [];
  if (feet) {
    return { value: Number(feet) * 12 + Number(inches), unit: 'in' };
  }

  const [, digits, inchUnit, centimeterUnit, meterUnit] =
    SINGLE_UNIT.exec(normalized) ?? [];
  if (!digits) {
    return null;
  }
  if (meterUnit) {
    return { value: Math.round(Number(digits) * 100), unit: 'cm' };
  }
  const writtenUnit = inchUnit ? 'in' : 'cm';
  return {
    value: Number(digits),
    unit: inchUnit || centimeterUnit ? writtenUnit : defaultUnit,
  };
}

export function convertToInches({ value, unit }: Length): number {
  return unit === 'cm' ? value / CENTIMETERS_PER_INCH : value;
}

/** Inches as they are stored: centimeters are converted and rounded to the half inch. */
export function convertToStoredInches(length: Length): number {
  return length.unit === 'cm'
    ? Math.round(convertToInches(length) * 2) / 2
    : length.value;
}

/** Null when `text` is unreadable, or out of range in the unit that it was typed in. */
export function parseRiderHeight(
  text: string,
  defaultUnit: HeightUnit,
): RiderHeight | null {
  const length = parseLength(text, defaultUnit);
  if (!length) {
    return null;
  }
  const { min, max } = HEIGHT_RANGES[length.unit];
  if (length.value < min || length.value > max) {
    return null;
  }
  return {
    heightIn: convertToStoredInches(length),
    unit: length.unit,
    enteredValue: length.value,
  };
}

export function convertFromInches(inches: number, unit: HeightUnit): number {
  return unit === 'cm' ? Math.round(inches * CENTIMETERS_PER_INCH) : inches;
}

/** "48 in" or "122 cm" */
export function formatHeight(inches: number, unit: HeightUnit): string {
  return `${convertFromInches(inches, unit)} ${unit}`;
}
