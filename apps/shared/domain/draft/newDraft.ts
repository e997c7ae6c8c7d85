import type { Draft } from './draft.schema';
import { createIdFactory } from './ids';

/** Search matches category names, so "Pizza & Pasta" would list ziti under "pizza". */
export const DEFAULT_CATEGORY_NAMES = [
  'Sandwiches',
  'Grill',
  'Barbecue',
  'Chicken',
  'Seafood',
  'Mexican',
  'Italian',
  'World Flavors',
  'Soups & Bowls',
  'Sides & Snacks',
  'Breakfast',
  'Desserts',
  'Drinks',
] as const;

export function createEmptyDraft(timeZone: string): Draft {
  const draft: Draft = {
    festival: {
      name: '',
      publisher: '',
      timeZone,
      dayStartsAtHour: 0,
      defaultEventMinutes: 60,
      creditPriceCents: null,
      isFictional: false,
    },
    street: { name: '', westEnd: null, eastEnd: null, firstBoothEnd: 'west' },
    halfPot: null,
    crossStreets: [],
    areas: [],
    categories: [],
    booths: [],
    items: [],
    offerings: [],
    places: [],
    events: [],
    rides: [],
    notices: [],
  };
  const { createId } = createIdFactory(draft, null);
  const categories = DEFAULT_CATEGORY_NAMES.map((name, sortIndex) => ({
    id: createId('categories', name),
    name,
    sortIndex,
  }));
  return { ...draft, categories };
}

/** Keeps the street, booths and places, and the items with their merges. Clears what is dated or priced. */
export function createNextYearDraft(draft: Draft): Draft {
  return {
    ...draft,
    offerings: [],
    events: [],
    rides: [],
    notices: [],
    halfPot: null,
  };
}
