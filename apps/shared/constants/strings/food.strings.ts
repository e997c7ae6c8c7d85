import { formatCount, formatDollars } from '../../domain';

export const FOOD_STRINGS = {
  searchLabel: 'Search food',
  searchPlaceholder: 'What are you craving?',
  favorites: 'Favorites',
  sortLabel: 'Sort by',
  sorts: { name: 'Name', nearest: 'Nearest', price: 'Price' },
  fromCenter: 'Distances from festival center',
  sortAgain: 'Sort again from here',
  noMatch: 'Nothing matches — try a broader word',
  noMenu: 'The menus are not posted yet',
  noMenuHint: 'They will appear here when the organizer publishes them.',
  clear: 'Clear',
  clearFilters: 'Remove filters',
  soldOut: 'Sold out',
  cashOnly: 'Cash only',
  nearest: 'Nearest',
  lowestPrice: 'Lowest price',
  freeAndUp: 'Free and up',
  chooseBooth: 'Star the booth you want to buy from.',
  itemRemoved: 'The organizer has taken this item off the menu.',
  boothRemoved: 'The organizer has taken this booth out of the guide.',
  noFood: 'No food at this booth',
  noFoodHint: 'Stop by to meet them.',
  saveFailed: 'Your stars could not be saved on this device yet.',
  retrySave: 'Try again',
  filters: {
    title: 'Filters',
    category: 'Category',
    side: 'Side of street',
    maxPrice: 'Highest price',
    maxPriceHint: 'A price limit leaves out food that has no listed price.',
    allCategories: 'All',
    bothSides: 'Both sides',
    anyPrice: 'Any price',
    reset: 'Reset',
    formatShow: (count: number): string => `Show ${formatCount(count, 'item')}`,
    formatButton: (count: number): string =>
      count === 0 ? 'Filters' : `Filters · ${count}`,
  },
  fallbacks: {
    spelling: (query: string): string => `Showing results for “${query}”`,
    innerMatch: (query: string): string =>
      `Showing results that contain “${query}”`,
  },
  formatFrom: (cents: number): string => `from ${formatDollars(cents)}`,
  formatSoldOutCount: (count: number): string => `${count} sold out`,
  formatHiddenByFilters: (count: number): string =>
    `Your filters are hiding ${formatCount(count, 'match', 'matches')}.`,
  formatStar: (itemName: string): string => `Star ${itemName}`,
  formatChooseBooth: (itemName: string): string =>
    `Star ${itemName}: choose a booth`,
  formatStarAtBooth: (itemName: string, boothNumber: string): string =>
    `Star ${itemName} at booth ${boothNumber}`,
};
