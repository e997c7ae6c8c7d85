import type { IconDefinition } from '@fortawesome/fontawesome-svg-core';
import {
  faBolt,
  faBurger,
  faCalendarDays,
  faClockRotateLeft,
  faFileImport,
  faFlag,
  faHorse,
  faLocationDot,
  faMap,
  faPaperPlane,
  faPrint,
  faRoad,
  faSackDollar,
  faStore,
  faTags,
  faTree,
  faUtensils,
} from '@fortawesome/free-solid-svg-icons';
import { lazy, type ReactElement } from 'react';
import { FestivalScreen } from '../screens/FestivalScreen';
import { HalfPotScreen } from '../screens/HalfPotScreen';
import { HistoryScreen } from '../screens/HistoryScreen';
import { ImportScreen } from '../screens/ImportScreen';
import { LiveEventsScreen } from '../screens/LiveEventsScreen';
import { ReviewScreen } from '../screens/ReviewScreen';
import { SoldOutScreen } from '../screens/SoldOutScreen';
import { TableScreen } from '../screens/TableScreen';
import {
  TABLE_EDITORS,
  type EditableTable,
} from '../screens/Tables/tableEditors';
import { TodayScreen } from '../screens/TodayScreen';
import { SECTION_PATHS } from './paths.constants';

// These two bring react-native-web, which the first page does not need.
const PlanScreen = lazy(() => import('../screens/PlanScreen'));
const PrintScreen = lazy(() => import('../screens/PrintScreen'));

interface DeskRoute {
  path: string;
  element: ReactElement;
}

interface MenuRoute extends DeskRoute {
  label: string;
  icon: IconDefinition;
}

function createTableRoute(
  table: EditableTable,
  icon: IconDefinition,
): MenuRoute {
  return {
    path: SECTION_PATHS[table],
    label: TABLE_EDITORS[table].title,
    icon,
    element: <TableScreen key={table} table={table} />,
  };
}

export const MENU_GROUPS: { title: string; routes: MenuRoute[] }[] = [
  {
    title: 'Live',
    routes: [
      { path: '/', label: 'Today', icon: faBolt, element: <TodayScreen /> },
      {
        path: '/review',
        label: 'Review and publish',
        icon: faPaperPlane,
        element: <ReviewScreen />,
      },
      {
        path: '/history',
        label: 'History',
        icon: faClockRotateLeft,
        element: <HistoryScreen />,
      },
      {
        path: '/print',
        label: 'Print',
        icon: faPrint,
        element: <PrintScreen />,
      },
    ],
  },
  {
    title: 'Draft',
    routes: [
      {
        path: SECTION_PATHS.festival,
        label: 'Festival and street',
        icon: faFlag,
        element: <FestivalScreen />,
      },
      {
        path: '/import',
        label: 'Import and export',
        icon: faFileImport,
        element: <ImportScreen />,
      },
      { path: '/plan', label: 'Plan', icon: faMap, element: <PlanScreen /> },
      createTableRoute('booths', faStore),
      createTableRoute('offerings', faUtensils),
      createTableRoute('items', faBurger),
      createTableRoute('categories', faTags),
      createTableRoute('places', faLocationDot),
      createTableRoute('crossStreets', faRoad),
      createTableRoute('areas', faTree),
      createTableRoute('events', faCalendarDays),
      createTableRoute('rides', faHorse),
      {
        path: SECTION_PATHS.halfPot,
        label: 'Half pot',
        icon: faSackDollar,
        element: <HalfPotScreen />,
      },
    ],
  },
];

export const ROUTES: DeskRoute[] = [
  ...MENU_GROUPS.flatMap(group => group.routes),
  { path: '/today/events', element: <LiveEventsScreen /> },
  { path: '/today/sold-out', element: <SoldOutScreen /> },
];
