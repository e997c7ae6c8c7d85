import fc from 'fast-check';
import { expect, test } from 'vitest';
import { buildSearchIndex, searchItems } from '.';
import { createTestBundle } from '../../test/createTestBundle';
import { buildContentIndex } from '../content';

/** Each entry is "Name" or "Name: tag, tag". */
function createIndex(entries, categoryId = 'desserts') {
  const menuItems = entries.map(entry => {
    const [name, tags] = entry.split(': ');
    return { id: name, name, categoryId, tags: tags?.split(', ') ?? [] };
  });
  const offerings = menuItems.map(({ id }) => ({
    id,
    itemId: id,
    boothId: 'booth-2',
  }));
  return buildSearchIndex(
    buildContentIndex(createTestBundle({ menuItems, offerings })),
  );
}

function searchOneItem(query, entry, categoryId) {
  return searchItems(createIndex([entry], categoryId), query);
}

const DIRECT_MATCH = { matches: new Set([0]) };

test.each([
  ['corn', 'Corn Dog'],
  ['cor', 'Corn Dog'],
  ['dog corn', 'Corn Dog'],
  ['corn', 'Popcorn'],
  ['burger', 'Cheeseburger'],
  ['berries', 'Strawberry Pie'],
  ['spicy', 'Wings: spicy'],
  ['dessert', 'Fudge'],
  ['n', 'Nachos'],
  ['bake', 'No-Bake Cookie'],
  ['pie', 'Not Your Usual Pie'],
  ['nut free', 'Cookie: nut-free'],
  ['no nuts', 'Cookie: Nut Free'],
  ['gf', 'Gluten-Free Brownie'],
  ['gluten free', 'Chili: gluten and dairy free'],
  ['candied nuts', 'Candied Nuts (free bag)'],
  ['glutenfree', 'Chili: GF'],
  ['macncheese', 'Mac & Cheese'],
  ['cornonthecob', 'Corn on the Cob'],
  ['corndo', 'Corn Dog'],
])('"%s" finds %s', (query, entry) => {
  expect(searchOneItem(query, entry)).toEqual(DIRECT_MATCH);
});

test.each([
  ['JALAPENO', 'Jalapeño'],
  ['smores', 'S’mores'],
  ["s'mores", 'S’mores'],
  ['shake up', 'Shake-Up'],
  ['taco', 'Tacos'],
  ['fry', 'Fries'],
  ['cookie', 'Cookies'],
  ['potato', 'Potatoes'],
  ['sandwich', 'Sandwiches'],
  ['corndog', 'Corn Dog'],
  ['pop corn', 'Popcorn'],
  ['ribeye', 'Rib-Eye'],
  ['mac and cheese', 'Mac & Cheese'],
  ['chicken & dumplings', 'Chicken ‘n Dumplings'],
  ['bbq', 'Barbecue'],
  ['donuts', 'Doughnut'],
  ['soda', 'Pop'],
  ['walking taco', 'Taco in a Bag'],
])('"%s" and "%s" find each other', (first, second) => {
  expect(searchOneItem(first, second, 'drinks')).toEqual(DIRECT_MATCH);
  expect(searchOneItem(second, first, 'drinks')).toEqual(DIRECT_MATCH);
});

test.each([
  ['tea', 'Steak Tips'],
  ['ice', 'Rice'],
  ['rice', 'Licorice'],
  ['corn pie', 'Corn Dog'],
  ['nut free', 'Peanut Brittle: gluten-free'],
  ['no nuts', 'Roasted Nuts'],
  ['nut free', 'Cookie: not nut-free'],
  ['gluten free', 'Cookie: not certified GF'],
  ['gluten free', 'Cookie: non gluten-free'],
  ['vegan', 'Cookie: not strictly vegan'],
  ['nut free', 'Candied Nuts (free bag)'],
  ['peanut free', 'Peanuts - Free Taste'],
  ['egg free', 'Egg & Gluten-Free Toast'],
  ['not gluten free', 'Chili: GF'],
  ['spicy', 'Chili: not spicy'],
  ['lunch', 'Punch'],
  ['nut', 'Cookie: nut-free'],
  ['nut free', 'Cookie: tree nut free'],
  ['nut free', 'Cookie: peanut-free'],
  ['sugar free', 'Pie: no sugar added'],
  ['vegan', 'Pecan Pie'],
  ['vegetarian', 'Curry: non-vegetarian'],
  ['beer', 'Beef Stew'],
  ['sushi', 'Slushie'],
  ['wine', 'Wings'],
  ['pancake', 'Panko Crab Cake'],
  ['elephant ear', 'Fried Cookie Dough'],
  ['???', 'Corn Dog'],
  ['the', 'Fudge'],
])('"%s" does not find %s', (query, entry) => {
  expect(searchOneItem(query, entry).matches.size).toBe(0);
});

test('"soda" does not find a cake pop', () => {
  const bundle = createTestBundle();
  bundle.menuItems[1].name = 'Cake Pop';
  expect(
    searchItems(buildSearchIndex(buildContentIndex(bundle)), 'soda').matches
      .size,
  ).toBe(0);
});

test.each([
  ['funel cake', 'Funnel Cake', 'funnel cake'],
  ['chikcen', 'Chicken', 'chicken'],
  ['kesadilla', 'Quesadilla', 'quesadilla'],
  ['glut', 'Chili: GF', 'gluten free'],
  ['candy flo', 'Cotton Candy', 'candy floss'],
  ['keenwah', 'Quinoa Salad', 'quinoa'],
  ['funelcake', 'Funnel Cake', 'funnel cake'],
  ['something sweet', 'Fudge: sweet', 'sweet'],
])('corrects "%s" for %s and says so', (query, entry, expected) => {
  expect(searchOneItem(query, entry).fallback).toEqual({
    kind: 'spelling',
    query: expected,
  });
});

test('tries the inside of words before near spellings', () => {
  expect(searchOneItem('doodle', 'Snickerdoodles').fallback.kind).toBe(
    'innerMatch',
  );
});

test('does not add near spellings to a direct match', () => {
  expect(
    searchItems(createIndex(['Batter Bits', 'Butter Bits']), 'batter'),
  ).toEqual(DIRECT_MATCH);
});

test('finds every item by its own name', () => {
  const names = fc
    .array(fc.stringMatching(/^[a-zé]{4,9}$/), { minLength: 1, maxLength: 4 })
    .map(words => words.join(' '));
  fc.assert(
    fc.property(names, name =>
      searchOneItem(name.toUpperCase(), name).matches.has(0),
    ),
  );
});

test('accepts any text as a query', () => {
  const index = createIndex(['Corn Dog', 'Funnel Cake']);
  fc.assert(
    fc.property(
      fc.string({ unit: 'binary' }),
      query => (searchItems(index, query).matches?.size ?? 0) <= 2,
    ),
  );
});
