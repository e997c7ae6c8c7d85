import { getNameKey, parseDollars, stemWord } from '@boothwalk/shared/domain';
import { SheetError } from '../sheet.types';

/** What people write in a cell that does not apply. */
export const NOT_APPLICABLE = /^([-–—]+|n\/?a|none|null|\\n)$/i;
export const YES =
  /^(y|yes|true|x|1|[✓✔✅☑]\uFE0F?|cash( only)?|sold out|cancell?ed|accessible)$/i;

export function isNo(text: string): boolean {
  return /^(n|no|false|0)$/i.test(text) || NOT_APPLICABLE.test(text);
}

export function parseYesNo(text: string): boolean {
  if (YES.test(text)) {
    return true;
  }
  if (isNo(text)) {
    return false;
  }
  throw new SheetError(`“${text}” is not yes or no.`);
}

export function parseWholeNumber(
  text: string,
  min: number,
  max: number,
): number {
  const value = /^\d+([.,]0{1,2})?$/.test(text) ? parseInt(text, 10) : NaN;
  if (!(value >= min && value <= max)) {
    throw new SheetError(
      `“${text}” is not a whole number from ${min} to ${max}.`,
    );
  }
  return value;
}

export function parseDecimal(text: string): number {
  if (!/^\d+(\.\d+|,\d{1,2})?$/.test(text)) {
    throw new SheetError(`“${text}” is not a number.`);
  }
  return Number(text.replace(',', '.'));
}

export function parseAmount(text: string): number {
  const cents = parseDollars(text);
  if (cents === null) {
    throw new SheetError(
      `“${text}” is not an amount in dollars. Write it like $4.50.`,
    );
  }
  return cents;
}

/** `choices` lists the names of each value, with the one to show in messages first. */
export function parseChoice<Value extends string>(
  text: string,
  choices: Record<Value, readonly string[]>,
): Value {
  const entries = Object.entries(choices) as [Value, readonly string[]][];
  const key = stemWord(getNameKey(text));
  const match = entries.find(([, names]) =>
    names.some(name => stemWord(getNameKey(name)) === key),
  );
  if (!match) {
    throw new SheetError(
      `“${text}” is not one of: ${entries.map(([, names]) => names[0]).join(', ')}.`,
    );
  }
  return match[0];
}
