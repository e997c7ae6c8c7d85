import {
  buildContentIndex,
  type ContentIndex,
  type LatLng,
  type MapScene,
  type Point,
} from '@boothwalk/shared/domain';
import {
  assembleBundle,
  layOutSite,
  toCoordinatesPosition,
  type Draft,
  type DraftEdit,
  type DraftRow,
} from '@boothwalk/shared/domain/draft';

const MOVABLE_TABLES = [
  'booths',
  'places',
  'rides',
  'areas',
  'crossStreets',
] as const;

type MovableTable = (typeof MOVABLE_TABLES)[number];

export interface MovableRow {
  table: MovableTable;
  row: DraftRow<MovableTable>;
  label: string;
  /** In scene coordinates. Undefined until the row has a location. */
  point: Point | undefined;
}

/** The draft as the guide would see it, even while it is unfinished. */
export function previewDraft(draft: Draft): ContentIndex {
  return buildContentIndex(
    assembleBundle(draft, layOutSite(draft), {
      version: 1,
      publishedAt: '',
      previousBundle: null,
    }),
  );
}

export function listMovableRows(draft: Draft, scene: MapScene): MovableRow[] {
  const { frame, points, areas, street } = layOutSite(draft);
  return MOVABLE_TABLES.flatMap(table =>
    draft[table].map(row => {
      const crossing = street?.crossings.find(({ id }) => id === row.id);
      const sitePoint =
        points.get(row.id) ??
        areas.get(row.id)?.center ??
        (crossing && { x: crossing.x, y: 0 });
      const label =
        'orgName' in row ? `Booth ${row.number} · ${row.orgName}` : row.name;
      return {
        table,
        row,
        label,
        point: sitePoint && scene.toPoint(frame.toLatLng(sitePoint)),
      };
    }),
  );
}

/** A booth that is dragged across the street changes sides. */
export function createMoveEdit(
  draft: Draft,
  { table, row }: MovableRow,
  coordinates: LatLng,
): DraftEdit {
  const side =
    layOutSite(draft).frame.toPoint(coordinates).y >= 0 ? 'north' : 'south';
  const changes =
    table === 'booths'
      ? { coordinates, side }
      : { position: toCoordinatesPosition(coordinates) };
  return {
    type: 'saveRow',
    table,
    expected: row,
    values: { ...row, ...changes },
  };
}
