import { FEATURE_KIND_LABELS, PLACE_KINDS } from '@boothwalk/shared/domain';
import {
  AREA_KIND_LABELS,
  CROSS_STREET_LABEL,
} from '@boothwalk/shared/domain/deskApi';
import {
  formatPosition,
  type Draft,
  type DraftRow,
  type Position,
} from '@boothwalk/shared/domain/draft';
import type { RowSummary } from '../../components';
import {
  createCheckboxField,
  createNumberField,
  createPositionField,
  createSelectField,
  createTextField,
  FieldError,
} from '../../forms';
import type { TableEditor } from './tableEditor.types';

export const LOCATION_HINT =
  'Like “beside booth 40”, “west end”, an area’s name, or coordinates.';

export function summarizePlacedRow<
  Row extends { name: string; position: Position | null },
>(row: Row, description: string, draft: Draft): RowSummary & { row: Row } {
  const { name, position } = row;
  const detail = position
    ? `${description} · ${formatPosition(position, draft)}`
    : description;
  return { row, title: name, detail, badge: !position && 'Not on the map' };
}

export const placeEditor: TableEditor<DraftRow<'places'>> = {
  title: 'Places',
  description:
    'Stages, restrooms, first aid, tickets, ATMs, water, lost and found, and where to buy the half pot.',
  listRows: draft =>
    draft.places.map(row =>
      summarizePlacedRow(row, FEATURE_KIND_LABELS[row.kind], draft),
    ),
  listFields: draft => [
    createTextField('name', 'Name'),
    createSelectField(
      'kind',
      'Kind',
      PLACE_KINDS.map(kind => [kind, FEATURE_KIND_LABELS[kind]] as const),
    ),
    createCheckboxField('accessible', 'Wheelchair accessible'),
    createPositionField(draft, LOCATION_HINT),
  ],
  checkRow(row, draft) {
    if (
      row.kind !== 'stage' &&
      draft.events.some(event => event.stageId === row.id)
    ) {
      throw new FieldError(
        'kind',
        'This stage has events, so it must stay a stage.',
      );
    }
  },
};

export const crossStreetEditor: TableEditor<DraftRow<'crossStreets'>> = {
  title: 'Cross streets',
  description: 'They divide the plan into blocks.',
  listRows: draft =>
    draft.crossStreets.map(row =>
      summarizePlacedRow(row, CROSS_STREET_LABEL, draft),
    ),
  listFields: draft => [
    createTextField('name', 'Name'),
    createPositionField(
      { ...draft, areas: [] },
      '“Beside booth 34” puts it just after that booth. Or write “west end” or “east end”.',
    ),
  ],
};

export const areaEditor: TableEditor<DraftRow<'areas'>> = {
  title: 'Areas',
  description:
    'Lawns, midways and plazas on the plan. Rides and places in an area are spread out evenly.',
  listRows: draft =>
    draft.areas.map(row =>
      summarizePlacedRow(row, AREA_KIND_LABELS[row.kind], draft),
    ),
  listFields: draft => [
    createTextField('name', 'Name'),
    createSelectField('kind', 'Kind', Object.entries(AREA_KIND_LABELS)),
    createNumberField(
      'lengthFeet',
      'Length along the street, in feet',
      'Enter a number of feet.',
    ),
    createNumberField('depthFeet', 'Depth, in feet', 'Enter a number of feet.'),
    createPositionField(
      { ...draft, areas: [] },
      '“Beside booth 40” centers it behind that booth.',
    ),
  ],
  getDefaults: () => ({ lengthFeet: 250, depthFeet: 150 }),
};
