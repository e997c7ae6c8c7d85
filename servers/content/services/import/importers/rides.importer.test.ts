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
