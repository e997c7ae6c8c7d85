import { groupBy } from '../collections';
import { areHeightLimitsOrdered } from '../content';
import { formatDistance, getDistanceMeters } from '../geo';
import { formatCount } from '../text';
import type { Draft, DraftProblem } from './draft.schema';
import { MAX_SITE_RADIUS_METERS, type SiteLayout } from './siteLayout';

const MIN_STREET_METERS = 15;
const MAX_LISTED_NAMES = 5;

function createError(section: keyof Draft, message: string): DraftProblem {
  return { severity: 'error', section, message };
}

/** "A, B, C, D, E and 7 more" */
export function formatNameList(names: readonly (string | number)[]): string {
  const listed = names.slice(0, MAX_LISTED_NAMES).join(', ');
  const remainingCount = names.length - MAX_LISTED_NAMES;
  return remainingCount > 0 ? `${listed} and ${remainingCount} more` : listed;
}

/** One problem that lists `names`, or none if there are no names. */
function reportNames(
  severity: DraftProblem['severity'],
  section: keyof Draft,
  names: readonly string[],
  explanation: string,
): DraftProblem[] {
  return names.length === 0
    ? []
    : [
        {
          severity,
          section,
          message: `${explanation}: ${formatNameList(names)}.`,
        },
      ];
}

function findStreetProblems(draft: Draft, layout: SiteLayout): DraftProblem[] {
  const { westEnd, eastEnd } = draft.street;
  if (!westEnd || !eastEnd) {
    const needsStreet =
      layout.points.size === 0 ||
      draft.booths.some(booth => !booth.coordinates);
    const message =
      'Set the street’s west end and east end, or give every booth a latitude and longitude.';
    return needsStreet ? [createError('street', message)] : [];
  }
  if (!layout.street) {
    const message =
      'The booths are more than 5 miles from the street, so the plan is drawn without it.';
    return [{ severity: 'warning', section: 'street', message }];
  }
  const meters = getDistanceMeters(westEnd, eastEnd);
  if (meters < MIN_STREET_METERS || meters > MAX_SITE_RADIUS_METERS) {
    return [
      createError(
        'street',
        `The street’s ends are ${formatDistance(meters)} apart. Check their coordinates.`,
      ),
    ];
  }
  return westEnd.lng > eastEnd.lng
    ? [
        createError(
          'street',
          'The west end is east of the east end. Swap the two.',
        ),
      ]
    : [];
}

function findBoothProblems({ booths }: Draft): DraftProblem[] {
  const repeatedNumbers = [...groupBy(booths, booth => booth.number)]
    .filter(([, rows]) => rows.length > 1)
    .map(([boothNumber]) => boothNumber);
  const sidelessNumbers = booths
    .filter(booth => !booth.side && !booth.coordinates)
    .map(booth => booth.number);
  return [
    ...reportNames(
      'error',
      'booths',
      repeatedNumbers,
      'These numbers belong to more than one booth',
    ),
    ...reportNames(
      'error',
      'booths',
      sidelessNumbers,
      'These booths need a side of the street, north or south',
    ),
  ];
}

function findDistantRows(
  draft: Draft,
  { points, areas }: SiteLayout,
): DraftProblem[] {
  return (['booths', 'places', 'rides', 'areas'] as const).flatMap(table => {
    const names = draft[table].flatMap(row => {
      const point = points.get(row.id) ?? areas.get(row.id)?.center;
      const isDistant =
        point && Math.hypot(point.x, point.y) > MAX_SITE_RADIUS_METERS;
      return isDistant
        ? ['name' in row ? row.name : `booth ${row.number}`]
        : [];
    });
    const explanation =
      'Check the coordinates of these, which are more than 5 miles from the festival';
    return reportNames('error', table, names, explanation);
  });
}

function findUnplacedRows(draft: Draft, layout: SiteLayout): DraftProblem[] {
  const crossingIds =
    layout.street?.crossings.map(crossing => crossing.id) ?? [];
  const placedIds = new Set([
    ...layout.points.keys(),
    ...layout.areas.keys(),
    ...crossingIds,
  ]);
  const stageIds = new Set(draft.events.map(event => event.stageId));
  const unplacedStageNames = draft.places
    .filter(({ id }) => !placedIds.has(id) && stageIds.has(id))
    .map(place => place.name);
  return [
    ...reportNames(
      'warning',
      'places',
      unplacedStageNames,
      'These stages show at the festival’s center until they have a location',
    ),
    ...(['places', 'rides', 'areas', 'crossStreets'] as const).flatMap(
      table => {
        const names = draft[table]
          .filter(({ id }) => !placedIds.has(id) && !stageIds.has(id))
          .map(row => row.name);
        return reportNames(
          'warning',
          table,
          names,
          'These are left off the map until they have a location',
        );
      },
    ),
  ];
}

function findContentProblems({
  events,
  rides,
  items,
  offerings,
  halfPot,
}: Draft): DraftProblem[] {
  const reversedTitles = events
    .filter(event => Date.parse(event.endAt) <= Date.parse(event.startAt))
    .map(event => event.title);
  const unorderedNames = rides
    .filter(ride => !areHeightLimitsOrdered(ride))
    .map(ride => ride.name);
  const soldItemIds = new Set(offerings.map(offering => offering.itemId));
  const uncategorizedNames = items
    .filter(item => item.categoryId === null && soldItemIds.has(item.id))
    .map(item => item.name);
  const isHalfPotReversed =
    halfPot && Date.parse(halfPot.drawingAt) <= Date.parse(halfPot.salesOpenAt);
  return [
    ...reportNames(
      'error',
      'events',
      reversedTitles,
      'These events must end after they start',
    ),
    ...reportNames(
      'error',
      'rides',
      unorderedNames,
      'The heights must rise from “with adult” to “alone” to the maximum on these rides',
    ),
    ...(isHalfPotReversed
      ? [
          createError(
            'halfPot',
            'The half-pot drawing must come after sales open.',
          ),
        ]
      : []),
    ...reportNames(
      'warning',
      'items',
      uncategorizedNames,
      `${formatCount(uncategorizedNames.length, 'item')} without a category will show under “Other”`,
    ),
  ];
}

export function findDraftProblems(
  draft: Draft,
  layout: SiteLayout,
): DraftProblem[] {
  const streetProblems = findStreetProblems(draft, layout);
  const hasStreetError = streetProblems.some(
    problem => problem.severity === 'error',
  );
  return [
    ...streetProblems,
    ...findBoothProblems(draft),
    ...findContentProblems(draft),
    // With a wrong street, every position is wrong too.
    ...(hasStreetError
      ? []
      : [
          ...findDistantRows(draft, layout),
          ...findUnplacedRows(draft, layout),
        ]),
  ];
}
