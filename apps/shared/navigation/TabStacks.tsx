import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { Fragment, type ReactElement, type ReactNode } from 'react';
import { Platform } from 'react-native';
import FoodScreen from '../screens/FoodScreen';
import { BrowserScene } from './BrowserScene';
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

const Scene = Platform.OS === 'web' ? BrowserScene : Fragment;

const SCREEN_OPTIONS = {
  headerShown: false,
  // Under a card, a browser's navigator would give the covered screen `display: none`.
  presentation: Platform.OS === 'web' ? 'transparentModal' : 'card',
} as const;

function TabStack({ children }: TabStackProps): ReactElement {
  return (
    <Stack.Navigator
      screenOptions={SCREEN_OPTIONS}
      screenLayout={screen => (
        <Scene>
          <ScreenBoundary>{screen.children}</ScreenBoundary>
        </Scene>
      )}
    >
      {children}
    </Stack.Navigator>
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
