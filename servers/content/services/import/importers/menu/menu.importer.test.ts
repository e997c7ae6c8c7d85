import { buildBundle } from '@boothwalk/shared/domain/draft';
import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import {
  importTexts,
  listErrors,
  listOfferings,
} from '../../../../test/sheets';

async function importMenu(menu, overrides) {
  return (await importTexts({ menu }, overrides)).draft;
}

async function importWithSuggestions(menu, overrides = {}) {
  const { suggestions } = await importTexts({ menu }, overrides);
  return importMenu(menu, {
    ...overrides,
    options: { acceptedSuggestionIds: suggestions.map(({ id }) => id) },
  });
}

function listIds(draft) {
  return draft.offerings.map(({ id }) => id).sort();
}

test('reads booths as people write them, or only on their first row', async () => {
  const draft = await importMenu(
    'Booth,Item\n#12,Tea\n012,Pie\n12.0,Gyro\n112c,Soup\n,Chili\nBand Boosters,Fudge',
  );
  expect(listOfferings(draft)).toEqual([
    '12 Tea',
    '12 Pie',
    '12 Gyro',
    '112C Soup',
    '112C Chili',
    '13 Fudge',
  ]);
});

test.each(['Items', 'Item'])(
  'splits a whole menu in a column named %s',
  async header => {
    const draft = await importMenu(
      `Booth,${header}\n12,"Slider (patty, bacon), Tea $2"`,
    );
    expect(listOfferings(draft)).toEqual([
      '12 Slider patty, bacon',
      '12 Tea 200',
    ]);
  },
);

test('takes the booths from a menu that names their organizations', async () => {
  const { draft } = await importTexts({
    booths: undefined,
    menu: 'Booth,Organization,Items\n1,Choir,Tea\n2,Clinic,',
  });
  expect(draft.booths.map(booth => booth.orgName)).toEqual(['Choir', 'Clinic']);
});

test('refuses one number for two organizations', async () => {
  const result = await importTexts({
    booths: 'Booth,Organization\n1,Choir\n#1,Clinic',
  });
  expect(listErrors(result)[0].message).toBe(
    'Booth 1 is given to “Clinic” here, and to “Choir” in row 2.',
  );
});

test('does not sell heading and total rows', async () => {
  const draft = await importMenu(
    'Booth,Item,Price\n12,Pie,4\n,BLT,\n,DRINKS,\n,Tea,2\n,Total,6',
  );
  expect(listOfferings(draft)).toEqual(['12 Pie 400', '12 BLT', '12 Tea 200']);
});

test.each(['GF', '✅', 'gluten-free'])(
  'reads %s under Gluten free as yes',
  async mark => {
    const draft = await importMenu(`Booth,Item,Gluten free\n12,Pie,${mark}`);
    expect(draft.items[0].tags).toEqual(['gluten-free']);
  },
);

test('warns when a booth’s new organization drops its menu', async () => {
  const draft = await importMenu('Booth,Item\n12,Tea');
  const { problems } = await importTexts(
    { booths: 'Booth,Organization\n12,Choir' },
    { draft },
  );
  expect(problems[0].message).toContain('12 (“Rotary Club” to “Choir”)');
});

describe('spellings', () => {
  const MISSPELLED_MENU =
    'Booth,Item\n12,Funnel Cake\n13,Funnel Cake\n112C,Funel Cake';

  test('merges names that differ only in case, spacing, punctuation or "and"', async () => {
    const draft = await importMenu(
      "Booth,Item\n12,chicken and dumplings\n13,Chicken & Dumplings\n112C,CHICKEN 'N  DUMPLINGS",
    );
    expect(draft.items.map(item => item.name)).toEqual(['Chicken & Dumplings']);
  });

  test('only suggests a near spelling', async () => {
    const { draft, suggestions } = await importTexts({ menu: MISSPELLED_MENU });
    expect(draft.items).toHaveLength(2);
    expect(suggestions[0]).toMatchObject({
      kind: 'merge',
      from: 'Funel Cake',
      to: 'Funnel Cake',
    });
  });

  test('remembers an accepted merge at the next import', async () => {
    const draft = await importMenu(MISSPELLED_MENU, {
      draft: await importWithSuggestions(MISSPELLED_MENU),
    });
    expect(draft.items.map(item => item.name)).toEqual(['Funnel Cake']);
  });

  test('suggests categories for missing and misspelled ones', async () => {
    const { items, categories } = await importWithSuggestions(
      'Booth,Item,Category\n12,Fudge,Desert\n12,Chicken Taco,\n12,Tea,drink',
    );
    expect(
      items.map(
        item => categories.find(({ id }) => id === item.categoryId).name,
      ),
    ).toEqual(['Desserts', 'Mexican', 'Drinks']);
  });
});

describe('dietary tags', () => {
  test('come from yes-or-no columns', async () => {
    expect(
      (
        await importMenu(
          'Booth,Item,vegetarian,gluten_free\n12,Chili,false,true',
        )
      ).items[0].tags,
    ).toEqual(['gluten-free']);
  });

  test('are dropped when only one booth claims them', async () => {
    expect(
      (
        await importMenu(
          'Booth,Item,Tags\n12,Fries,"salty, gluten-free"\n13,Fries,crispy',
        )
      ).items[0].tags,
    ).toEqual(['salty', 'crispy']);
  });

  test('are removed when a later sheet says no', async () => {
    const draft = await importMenu('Booth,Item,Nut free\n12,Fudge,yes');
    expect(
      (await importMenu('Booth,Item,Nut free\n12,Fudge,no', { draft })).items[0]
        .tags,
    ).toEqual([]);
  });
});

describe('ids', () => {
  const ROWS = [
    '12,Lemonade,3,Small',
    '12,Lemonade,5,Large',
    '13,Lemonade,4,',
    '112C,Funel Cake,7,',
  ];
  const formatMenu = rows => ['Booth,Item,Price,Note', ...rows].join('\n');
  const menu = formatMenu(ROWS);

  test('are the same when the same sheets are built twice', async () => {
    expect(await importMenu(menu)).toEqual(await importMenu(menu));
  });

  test('survive a reordered sheet', async () => {
    const draft = await importMenu(menu);
    await fc.assert(
      fc.asyncProperty(
        fc.shuffledSubarray(ROWS, { minLength: ROWS.length }),
        async rows => {
          expect(
            (await importMenu(formatMenu(rows), { draft })).offerings,
          ).toEqual(expect.arrayContaining(draft.offerings));
        },
      ),
      { numRuns: 20 },
    );
  });

  test.each([
    ['a renumbered booth', '40,Rotary Club', menu.replaceAll('\n12,', '\n40,')],
    ['a corrected organization', '12,Rotery Club', menu],
    ['a reworded organization', '12,Riverside Rtry. Club', menu],
  ])('survive %s', async (_description, boothRow, newMenu) => {
    const draft = await importMenu(menu);
    const booths = `Booth,Organization\n${boothRow}\n13,Band Boosters\n112C,Garden Society`;
    expect(
      listIds((await importTexts({ booths, menu: newMenu }, { draft })).draft),
    ).toEqual(listIds(draft));
  });

  test('survive a confirmed correction of an item', async () => {
    const draft = await importMenu(menu);
    expect(
      listIds(
        await importWithSuggestions(menu.replace('Funel', 'Funnel'), { draft }),
      ),
    ).toEqual(listIds(draft));
  });

  test('are not handed to another organization at the same number', async () => {
    const draft = await importMenu('Booth,Item\n12,Tea');
    const result = await importTexts(
      { booths: 'Booth,Organization\n12,Choir', menu: 'Booth,Item\n12,Tea' },
      { draft },
    );
    expect(listIds(result.draft)).not.toEqual(listIds(draft));
  });

  test('come back with a renamed offering that was dropped for a release', async () => {
    const corrected = menu.replace('Funel', 'Funnel');
    const first = await importWithSuggestions(corrected, {
      draft: await importMenu(menu),
    });
    const release = { version: 1, publishedAt: '2027-09-01T00:00:00Z' };
    const second = await importMenu('Booth,Item\n12,Tea', { draft: first });
    const firstBundle = buildBundle(first, {
      ...release,
      previousBundle: null,
    }).bundle;
    const previousBundle = buildBundle(second, {
      ...release,
      previousBundle: firstBundle,
    }).bundle;
    const third = await importMenu(corrected, {
      draft: second,
      previousBundle,
    });
    expect(listIds(third)).toEqual(listIds(first));
  });
});
