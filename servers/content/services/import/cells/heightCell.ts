import {
  areHeightLimitsOrdered,
  convertToStoredInches,
  normalizeLengthText,
  parseLength,
  type HeightLimits,
  type HeightUnit,
} from '@boothwalk/shared/domain';
import { NOT_APPLICABLE } from './simpleCells';

export const NO_HEIGHT_LIMITS: HeightLimits = {
  minAloneIn: null,
  minWithAdultIn: null,
  maxIn: null,
};

const MIN_PLAUSIBLE_INCHES = 20;
const MAX_PLAUSIBLE_INCHES = 96;
const NO_LIMIT =
  /^(no (height )?(limits?|minimum|requirements?|restrictions?)|any( height)?|all( ages| heights)?)?$/;

const LENGTH = String.raw`(\d+ ?(?:'|ft\b|feet)(?: ?\d+ ?(?:"|in\b)?)?|\d+(?:\.\d+)?(?: ?(?:"|inches|inch|in\b\.?|cm))?)(?: tall)?`;
const MINIMUM = String.raw`(?:(?:must be )?(?:minimum|min\.?|at least)(?: height)?:? ?|must be )?${LENGTH}(?: ?\+| (?:and|&) (?:up|over|taller)| or (?:more|taller))?(?: to ride)?`;
const WITH_ADULT = String.raw`\(?(?:(?:with|w/|accompanied by) ?(?:an? )?(?:adult|parent|guardian)|accompanied)\)?`;
const ALONE = String.raw`\(?(?:alone|solo|unaccompanied|(?:without|w/o) (?:an )?adult)\)?`;
const RANGE = String.raw`${LENGTH} ?(?:[-–—]|to) ?${LENGTH}`;
const SEPARATOR = /^(?:[\s,;./()–—-]|or\b|and\b)+/;

interface ClauseRule {
  pattern: RegExp;
  /** The limit that each captured length sets. */
  keys: (keyof HeightLimits)[];
}

function createRule(pattern: string, keys: ClauseRule['keys']): ClauseRule {
  return { pattern: new RegExp(`^${pattern}`), keys };
}

/** "Under 42 with adult" lets any shorter child ride with one, unless another clause sets a minimum. */
const SHORTER_WITH_ADULT_RULE = createRule(
  `under ${LENGTH} ?(?:must (?:be|ride) )?${WITH_ADULT}`,
  ['minAloneIn'],
);

/** The first rule that matches at the start of the remaining text applies. */
const CLAUSE_RULES = [
  createRule(`${RANGE} ?${WITH_ADULT}`, ['minWithAdultIn', 'minAloneIn']),
  SHORTER_WITH_ADULT_RULE,
  createRule(`${MINIMUM} ?${WITH_ADULT}`, ['minWithAdultIn']),
  createRule(`${WITH_ADULT}:? ?${MINIMUM}`, ['minWithAdultIn']),
  createRule(`${MINIMUM} ?${ALONE}`, ['minAloneIn']),
  createRule(`${ALONE}:? ?${MINIMUM}`, ['minAloneIn']),
  createRule(
    String.raw`(?:under|up to|no taller than|maximum|max\.?)(?: height)?:? ?${LENGTH}(?: only)?`,
    ['maxIn'],
  ),
  createRule(
    String.raw`${LENGTH} ?(?:maximum|max\b|(?:and|or|&) (?:under|less|shorter))(?!:? ?\d)`,
    ['maxIn'],
  ),
  createRule(`${RANGE}(?: to ride)?$`, ['minAloneIn', 'maxIn']),
  createRule(String.raw`${MINIMUM}(?: ?(?:minimum|min\b))?`, ['minAloneIn']),
];

/** Null unless `text` is one plausible height. */
export function parseInches(
  text: string,
  defaultUnit: HeightUnit,
): number | null {
  const length = parseLength(text, defaultUnit);
  const inches = length ? convertToStoredInches(length) : NaN;
  return inches >= MIN_PLAUSIBLE_INCHES && inches <= MAX_PLAUSIBLE_INCHES
    ? inches
    : null;
}

export function isNoLimitText(text: string): boolean {
  return NO_LIMIT.test(text.toLowerCase()) || NOT_APPLICABLE.test(text);
}

/** Reads limits in words. Null unless every word is understood: a height is never guessed. */
export function parseHeightRule(
  text: string,
  defaultUnit: HeightUnit = 'in',
): HeightLimits | null {
  const limits = { ...NO_HEIGHT_LIMITS };
  if (isNoLimitText(text)) {
    return limits;
  }

  let remainingText = normalizeLengthText(text).replace(SEPARATOR, '');
  let allowsShorterWithAdult = false;
  do {
    const clauseText = remainingText;
    const rule = CLAUSE_RULES.find(({ pattern }) => pattern.test(clauseText));
    if (!rule) {
      return null;
    }
    const [clause = '', ...lengths] = rule.pattern.exec(clauseText) ?? [];
    for (const [index, key] of rule.keys.entries()) {
      const inches = parseInches(lengths[index] ?? '', defaultUnit);
      if (inches === null || (limits[key] ?? inches) !== inches) {
        return null;
      }
      limits[key] = inches;
    }
    allowsShorterWithAdult ||= rule === SHORTER_WITH_ADULT_RULE;
    remainingText = clauseText.slice(clause.length).replace(SEPARATOR, '');
  } while (remainingText !== '');

  limits.minWithAdultIn ??= allowsShorterWithAdult ? 0 : null;
  return areHeightLimitsOrdered(limits) ? limits : null;
}
