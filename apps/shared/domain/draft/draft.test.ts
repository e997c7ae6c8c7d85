import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import {
  applyDraftEdits,
  buildBundle,
  convertBundleToDraft,
  createEmptyDraft,
  createIdFactory,
  diffDrafts,
  EditConflictError,
  parseCoordinates,
} from '.';
import { buildContentIndex, buildWalkPlan, getDistanceMeters } from '..';
import { createTestBundle } from '../../test/createTestBundle';

const STREET = {
  name: 'Main Street',
  westEnd: { lat: 38, lng: -87.603 },
  eastEnd: { lat: 38, lng: -87.597 },
  firstBoothEnd: 'west',
};

function createStreetDraft(boothCount, overrides = {}) {
  const booths = Array.from({ length: boothCount }, (_value, index) => ({
    id: `booth-${index + 1}`,
    number: String(index + 1),
    orgName: `Club ${index + 1}`,
    side: index % 2 ? 'north' : 'south',
    order: null,
    coordinates: null,
  }));
  return {
    ...createEmptyDraft('America/Chicago'),
    street: STREET,
    booths,
    ...overrides,
  };
}

function buildDraft(draft, previousBundle = null) {
  return buildBundle(draft, {
    version: 2,
    publishedAt: '2027-10-01T00:00:00Z',
    previousBundle,
  });
}

function applyEdits(draft, ...edits) {
  return applyDraftEdits(
    draft,
    edits,
    createIdFactory(draft, createTestBundle()),
  );
}

describe('placement', () => {
  test('puts every booth on its own side, in order, clear of the cross street', () => {
    fc.assert(
      fc.property(
        fc.integer({ min: 8, max: 120 }),
        fc.nat(),
        (boothCount, seed) => {
          const position = {
            type: 'besideBooth',
            boothId: `booth-${(seed % boothCount) + 1}`,
          };
          const { bundle } = buildDraft(
            createStreetDraft(boothCount, {
              crossStreets: [{ id: 'oak', name: 'Oak', position }],
            }),
          );
          const northNumbers = bundle.booths
            .filter(booth => booth.lat > 38)
            .map(booth => Number(booth.number));
          expect(northNumbers).toEqual(
            Array.from(
              { length: Math.floor(boothCount / 2) },
              (_value, index) => 2 * index + 2,
            ),
          );
          expect(bundle.booths.map(booth => booth.lng)).not.toContain(
            bundle.plan.labels[0].lng,
          );
        },
      ),
      { numRuns: 30 },
    );
  });

  test('walks west to east when the numbers start in the east', () => {
    const { bundle } = buildDraft(
      createStreetDraft(4, { street: { ...STREET, firstBoothEnd: 'east' } }),
    );
    expect(bundle.booths.map(booth => [booth.walkOrder, booth.number])).toEqual(
      [
        [1, '4'],
        [2, '3'],
        [3, '2'],
        [4, '1'],
      ],
    );
  });

  test('moving one booth leaves the others where they are', () => {
    const draft = createStreetDraft(10);
    const getLongitude = () =>
      buildDraft(draft).bundle.booths.find(booth => booth.number === '5').lng;
    const before = getLongitude();
    draft.booths[0].coordinates = { lat: 38, lng: -87.598 };
    expect(getLongitude()).toBe(before);
  });

  test('puts a place next to the booth that it is beside', () => {
    const places = [
      {
        id: 'aid',
        name: 'Aid',
        kind: 'firstAid',
        position: { type: 'besideBooth', boothId: 'booth-3' },
      },
    ];
    const { featuresById } = buildContentIndex(
      buildDraft(createStreetDraft(10, { places })).bundle,
    );
    expect(
      getDistanceMeters(featuresById.get('aid'), featuresById.get('booth-3')),
    ).toBeCloseTo(20, 0);
  });

  test('derives side and walk order from coordinates on a plain ground', () => {
    const draft = convertBundleToDraft(createTestBundle());
    draft.booths.forEach(booth => (booth.side = null));
    const { bundle } = buildDraft(draft);
    expect(
      bundle.booths.map(({ number, side }) => `${number} ${side}`),
    ).toEqual(['2 south', '5 north', '7 north']);
    expect(bundle.plan.shapes).toEqual([]);
  });

  test.each([
    [
      'no street',
      { street: { ...STREET, westEnd: null } },
      /west end and east end/,
    ],
    [
      'swapped ends',
      {
        street: { ...STREET, westEnd: STREET.eastEnd, eastEnd: STREET.westEnd },
      },
      /Swap/,
    ],
    [
      'a missing minus sign',
      {
        places: [
          {
            id: 'aid',
            name: 'Aid',
            kind: 'atm',
            position: { type: 'coordinates', lat: 38, lng: 87.6 },
          },
        ],
      },
      /5 miles.*Aid/,
    ],
  ])('refuses to build with %s', (_description, overrides, expected) => {
    expect(buildDraft(createStreetDraft(4, overrides))).toMatchObject({
      bundle: null,
      problems: [{ message: expect.stringMatching(expected) }],
    });
  });

  test.each([
    '38.5, -87.25',
    '(38.5 -87.25)',
    '38.5° N, 87.25° W',
    `38°30'00.0"N 87°15'00.0"W`,
    'https://maps.example/@38.5,-87.25,17z',
  ])('reads the pasted coordinates %s', text =>
    expect(parseCoordinates(text)).toEqual({ lat: 38.5, lng: -87.25 }),
  );
});

describe('edits', () => {
  const draft = convertBundleToDraft(createTestBundle());
  const [cornDog] = draft.items;
  const [offering] = draft.offerings;

  function createRename(name) {
    return {
      type: 'saveRow',
      table: 'items',
      expected: cornDog,
      values: { ...cornDog, name },
    };
  }

  test('a rename keeps the id and remembers the earlier name', () => {
    expect(
      applyEdits(draft, createRename('Pronto Pup')).items[0],
    ).toMatchObject({ id: 'corn-dog', aliases: ['Corn Dog'] });
  });

  test('an edit of a row that has changed since is refused', () => {
    expect(() =>
      applyEdits(
        draft,
        createRename('Pronto Pup'),
        createRename('Dagwood Dog'),
      ),
    ).toThrow(EditConflictError);
  });

  test('changing an offering to other food gives it a new id', () => {
    const edited = applyEdits(draft, {
      type: 'saveOffering',
      expected: offering,
      item: { name: 'Gyro', categoryId: null },
      values: { boothId: 'booth-7', priceCents: 900, note: null },
    });
    expect(
      buildDraft(edited, createTestBundle()).bundle.retiredOfferings,
    ).toMatchObject([
      { id: offering.id, itemName: 'Corn Dog', boothNumber: '7' },
    ]);
  });

  test('a star survives a merge that folds its offering into another', () => {
    const twins = {
      ...draft,
      offerings: draft.offerings.map(row => ({ ...row, priceCents: 500 })),
    };
    const merged = applyEdits(twins, {
      type: 'mergeItems',
      sourceId: 'popcorn',
      targetId: 'corn-dog',
    });
    const { stops } = buildWalkPlan(
      buildContentIndex(buildDraft(merged, createTestBundle()).bundle),
      ['popcorn-2'],
    );
    expect(stops[0].entries[0].offering.id).toBe('corn-dog-2');
  });

  test('a merge drops a dietary tag that only one item has', () => {
    expect(
      applyEdits(draft, {
        type: 'mergeItems',
        sourceId: 'popcorn',
        targetId: 'corn-dog',
      }).items[0].tags,
    ).toEqual(['on a stick']);
  });

  test('correcting the time zone keeps each time of day', () => {
    const value = { ...draft.festival, timeZone: 'America/New_York' };
    expect(
      applyEdits(draft, {
        type: 'setSection',
        section: 'festival',
        expected: draft.festival,
        value,
      }).events[0].startAt,
    ).toBe('2027-10-04T23:00:00Z');
  });

  test('the diff counts changed prices and flags a mass removal', () => {
    const changes = diffDrafts(draft, {
      ...draft,
      offerings: [{ ...offering, priceCents: 600 }],
    });
    expect(changes).toMatchObject([
      {
        text: '1 price changed',
        examples: ['Corn Dog at booth 7: $4 → $6'],
        isMassRemoval: false,
      },
      { text: '5 offerings removed', isMassRemoval: true },
    ]);
  });
});
