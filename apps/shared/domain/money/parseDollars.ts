const POINT_DECIMAL = /^(\d{1,3}(?:[, ]\d{3})+|\d*)(?:\.(\d{0,2}))?$/;
const COMMA_DECIMAL = /^(\d{1,3}(?:[. ]\d{3})+|\d*),(\d{1,2})$/;

/** Reads one amount, such as "5", "$.50", "4,50" or "$1,204,310", as cents. Null if it is not one. */
export function parseDollars(text: string): number | null {
  const amount = text
    .replace(/\s+/g, ' ')
    .trim()
    .replace(/^(?:us)?\$ ?|^usd ?| ?(?:\$|usd|dollars?)$/i, '');
  const match = POINT_DECIMAL.exec(amount) ?? COMMA_DECIMAL.exec(amount);
  if (!match || !/\d/.test(amount)) {
    return null;
  }
  const [, dollars = '', fraction = ''] = match;
  const cents =
    Number(dollars.replace(/\D/g, '')) * 100 + Number(fraction.padEnd(2, '0'));
  return Number.isSafeInteger(cents) ? cents : null;
}
