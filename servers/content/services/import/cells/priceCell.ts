import { parseDollars } from '@boothwalk/shared/domain';
import { SheetError } from '../sheet.types';
import { NOT_APPLICABLE } from './simpleCells';

const AMOUNT = String.raw`\.\d+|\d+(?:[.,]\d+)*`;
const MONEY = String.raw`\$ ?(${AMOUNT})|(${AMOUNT}) ?(?:\$(?! ?[.\d])|dollars?)|(\d*[.,]\d\d)(?![\d¢]| ?cent)|(\d+) ?(?:¢|c\b|cents?)`;
const MARKED_AMOUNT = new RegExp(MONEY, 'gi');
const RANGE = new RegExp(
  String.raw`^\$? ?(${AMOUNT}) ?(?:[-–—]|to) ?\$? ?(${AMOUNT}) ?(?:\$|dollars)?$`,
  'i',
);
const UNMARKED_PRICE = new RegExp(
  String.raw`^(?:\d+ for (${AMOUNT})|(${AMOUNT}) ?(?:each|ea\.?))$`,
  'i',
);
const MEASURE = new RegExp(
  String.raw`(?<![$\d.,]|\$ )(?:\d/)?(?:${AMOUNT})[ -]?(?:(?:oz|ounce|lb|pound|inch|liter|gal)[a-z]*|["”])`,
  'gi',
);
const EXTRA_NOUN = '(?:extra(?! ?large)|refills?|toppings?|deposit|fee)';
/** An extra cannot be bought alone, so its amount is not the least that one can pay. */
const EXTRA_CLAUSE = new RegExp(
  [
    String.raw`(?:\+|\b(?:add|plus|save|${EXTRA_NOUN})\b)[^\d$.,;/)]*(?:${MONEY}|\d+)`,
    // In "$5 refills $1", the noun belongs to the amount after it.
    String.raw`(?:${MONEY}) (?:more|off|(?:per )?${EXTRA_NOUN})\b(?![^,;/)]*\d)`,
  ].join('|'),
  'gi',
);
/** A count beside an amount, which is written as "$": "3/$", "6 wings" or "$ for 3". */
const QUANTITY =
  /\$ ?(?:[-–/]|for|per) ?\d+|\d+ ?\/? ?(?=\$)|\d+[ -]?(?!(?:each|ea|or|and|sm|small|med|medium|lg|large)\b)(?=[a-z])/gi;

export interface Price {
  priceCents: number | null;
  /** The cell's wording, when it says more than one amount. */
  note: string | null;
}

/** Empty when the text holds a number that could be either a price or a count. */
function listAmounts(text: string): (number | null)[] {
  const plainAmounts =
    RANGE.exec(text.replace(/^free/i, '0')) ?? UNMARKED_PRICE.exec(text);
  if (plainAmounts) {
    return plainAmounts.slice(1).filter(Boolean).map(parseDollars);
  }
  const offerText = text.replace(MEASURE, '').replace(EXTRA_CLAUSE, '');
  if (/\d/.test(offerText.replace(MARKED_AMOUNT, '$').replace(QUANTITY, ''))) {
    return [];
  }
  return [...offerText.matchAll(MARKED_AMOUNT)].map(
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
