import { useNavigation } from '@react-navigation/native';
import type { NativeStackNavigationProp } from '@react-navigation/native-stack';
import { useMemo } from 'react';
import type { MapFocus } from '../domain';
import type { ScreenParamList, TabParamList } from '../navigation/types';

export interface GuideNavigation {
  /** Opens in the current tab, which must be Food or Map. */
  openItem(itemId: string): void;
  /** Opens in the current tab, which must be Food or Map. */
  openBooth(boothId: string): void;
  openFood(): void;
  openFavorites(): void;
  openEvent(eventId: string): void;
  openSchedule(stageId: string): void;
  openRide(rideId: string): void;
  showOnMap(focus: MapFocus): void;
}

export function useGuideNavigation(): GuideNavigation {
  const navigation =
    useNavigation<NativeStackNavigationProp<ScreenParamList & TabParamList>>();

  return useMemo(
    () => ({
      openItem: itemId => navigation.navigate('ItemDetail', { itemId }),
      openBooth: boothId => navigation.navigate('Booth', { boothId }),
      openFood: () =>
        navigation.navigate('FoodTab', { screen: 'Food', pop: true }),
      openFavorites: () =>
        navigation.navigate('FoodTab', {
          screen: 'Favorites',
          initial: false,
          pop: true,
        }),
      openEvent: eventId =>
        navigation.navigate('ScheduleTab', {
          screen: 'EventDetail',
          params: { eventId },
          initial: false,
        }),
      openSchedule: stageId =>
        navigation.navigate('ScheduleTab', {
          screen: 'Schedule',
          params: { stageId },
          pop: true,
        }),
      openRide: rideId =>
        navigation.navigate('RidesTab', {
          screen: 'Rides',
          params: { rideId },
        }),
      showOnMap: focus =>
        navigation.navigate('MapTab', {
          screen: 'Map',
          params: focus,
          pop: true,
        }),
    }),
    [navigation],
  );
}
