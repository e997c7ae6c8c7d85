import type { Draft } from '@boothwalk/shared/domain/draft';

/** The page that edits each part of the draft. */
export const SECTION_PATHS: Record<keyof Draft, string> = {
  festival: '/festival',
  street: '/festival',
  halfPot: '/half-pot',
  crossStreets: '/cross-streets',
  areas: '/areas',
  categories: '/categories',
  booths: '/booths',
  items: '/items',
  offerings: '/menus',
  places: '/places',
  events: '/schedule',
  rides: '/rides',
  notices: '/',
};
