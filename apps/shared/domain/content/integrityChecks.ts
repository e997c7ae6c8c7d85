import type {
  ContentBundle,
  ContentProblem,
  LatLng,
  Ride,
} from './content.types';

const TABLE_NAMES = [
  'categories',
  'booths',
  'menuItems',
  'offerings',
  'mapFeatures',
  'events',
  'rides',
  'retiredOfferings',
  'notices',
] as const;

function collectIds(rows: readonly { id: string }[]): Set<string> {
  return new Set(rows.map(row => row.id));
}

function findDuplicateIds(bundle: ContentBundle): ContentProblem[] {
  const problems: ContentProblem[] = [];
  for (const tableName of TABLE_NAMES) {
    const seenIds = new Set<string>();
    bundle[tableName]?.forEach(({ id }, rowIndex) => {
      if (seenIds.has(id)) {
        problems.push({
          code: 'duplicateId',
          path: [tableName, rowIndex, 'id'],
          message: `Duplicate id "${id}"`,
        });
      }
      seenIds.add(id);
    });
  }
  return problems;
}

function findDanglingReferences(bundle: ContentBundle): ContentProblem[] {
  const problems: ContentProblem[] = [];

  function checkColumn<
    Key extends string,
    Row extends Record<Key, string | null>,
  >(
    tableName: string,
    rows: readonly Row[],
    key: Key,
    getTargetIds: (row: Row) => Set<string> | undefined,
  ): void {
    rows.forEach((row, rowIndex) => {
      const targetId = row[key];
      const targetIds = getTargetIds(row);
      if (targetId !== null && targetIds && !targetIds.has(targetId)) {
        problems.push({
          code: 'danglingReference',
          path: [tableName, rowIndex, key],
          message: `${key} "${targetId}" refers to no row`,
        });
      }
    });
  }

  const { menuItems, offerings, events, rides, mapFeatures } = bundle;
  const categoryIds = collectIds(bundle.categories);
  const boothIds = collectIds(bundle.booths);
  const itemIds = collectIds(menuItems);
  const featureIds = collectIds(mapFeatures);
  const targetIdsByFeatureKind = new Map([
    ['booth', boothIds],
    ['ride', collectIds(rides)],
  ]);

  checkColumn('menuItems', menuItems, 'categoryId', () => categoryIds);
  checkColumn('offerings', offerings, 'itemId', () => itemIds);
  checkColumn('offerings', offerings, 'boothId', () => boothIds);
  checkColumn('events', events, 'stageId', () => featureIds);
  checkColumn('rides', rides, 'featureId', () => featureIds);
  checkColumn('mapFeatures', mapFeatures, 'refId', feature =>
    targetIdsByFeatureKind.get(feature.kind),
  );
  return problems;
}

function findPointsOutOfBounds(bundle: ContentBundle): ContentProblem[] {
  const { north, south, east, west } = bundle.bounds;
  if (north <= south || east <= west) {
    const message = 'bounds must have north > south and east > west';
    return [{ code: 'outOfBounds', path: ['bounds'], message }];
  }

  const problems: ContentProblem[] = [];
  function checkPoint({ lat, lng }: LatLng, ...path: PropertyKey[]): void {
    if (lat > north || lat < south || lng > east || lng < west) {
      const message = `Point (${lat}, ${lng}) is outside bounds`;
      problems.push({ code: 'outOfBounds', path, message });
    }
  }
  checkPoint(bundle.festivalCenter, 'festivalCenter');
  for (const tableName of ['booths', 'mapFeatures'] as const) {
    bundle[tableName].forEach((row, rowIndex) =>
      checkPoint(row, tableName, rowIndex),
    );
  }
  return problems;
}

function findReversedIntervals(bundle: ContentBundle): ContentProblem[] {
  const problems: ContentProblem[] = [];
  function checkInterval(
    start: string,
    end: string,
    ...path: PropertyKey[]
  ): void {
    if (Date.parse(end) <= Date.parse(start)) {
      const message = `End ${end} is not after start ${start}`;
      problems.push({ code: 'endNotAfterStart', path, message });
    }
  }

  const { events, halfPot } = bundle;
  events.forEach(({ startAt, endAt }, rowIndex) =>
    checkInterval(startAt, endAt, 'events', rowIndex, 'endAt'),
  );
  if (halfPot) {
    checkInterval(
      halfPot.salesOpenAt,
      halfPot.drawingAt,
      'halfPot',
      'drawingAt',
    );
    halfPot.salesWindows?.forEach(({ startAt, endAt }, rowIndex) =>
      checkInterval(startAt, endAt, 'halfPot', 'salesWindows', rowIndex),
    );
  }
  return problems;
}

/** True when minWithAdultIn <= minAloneIn <= maxIn, skipping null limits. */
export function areHeightLimitsOrdered(
  ride: Pick<Ride, 'minWithAdultIn' | 'minAloneIn' | 'maxIn'>,
): boolean {
  const limits = [ride.minWithAdultIn, ride.minAloneIn, ride.maxIn].filter(
    limit => limit !== null,
  );
  return limits.every((limit, index) => limit >= (limits[index - 1] ?? 0));
}

function findUnorderedHeights(bundle: ContentBundle): ContentProblem[] {
  const problems: ContentProblem[] = [];
  bundle.rides.forEach((ride, rowIndex) => {
    if (!areHeightLimitsOrdered(ride)) {
      problems.push({
        code: 'heightsOutOfOrder',
        path: ['rides', rowIndex],
        message: `Expected minWithAdultIn (${ride.minWithAdultIn}) <= minAloneIn (${ride.minAloneIn}) <= maxIn (${ride.maxIn})`,
      });
    }
  });
  return problems;
}

/** Checks the rules that span several fields or rows of a well-shaped bundle. */
export function findIntegrityProblems(bundle: ContentBundle): ContentProblem[] {
  return [
    ...findDuplicateIds(bundle),
    ...findDanglingReferences(bundle),
    ...findPointsOutOfBounds(bundle),
    ...findReversedIntervals(bundle),
    ...findUnorderedHeights(bundle),
  ];
}
