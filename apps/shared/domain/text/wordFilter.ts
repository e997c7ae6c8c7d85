import { splitWords } from './normalizeText';
import { stemWord } from './stemWord';

/**
 * Returns a function that finds the rows in whose text every word of a query starts a word.
 * A number must match whole, so that "booth 4" does not list booth 40.
 */
export function createWordFilter<Row>(
  rows: readonly Row[],
  getText: (row: Row) => string,
): (query: string) => readonly Row[] {
  let rowTexts: string[] | undefined;

  return query => {
    const patterns = splitWords(query).map(word =>
      /^\d+$/.test(word) ? [` ${word} `] : [` ${word}`, ` ${stemWord(word)} `],
    );
    if (patterns.length === 0) {
      return rows;
    }
    const texts = (rowTexts ??= rows.map(
      row => ` ${splitWords(getText(row)).join(' ')} `,
    ));
    return rows.filter((_row, index) =>
      patterns.every(forms => forms.some(form => texts[index]?.includes(form))),
    );
  };
}
