import { compareKeys } from '../collections';

/** "#12", "Booth 012" and "12.0" all give "12"; "112 c" gives "112C". */
export function normalizeBoothNumber(text: string): string {
  const boothNumber = text
    .trim()
    .replace(/^(?:booth|stall)?\s*(?:no\.?(?=\s*\d))?[\s#*']*/i, '')
    .replace(/\*+$/, '');
  if (!/\d/.test(boothNumber)) {
    return boothNumber;
  }
  return boothNumber
    .toUpperCase()
    .replace(/^0+(?=\d)/, '')
    .replace(/^(\d+)[.,]0+$/, '$1')
    .replace(/^(\d+)[\s-]+([A-Z])$/, '$1$2');
}

function getBoothSortKey(boothNumber: string): string {
  return boothNumber.replace(/\d+/g, digits => digits.padStart(10, '0'));
}

/** Natural order: 9, 10, 112, 112C. */
export function compareBoothNumbers(left: string, right: string): number {
  return compareKeys(getBoothSortKey(left), getBoothSortKey(right));
}
