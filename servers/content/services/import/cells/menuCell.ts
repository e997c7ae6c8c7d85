const MONEY = String.raw`(?:\d+ ?(?:/|for) ?)?(?:\$ ?[\d.]+|\d+ ?¢|\d+\.\d\d)(?![\d.])`;
const PORTION = String.raw`(?:each|ea|sm|small|med|medium|regular|lg|large|half|whole|slice|cup|bowl|dozen)\b\.?`;
/** Amounts and portions only, as in "$3 small, $5 large". */
const PRICE_WORDING = String.raw`(?:${PORTION} )?${MONEY}(?:[\s,/–-]*(?:${MONEY}|${PORTION}|or\b|per\b)){0,12}`;
const ONLY_PRICE = new RegExp(`^${PRICE_WORDING}$`, 'i');
const TRAILING_PRICE = new RegExp(
  String.raw`(?<=[^\s,:–—-])[\s,:–—-]+(?=${MONEY})(${PRICE_WORDING})$`,
  'i',
);
const LEADING_PRICE = /^(\$[\d.]+|\d+¢) (?!off\b)(?=\p{L})/iu;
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

/** Line breaks alone separate the dishes, unless the lines are lists themselves. */
function chooseSeparators(text: string): string {
  if (splitOutsideParentheses(text, ';•|').length > 1) {
    return ';\n•|';
  }
  const lines = splitOutsideParentheses(text, '\n');
  const listCount = lines.filter(
    line => splitOutsideParentheses(line, ',').length > 1,
  ).length;
  return listCount > lines.length / 2 || lines.some(line => line.endsWith(','))
    ? ';\n•|,'
    : ';\n•|';
}

/** In a cell that has semicolons, the commas belong to the names. A price never starts a dish by itself. */
export function splitMenuCell(text: string): string[] {
  const dishes: string[] = [];
  for (const part of splitOutsideParentheses(text, chooseSeparators(text))) {
    dishes.push(
      dishes.length > 0 && ONLY_PRICE.test(part)
        ? `${dishes.pop()}, ${part}`
        : part,
    );
  }
  return dishes;
}

/** "and Brat (onions, kraut) $6" gives the name "Brat", the note "onions, kraut" and the price "$6". */
export function parseListedDish(text: string): ListedDish {
  const line = text.replace(/\s+/g, ' ').replace(/^(and|&|-) /i, '');
  const pricePattern = TRAILING_PRICE.test(line)
    ? TRAILING_PRICE
    : LEADING_PRICE;
  const priceText = pricePattern.exec(line)?.[1] ?? '';
  const dish = line.replace(pricePattern, '');
  const [, before, note = '', after = ''] = PARENTHETICAL.exec(dish) ?? [];
  // In "Taco (beef) or Wrap (chicken)" the parentheses do not enclose one note.
  if (before === undefined || /^[^(]*\)/.test(note)) {
    return { name: dish, note: '', priceText };
  }
  return priceText === '' && ONLY_PRICE.test(note)
    ? { name: before + after, note: '', priceText: note }
    : { name: before + after, note, priceText };
}

export function splitTagCell(text: string): string[] {
  return splitOutsideParentheses(text, ',;|\n');
}
