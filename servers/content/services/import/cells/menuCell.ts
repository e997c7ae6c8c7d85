const TRAILING_PRICE =
  /[\s:–—-]+((?:\d+ ?(?:\/|for) ?)?\$ ?[\d.]+(?: ?[-–/] ?\$[\d.]+)*)$/;
const PARENTHETICAL = /^([^(]+?) ?\((.*)\)([^()]*)$/;

export interface ListedDish {
  name: string;
  note: string;
  priceText: string;
}

/** Splits `text` at the characters in `separators`, except inside parentheses and numbers. */
function splitOutsideParentheses(text: string, separators: string): string[] {
  const parts: string[] = [];
  let depth = 0;
  let start = 0;
  for (let index = 0; index < text.length; index += 1) {
    const character = text.charAt(index);
    if (character === '(' && text.includes(')', index)) {
      depth += 1;
    } else if (character === ')') {
      depth = Math.max(0, depth - 1);
    } else if (
      depth === 0 &&
      separators.includes(character) &&
      !/^\d,\d\d/.test(text.slice(index - 1, index + 3))
    ) {
      parts.push(text.slice(start, index));
      start = index + 1;
    }
  }
  return [...parts, text.slice(start)].map(part => part.trim()).filter(Boolean);
}

/** A cell that has semicolons or line breaks is split at those, and its commas belong to the names. */
export function splitMenuCell(text: string): string[] {
  const parts = splitOutsideParentheses(text, ';\n•|');
  return parts.length > 1
    ? parts
    : splitOutsideParentheses(parts[0] ?? '', ',');
}

/** "and Brat (onions, kraut) $6" gives the name "Brat", the note "onions, kraut" and the price "$6". */
export function parseListedDish(text: string): ListedDish {
  const line = text.replace(/\s+/g, ' ').replace(/^(and|&|-) /i, '');
  const priceText = TRAILING_PRICE.exec(line)?.[1] ?? '';
  const dish = line.replace(TRAILING_PRICE, '');
  const [, before, note = '', after = ''] = PARENTHETICAL.exec(dish) ?? [];
  // In "Taco (beef) or Wrap (chicken)" the parentheses do not enclose one note.
  const isOneNote = before !== undefined && !/^[^(]*\)/.test(note);
  return isOneNote
    ? { name: before + after, note, priceText }
    : { name: dish, note: '', priceText };
}

export function splitTagCell(text: string): string[] {
  return splitOutsideParentheses(text, ',;|\n');
}
