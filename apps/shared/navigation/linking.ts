import type { LinkingOptions } from '@react-navigation/native';
import type { TabParamList } from './types';

/** A URL for each screen: the address bar in a browser, and deep links on a phone. */
export function createLinkingOptions(
  guideUrl: string,
): LinkingOptions<TabParamList> {
  return {
    prefixes: ['boothwalk://', guideUrl],
    config: {
      screens: {
        FoodTab: {
          initialRouteName: 'Food',
          screens: {
            Food: '',
            ItemDetail: 'food/:itemId',
            Booth: 'booths/:boothId',
            Favorites: 'favorites',
          },
        },
        MapTab: {
          path: 'map',
          initialRouteName: 'Map',
          screens: {
            Map: '',
            ItemDetail: 'food/:itemId',
            Booth: 'booths/:boothId',
          },
        },
        ScheduleTab: {
          path: 'schedule',
          initialRouteName: 'Schedule',
          screens: { Schedule: '', EventDetail: ':eventId' },
        },
        RidesTab: { screens: { Rides: 'rides' } },
        MoreTab: { screens: { More: 'more' } },
      },
    },
  };
}
