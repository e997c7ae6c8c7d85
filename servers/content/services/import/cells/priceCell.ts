import { parseDollars } from '@boothwalk/shared/domain';
import { SheetError } from '../sheet.types';
import { NOT_APPLICABLE } from './simpleCells';

const AMOUNT = String.raw`\.\d+|\d+(?:[.,]\d+)*`;
const MARKED_AMOUNT = new RegExp(
  String.raw`\$ ?(${AMOUNT})|(${AMOUNT}) ?(?:\$(?! ?[.\d])|dollars?)|(\d*[.,]\d\d)(?![\d¢]| ?(?:lb|oz|cent))|(\d+) ?(?:¢|c\b|cents?)`,
  'gi',
);
const RANGE = new RegExp(
  String.raw`^\$? ?(${AMOUNT}) ?(?:[-–—]|to) ?\$? ?(${AMOUNT})$`,
  'i',
);
const UNMARKED_PRICE = new RegExp(
  String.raw`^(?:\d+ for (${AMOUNT})|(${AMOUNT}) ?(?:each|ea\.?))$`,
  'i',
);
/** An extra cannot be bought alone, so its amount is not the least that one can pay. */
const EXTRA_CLAUSE =
  /(?:\badd\b|\+|\bextra (?=\D)|\brefills?\b|\bsave\b)[^$,;/)]*\$ ?[\d.]+|\$ ?[\d.]+ (?:extra|more|off|refills?)\b(?! ?large)/gi;

export interface Price {
  priceCents: number | null;
  /** The cell's wording, when it says more than one amount. */
  note: string | null;
}

function listAmounts(text: string): (number | null)[] {
  const plainAmounts = RANGE.exec(text) ?? UNMARKED_PRICE.exec(text);
  if (plainAmounts) {
    return plainAmounts.slice(1).filter(Boolean).map(parseDollars);
  }
  return [...text.replace(EXTRA_CLAUSE, '').matchAll(MARKED_AMOUNT)].map(
    ([, prefixed, suffixed, decimal, cents]) =>
      cents === undefined
        ? parseDollars(prefixed ?? suffixed ?? decimal ?? '')
        : Number(cents),
  );
}

/** For wording such as "3/$4", "$5/$9" or "$2 - $4", the price is the least that one can pay. */
export function parsePrice(text: string): Price {
  const priceCents = /^free!?$/i.test(text) ? 0 : parseDollars(text);
  if (priceCents !== null || NOT_APPLICABLE.test(text)) {
    return { priceCents, note: null };
  }
  if (!/\d/.test(text)) {
    return { priceCents: null, note: text };
  }

  const isNegativeOrForeign = /^\$? ?[-−(]|[€£¥]/.test(text);
  const amounts = isNegativeOrForeign ? [] : listAmounts(text);
  if (amounts.length === 0 || !amounts.every(amount => amount !== null)) {
    throw new SheetError(
      `“${text}” is not a price. Write it like $4.50, 3/$4 or free, or leave it empty.`,
    );
  }
  return { priceCents: Math.min(...amounts), note: text };
}
