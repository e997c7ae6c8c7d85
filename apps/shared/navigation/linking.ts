import {
  getStateFromPath,
  type LinkingOptions,
} from '@react-navigation/native';
import { Linking } from 'react-native';
import { SHARED_PLAN_PATH } from '../domain';
import type { TabParamList } from './types';

/** A URL for each screen: the address bar in a browser, and deep links on a phone. */
export function createLinkingOptions(
  guideUrl: string,
): LinkingOptions<TabParamList> {
  return {
    prefixes: ['boothwalk://', guideUrl],
    // The default gives up after 150 ms, which loses the link on a slow cold start.
    getInitialURL: () => Linking.getInitialURL(),
    // On a phone the path still has its fragment, which becomes the `code` parameter.
    getStateFromPath: (path, config) =>
      getStateFromPath(
        path.replace('#', path.includes('?') ? '&code=' : '?code='),
        config,
      ),
    config: {
      screens: {
        FoodTab: {
          initialRouteName: 'Food',
          screens: {
            Food: '',
            ItemDetail: 'food/:itemId',
            Booth: 'booths/:boothId',
            Favorites: 'favorites',
            SharedPlan: SHARED_PLAN_PATH,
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
