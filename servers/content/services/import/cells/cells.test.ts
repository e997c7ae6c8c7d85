import { describe, expect, test } from 'vitest';
import { parseHeightRule } from './heightCell';
import { parseListedDish, splitMenuCell } from './menuCell';
import { parsePrice } from './priceCell';

describe('prices', () => {
  test.each([
    ['5', 500],
    ['$5.00', 500],
    ['$.50', 50],
    ['4,50', 450],
    ['FREE', 0],
    ['$1,200', 120_000],
    ['n/a', null],
  ])('reads %s', (text, priceCents) => {
    expect(parsePrice(text)).toEqual({ priceCents, note: null });
  });

  test.each([
    ['3/$4', 400],
    ['$5/$9', 500],
    ['$2 - $4', 200],
    ['2-4', 200],
    ['2 for 5', 500],
    ['$1 each or 3/$2', 100],
    ['50¢', 50],
    ['Small $3, Large $5', 300],
    ['$5, add cheese $1', 500],
    ['12 oz $4', 400],
    ['6 $8', 800],
    ['6 wings $8', 800],
    ['$5 for 3', 500],
    ['1/2 lb $6', 600],
    ['$5 lb', 500],
    ['$8 (add cheese 50¢)', 800],
    ['$6 + 50¢ cheese', 600],
    ['$6 w/ cheese +.50', 600],
    ['$8, add bacon 1.50', 800],
    ['$5 ($1 deposit)', 500],
    ['$8 (1.25 pound)', 800],
    ['Large $5, extra large $7', 500],
    ['$5 refills $1', 500],
    ['$5, cheese $1 extra', 500],
    ['2-4 dollars', 200],
    ['Free - $3', 0],
    ['market price', null],
  ])(
    'reads %s as the least that one can pay, and keeps the wording',
    (text, priceCents) => {
      expect(parsePrice(text)).toEqual({ priceCents, note: text });
    },
  );

  test.each([
    '-5',
    '$-5',
    '5/9',
    '1.234',
    '€4.50',
    '3 tickets',
    '3/5/$7',
    'sm 3, lg $5',
    '2/$5 or 3 each',
  ])('refuses %s', text => {
    expect(() => parsePrice(text)).toThrow(/is not a price/);
  });
});

describe('heights', () => {
  test.each([
    ['36" with adult, 48" alone', [36, 48, null]],
    ['- 40” W/ADULT - 50” TO RIDE ALONE', [40, 50, null]],
    ['48" (36" with adult)', [36, 48, null]],
    ['46" to ride', [null, 46, null]],
    ['under 52"', [null, null, 52]],
    ['max 52"', [null, null, 52]],
    ['34" to ride - maximum 54"', [null, 34, 54]],
    ['36"-52"', [null, 36, 52]],
    ['Must be at least 4 feet tall', [null, 48, null]],
    ['min 122 cm', [null, 48, null]],
    ['under 42" with an adult', [0, 42, null]],
    ['none', [null, null, null]],
  ])('reads %s', (text, [minWithAdultIn, minAloneIn, maxIn]) => {
    expect(parseHeightRule(text)).toEqual({
      minWithAdultIn,
      minAloneIn,
      maxIn,
    });
  });

  test.each([
    '42" to ride, 48" to drive',
    '42", 48"',
    '48" with adult, 36" alone',
    'under 12',
    'max 90 lbs',
    'ask the operator',
    '48" or age 8',
  ])('does not guess %s', text => expect(parseHeightRule(text)).toBeNull());
});

describe('whole menus', () => {
  test.each([
    ['Slider (patty, bacon), Tea', ['Slider (patty, bacon)', 'Tea']],
    ['Bacon, Egg & Cheese; Tea', ['Bacon, Egg & Cheese', 'Tea']],
    ['Pie (apple, Tea', ['Pie (apple', 'Tea']],
    ['Pie, Gyro,\nSoda, Tea', ['Pie', 'Gyro', 'Soda', 'Tea']],
    ['Bacon, Egg & Cheese\nTea', ['Bacon, Egg & Cheese', 'Tea']],
    ['Tea $3 small, $5 large, Pie', ['Tea $3 small, $5 large', 'Pie']],
  ])('splits %s', (text, expected) =>
    expect(splitMenuCell(text)).toEqual(expected),
  );

  test.each([
    ['Pie 5.00', '5.00'],
    ['Pie 50¢', '50¢'],
    ['$2 Pie', '$2'],
    ['Pie $4 each', '$4 each'],
    ['Pie ($4)', '$4'],
    ['Pie, $4', '$4'],
    ['Pie 3 for $5', '3 for $5'],
    ['Pie $3 slice, $15 whole', '$3 slice, $15 whole'],
  ])('finds the price in %s', (text, priceText) => {
    expect(parseListedDish(text)).toEqual({ name: 'Pie', note: '', priceText });
  });

  test('separates a dish’s name, note and price', () => {
    expect(parseListedDish('and Brat (onions, kraut) - $6')).toEqual({
      name: 'Brat',
      note: 'onions, kraut',
      priceText: '$6',
    });
  });
});
