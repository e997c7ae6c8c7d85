import { faCalendarDays } from '@fortawesome/free-solid-svg-icons/faCalendarDays';
import { faEllipsis } from '@fortawesome/free-solid-svg-icons/faEllipsis';
import { faMap } from '@fortawesome/free-solid-svg-icons/faMap';
import { faHorse } from '@fortawesome/free-solid-svg-icons/faHorse';
import { faUtensils } from '@fortawesome/free-solid-svg-icons/faUtensils';
import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import {
  DefaultTheme,
  NavigationContainer,
  type Theme as NavigationTheme,
} from '@react-navigation/native';
import { useEffect, useMemo, type ReactElement } from 'react';
import { Platform } from 'react-native';
import { Icon } from '../components';
import { COMMON_STRINGS, type Theme } from '../constants';
import { useAppTheme, useForegroundTasks, useServices } from '../hooks';
import { preloadScreens } from './lazyScreens';
import { createLinkingOptions } from './linking';
import { TabBar } from './TabBar';
import {
  FoodStack,
  MapStack,
  MoreStack,
  RidesStack,
  ScheduleStack,
} from './TabStacks';
import type { TabParamList } from './types';

const PRELOAD_DELAY_MS = 500;

const TABS = [
  { name: 'FoodTab', id: 'food', icon: faUtensils, component: FoodStack },
  { name: 'MapTab', id: 'map', icon: faMap, component: MapStack },
  {
    name: 'ScheduleTab',
    id: 'schedule',
    icon: faCalendarDays,
    component: ScheduleStack,
  },
  { name: 'RidesTab', id: 'rides', icon: faHorse, component: RidesStack },
  { name: 'MoreTab', id: 'more', icon: faEllipsis, component: MoreStack },
] as const;

const Tab = createBottomTabNavigator<TabParamList>();

function createNavigationTheme(theme: Theme): NavigationTheme {
  return {
    ...DefaultTheme,
    dark: theme.colorScheme === 'dark',
    colors: { ...DefaultTheme.colors, background: theme.background },
  };
}

function formatDocumentTitle(options?: { title?: string }): string {
  return [options?.title, COMMON_STRINGS.appName].filter(Boolean).join(' · ');
}

export function GuideNavigator(): ReactElement {
  const theme = useAppTheme();
  const { guideUrl } = useServices().ports.sharing;
  const navigationTheme = useMemo(() => createNavigationTheme(theme), [theme]);
  const linking = useMemo(() => createLinkingOptions(guideUrl), [guideUrl]);

  useForegroundTasks();
  useEffect(() => {
    const timer = setTimeout(preloadScreens, PRELOAD_DELAY_MS);
    return () => clearTimeout(timer);
  }, []);

  return (
    <NavigationContainer
      theme={navigationTheme}
      linking={linking}
      documentTitle={{ formatter: formatDocumentTitle }}
    >
      <Tab.Navigator
        backBehavior={Platform.OS === 'web' ? 'fullHistory' : 'history'}
        screenOptions={{ headerShown: false }}
        tabBar={props => <TabBar {...props} />}
      >
        {TABS.map(({ name, id, icon, component }) => (
          <Tab.Screen
            key={name}
            name={name}
            component={component}
            options={{
              title: COMMON_STRINGS.tabs[id],
              tabBarButtonTestID: `tab-${id}`,
              tabBarIcon: ({ color, size }) => (
                <Icon icon={icon} color={color} size={size} />
              ),
            }}
          />
        ))}
      </Tab.Navigator>
    </NavigationContainer>
  );
}
