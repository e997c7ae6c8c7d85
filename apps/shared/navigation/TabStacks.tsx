import { useIsFocused } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactElement, ReactNode } from 'react';
import { Platform, View, type ViewStyle } from 'react-native';
import { layoutStyles } from '../components';
import FoodScreen from '../screens/FoodScreen';
import {
  BoothScreen,
  EventDetailScreen,
  FavoritesScreen,
  ItemDetailScreen,
  MapScreen,
  MoreScreen,
  RidesScreen,
  ScheduleScreen,
  SharedPlanScreen,
} from './lazyScreens';
import { ScreenBoundary } from './ScreenBoundary';
import type { ScreenParamList } from './types';

interface TabStackProps {
  children: ReactNode;
}

const Stack = createNativeStackNavigator<ScreenParamList>();

/** A browser only stacks the other tabs behind this one, where they would still be painted and take the focus. */
const INACTIVE_TAB_STYLE = Platform.select({
  web: { contentVisibility: 'hidden' } as ViewStyle,
});

function TabScene({ children }: TabStackProps): ReactElement {
  return (
    <View style={[layoutStyles.fill, !useIsFocused() && INACTIVE_TAB_STYLE]}>
      {children}
    </View>
  );
}

function TabStack({ children }: TabStackProps): ReactElement {
  return (
    <TabScene>
      {' '}
      <Stack.Navigator
        screenOptions={{ headerShown: false }}
        screenLayout={screen => (
          <ScreenBoundary>{screen.children}</ScreenBoundary>
        )}
      >
        {children}
      </Stack.Navigator>
    </TabScene>
  );
}

export function FoodStack(): ReactElement {
  return (
    <TabStack>
      <Stack.Screen name="Food" component={FoodScreen} />
      <Stack.Screen name="ItemDetail" component={ItemDetailScreen} />
      <Stack.Screen name="Booth" component={BoothScreen} />
      <Stack.Screen name="Favorites" component={FavoritesScreen} />
      <Stack.Screen name="SharedPlan" component={SharedPlanScreen} />
    </TabStack>
  );
}

export function MapStack(): ReactElement {
  return (
    <TabStack>
      <Stack.Screen name="Map" component={MapScreen} />
      <Stack.Screen name="ItemDetail" component={ItemDetailScreen} />
      <Stack.Screen name="Booth" component={BoothScreen} />
    </TabStack>
  );
}

export function ScheduleStack(): ReactElement {
  return (
    <TabStack>
      <Stack.Screen name="Schedule" component={ScheduleScreen} />
      <Stack.Screen name="EventDetail" component={EventDetailScreen} />
    </TabStack>
  );
}

export function RidesStack(): ReactElement {
  return (
    <TabStack>
      <Stack.Screen name="Rides" component={RidesScreen} />
    </TabStack>
  );
}

export function MoreStack(): ReactElement {
  return (
    <TabStack>
      <Stack.Screen name="More" component={MoreScreen} />
    </TabStack>
  );
}
