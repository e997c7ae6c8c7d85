import { use, type ComponentType, type ReactElement } from 'react';

const screenLoaders: (() => Promise<unknown>)[] = [];

/** Unlike `React.lazy`, this does not suspend once preloaded. */
function createLazyScreen<Props extends object>(
  importScreen: () => Promise<{ default: ComponentType<Props> }>,
): ComponentType<Props> {
  let loadedModule: { default: ComponentType<Props> } | undefined;
  let pendingImport: ReturnType<typeof importScreen> | undefined;

  function loadScreen(): ReturnType<typeof importScreen> {
    pendingImport ??= importScreen().then(screenModule => {
      loadedModule = screenModule;
      return screenModule;
    });
    return pendingImport;
  }
  screenLoaders.push(loadScreen);

  return function LazyScreen(props: Props): ReactElement {
    const screenModule = loadedModule ?? use(loadScreen());
    return <screenModule.default {...props} />;
  };
}

export const ItemDetailScreen = createLazyScreen(
  () => import('../screens/ItemDetailScreen'),
);
export const MapScreen = createLazyScreen(() => import('../screens/MapScreen'));
export const FavoritesScreen = createLazyScreen(
  () => import('../screens/FavoritesScreen'),
);
export const BoothScreen = createLazyScreen(
  () => import('../screens/BoothScreen'),
);
export const ScheduleScreen = createLazyScreen(
  () => import('../screens/ScheduleScreen'),
);
export const EventDetailScreen = createLazyScreen(
  () => import('../screens/EventDetailScreen'),
);
export const RidesScreen = createLazyScreen(
  () => import('../screens/RidesScreen'),
);
export const MoreScreen = createLazyScreen(
  () => import('../screens/MoreScreen'),
);
export const SharedPlanScreen = createLazyScreen(
  () => import('../screens/SharedPlanScreen'),
);

/** Loads the screens one at a time. A failure surfaces when its screen is opened. */
export async function preloadScreens(): Promise<void> {
  for (const loadScreen of screenLoaders) {
    await loadScreen().catch(() => undefined);
  }
}
