import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { FeatureKind } from '../domain';

/** What the map opens on. Set one key. */
export interface MapFocus {
  boothId?: string;
  featureId?: string;
  /** Highlights every feature of a kind, or the stops of the visitor's plan. */
  highlight?: FeatureKind | 'plan';
}

export type ScreenParamList = {
  Food: undefined;
  ItemDetail: { itemId: string };
  Booth: { boothId: string };
  Favorites: undefined;
  Map: MapFocus | undefined;
  Schedule: { stageId?: string } | undefined;
  EventDetail: { eventId: string };
  Rides: { rideId?: string } | undefined;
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
