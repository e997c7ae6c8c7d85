import {
  convertWallTimeToTimestamp,
  DAY_MS,
  FEATURE_KIND_LABELS,
  formatDollars,
  formatZoned,
  HOUR_MS,
  indexById,
} from '@boothwalk/shared/domain';
import {
  AREA_KIND_LABELS,
  CROSS_STREET_LABEL,
  SHEET_KINDS,
  SHEETS,
  type SheetField,
  type SheetKind,
} from '@boothwalk/shared/domain/deskApi';
import {
  formatCoordinates,
  formatPosition,
  type Draft,
  type Position,
} from '@boothwalk/shared/domain/draft';
import { getFieldLabel } from './import/sheetDetection';

type CellValue = string | number | null | undefined;
type SheetRecords = {
  [Kind in SheetKind]: Partial<Record<SheetField<Kind>, CellValue>>[];
};

/** Fields that the importer accepts as another way to say what other columns say. */
const ALTERNATIVE_FIELDS: Partial<Record<SheetKind, string[]>> = {
  menu: ['wholeMenu', 'organization', 'side', 'latitude', 'longitude'],
  schedule: ['endDate', 'latitude', 'longitude'],
};
const WIDE_FIELDS = [
  'name',
  'organization',
  'item',
  'title',
  'description',
  'note',
  'tags',
  'text',
];

function formatFlag(flag: boolean | undefined): string | null {
  return flag ? 'yes' : null;
}

function formatAmount(cents: number | null): string | null {
  return cents === null ? null : formatDollars(cents);
}

/** A time that "7:00 PM" would not give back, as in the hour that a clock change repeats, is written in full. */
function formatDateTime(
  timestamp: string | undefined,
  timeZone: string,
  pattern = 'MMM d, y h:mm a',
): string | null {
  if (timestamp === undefined) {
    return null;
  }
  const wallTime = formatZoned(timestamp, timeZone, "yyyy-MM-dd'T'HH:mm");
  const isExact =
    Date.parse(convertWallTimeToTimestamp(wallTime, timeZone)) ===
    Date.parse(timestamp);
  return isExact ? formatZoned(timestamp, timeZone, pattern) : timestamp;
}

function formatRange(
  { startAt, endAt }: { startAt: string; endAt: string },
  timeZone: string,
): SheetRecords['salesHours'][number] {
  const isUnderOneDay =
    Date.parse(endAt) - Date.parse(startAt) < DAY_MS - HOUR_MS;
  return {
    date: formatZoned(startAt, timeZone, 'MMM d, y'),
    start: formatDateTime(startAt, timeZone, 'h:mm a'),
    end: formatDateTime(endAt, timeZone, isUnderOneDay ? 'h:mm a' : undefined),
  };
}

function listRecords(draft: Draft): SheetRecords {
  const { festival, street, halfPot } = draft;
  const { timeZone } = festival;
  const booths = indexById(draft.booths);
  const items = indexById(draft.items);
  const names = new Map(
    [...draft.categories, ...draft.areas, ...draft.places].map(
      ({ id, name }) => [id, name],
    ),
  );

  function getPositionCells(
    position: Position | null,
  ): SheetRecords['places'][number] {
    return position?.type === 'coordinates'
      ? { latitude: String(position.lat), longitude: String(position.lng) }
      : { location: position && formatPosition(position, draft) };
  }

  return {
    festival: [
      {
        ...festival,
        creditPrice: formatAmount(festival.creditPriceCents),
        isFictional: formatFlag(festival.isFictional),
        street: street.name,
        westEnd: street.westEnd && formatCoordinates(street.westEnd),
        eastEnd: street.eastEnd && formatCoordinates(street.eastEnd),
        firstBoothEnd: street.firstBoothEnd,
      },
    ],
    categories: draft.categories.toSorted(
      (left, right) => left.sortIndex - right.sortIndex,
    ),
    booths: draft.booths.map(
      ({ number, orgName, side, order, coordinates, cashOnly }) => ({
        booth: number,
        organization: orgName,
        side,
        order,
        cashOnly: formatFlag(cashOnly),
        ...getPositionCells(
          coordinates && { type: 'coordinates', ...coordinates },
        ),
      }),
    ),
    layout: [
      ...draft.crossStreets.map(({ name, position }) => ({
        ...getPositionCells(position),
        name,
        kind: CROSS_STREET_LABEL,
      })),
      ...draft.areas.map(area => ({
        ...getPositionCells(area.position),
        name: area.name,
        kind: AREA_KIND_LABELS[area.kind],
        length: area.lengthFeet,
        depth: area.depthFeet,
      })),
    ],
    places: draft.places.map(place => ({
      ...getPositionCells(place.position),
      name: place.name,
      kind: FEATURE_KIND_LABELS[place.kind],
      accessible: formatFlag(place.accessible),
    })),
    menu: draft.offerings.map(offering => {
      const item = items.get(offering.itemId);
      return {
        booth: booths.get(offering.boothId)?.number,
        item: item?.name,
        category: names.get(item?.categoryId ?? ''),
        price: formatAmount(offering.priceCents),
        note: offering.note,
        tags: item?.tags.join(', '),
        soldOut: formatFlag(offering.soldOut),
        earlierNames: item?.aliases.join('; '),
      };
    }),
    schedule: draft.events.map(event => ({
      title: event.title,
      stage: names.get(event.stageId),
      ...formatRange(event, timeZone),
      description: event.description,
      cancelled: formatFlag(event.cancelled),
      movedFrom: formatDateTime(event.originalStartAt, timeZone),
    })),
    rides: draft.rides.map(ride => ({
      ...getPositionCells(ride.position),
      name: ride.name,
      kind: ride.kind,
      credits: ride.credits,
      minAlone: ride.minAloneIn,
      minWithAdult: ride.minWithAdultIn,
      max: ride.maxIn,
    })),
    halfPot: halfPot
      ? [
          {
            total: formatDollars(halfPot.totalCents),
            totalUpdated: formatDateTime(halfPot.updatedAt, timeZone),
            salesOpen: formatDateTime(halfPot.salesOpenAt, timeZone),
            drawing: formatDateTime(halfPot.drawingAt, timeZone),
            rules: halfPot.rulesText,
            winnerShare:
              halfPot.winnerSharePercent && `${halfPot.winnerSharePercent}%`,
            winningNumber: halfPot.winningNumber,
            claimDeadline: formatDateTime(halfPot.claimDeadlineAt, timeZone),
          },
        ]
      : [],
    salesHours:
      halfPot?.salesWindows?.map(window => formatRange(window, timeZone)) ?? [],
    notices: draft.notices.map(({ text, expiresAt }) => ({
      text,
      expires: formatDateTime(expiresAt, timeZone),
    })),
  };
}

function listFields(kind: SheetKind): string[] {
  return Object.keys(SHEETS[kind].fields).filter(
    field => !ALTERNATIVE_FIELDS[kind]?.includes(field),
  );
}

function buildRows(
  kind: SheetKind,
  records: Record<string, CellValue>[],
): CellValue[][] {
  const fields = listFields(kind);
  if (SHEETS[kind].layout === 'settings') {
    return [
      ['Setting', 'Value'],
      ...fields.map(field => [getFieldLabel(kind, field), records[0]?.[field]]),
    ];
  }
  return [
    fields.map(field => getFieldLabel(kind, field)),
    ...records.map(record => fields.map(field => record[field])),
  ];
}

function getColumnWidths(kind: SheetKind): number[] {
  return SHEETS[kind].layout === 'settings'
    ? [26, 50]
    : listFields(kind).map(field => (WIDE_FIELDS.includes(field) ? 40 : 16));
}

/**
 * A workbook with one tab for each sheet, which imports back unchanged. A null `draft` gives
 * the empty template. Text is written as string cells, so it is never read as a formula.
 */
export async function exportWorkbook(draft: Draft | null): Promise<Buffer> {
  const { default: writeExcelFile } = await import('write-excel-file/node');
  const records = draft && listRecords(draft);
  const tabs = SHEET_KINDS.map(kind => ({
    sheet: SHEETS[kind].names[0],
    stickyRowsCount: 1,
    columns: getColumnWidths(kind).map(width => ({ width })),
    data: buildRows(kind, records?.[kind] ?? []).map((cells, rowIndex) =>
      cells.map(value => ({
        value: value ?? undefined,
        fontWeight: rowIndex === 0 ? ('bold' as const) : undefined,
      })),
    ),
  }));
  return writeExcelFile(tabs).toBuffer();
}

export function createCsvTemplate(kind: SheetKind): string {
  return buildRows(kind, [])
    .map(cells => `${cells.join(',')}\r\n`)
    .join('');
}
