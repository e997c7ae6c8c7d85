import { expect, test } from 'vitest';
import { importTexts, listErrors } from '../../../test/sheets';

const rides = 'Name,Height\nScooters,"42"" to ride, 48"" to drive"';

test('names the row and the columns to fill for a height that it does not understand', async () => {
  expect(listErrors(await importTexts({ rides }))).toMatchObject([
    {
      row: 2,
      message: expect.stringContaining('Min alone, Min with adult and Max'),
    },
  ]);
});

test('goes on with the organizer’s answer', async () => {
  const [question] = (await importTexts({ rides })).heightQuestions;
  const limits = { minWithAdultIn: 42, minAloneIn: 48, maxIn: null };
  const { draft } = await importTexts(
    { rides },
    { options: { heights: { [question.id]: limits } } },
  );
  expect(draft.rides).toMatchObject([
    { name: 'Scooters', credits: null, ...limits },
  ]);
});

test('reads a column in centimeters', async () => {
  expect(
    (await importTexts({ rides: 'Name,Min alone (cm)\nWheel,91' })).draft
      .rides[0].minAloneIn,
  ).toBe(36);
});

test('warns about a ride with no height at all', async () => {
  expect(
    (await importTexts({ rides: 'Name,Height\nWheel,' })).problems,
  ).toMatchObject([{ severity: 'warning', row: 2 }]);
});

test.each([
  ['Height,With adult', '52,n/a', [null, 52, null]],
  ['Height,With adult', '48,42', [42, 48, null]],
  ['Height,Max', '48,76', [null, 48, 76]],
  ['Height (max)', '48', [null, null, 48]],
  ['Height (inches)', '48', [null, 48, null]],
  ['Min height (with adult),Min height (alone)', '36,48', [36, 48, null]],
  ['Height,Min alone', 'ask the operator,48', [null, 48, null]],
])(
  'reads the columns %s with %s',
  async (headers, cells, [minWithAdultIn, minAloneIn, maxIn]) => {
    const { draft } = await importTexts({
      rides: `Name,${headers}\nWheel,${cells}`,
    });
    expect(draft.rides).toMatchObject([{ minWithAdultIn, minAloneIn, maxIn }]);
  },
);

test.each([
  ['Height,Min alone', '36,48', /disagrees/],
  ['Height,Max', 'ask the operator,76', /not fully understood/],
  ['Height,Height (driver)', '42,48', /“Height \(driver\)” is not understood/],
])(
  'does not guess from the columns %s with %s',
  async (headers, cells, expected) => {
    const result = await importTexts({
      rides: `Name,${headers}\nWheel,${cells}`,
    });
    expect(listErrors(result)[0].message).toMatch(expected);
  },
);
