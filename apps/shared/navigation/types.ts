import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { MapFocus, Ride } from '../domain';

export type ScreenParamList = {
  Food: undefined;
  ItemDetail: { itemId: string };
  Booth: { boothId: string };
  Favorites: undefined;
  SharedPlan: { code?: string } | undefined;
  Map: MapFocus | undefined;
  Schedule: { stageId?: string } | undefined;
  EventDetail: { eventId: string };
  Rides: { rideId?: string; kind?: Ride['kind'] } | undefined;
  More: undefined;
};

export type TabName =
  'FoodTab' | 'MapTab' | 'ScheduleTab' | 'RidesTab' | 'MoreTab';

export type TabParamList = Record<
  TabName,
  NavigatorScreenParams<ScreenParamList> | undefined
>;

export type ScreenProps<Name extends keyof ScreenParamList> =
  NativeStackScreenProps<ScreenParamList, Name>;
