import { formatHeightLimits } from '@boothwalk/shared/constants';
import {
  areHeightLimitsOrdered,
  formatCount,
  formatTimeRange,
  formatZoned,
  indexById,
  sortByName,
  sortEvents,
  type HeightLimits,
} from '@boothwalk/shared/domain';
import type { Draft, DraftRow } from '@boothwalk/shared/domain/draft';
import {
  assertEndAfterStart,
  createCheckboxField,
  createDateTimeField,
  createNumberField,
  createPositionField,
  createSelectField,
  createTextField,
  FieldError,
  type Field,
} from '../../forms';
import { LOCATION_HINT, summarizePlacedRow } from './siteEditors';
import type { TableEditor } from './tableEditor.types';

const RIDE_KIND_LABELS = { ride: 'Ride', game: 'Game' };
const HEIGHT_ERROR = 'Enter a number of inches, or leave it empty.';

export const HEIGHT_FIELDS = [
  createNumberField('minAloneIn', 'Min alone, in inches', HEIGHT_ERROR),
  createNumberField(
    'minWithAdultIn',
    'Min with adult, in inches',
    HEIGHT_ERROR,
    'Enter 0 if any child may ride with an adult.',
  ),
  createNumberField('maxIn', 'Max, in inches', HEIGHT_ERROR),
];

export function assertHeightsOrdered(limits: HeightLimits): void {
  if (!areHeightLimitsOrdered(limits)) {
    throw new FieldError(
      'minAloneIn',
      'The heights must rise from “with adult” to “alone” to the maximum.',
    );
  }
}

export function createStageField(draft: Draft): Field {
  const stages = draft.places.filter(place => place.kind === 'stage');
  return {
    ...createSelectField(
      'stageId',
      'Stage',
      stages.map(({ id, name }) => [id, name] as const),
    ),
    errorMessage: 'Add a stage under Places first.',
  };
}

export const eventEditor: TableEditor<DraftRow<'events'>> = {
  title: 'Schedule',
  description:
    'Times are in the festival’s time zone. During the festival, move or cancel events from Today.',
  listRows({ events, places, festival: { timeZone } }) {
    const stages = indexById(places);
    return sortEvents(events).map(row => ({
      row,
      title: row.title,
      detail: [
        formatZoned(row.startAt, timeZone, 'EEE, MMM d'),
        formatTimeRange(row, timeZone),
        stages.get(row.stageId)?.name,
      ].join(' · '),
      badge: row.cancelled ? 'Cancelled' : row.originalStartAt && 'Moved',
    }));
  },
  listFields: draft => [
    createTextField('title', 'Title'),
    createStageField(draft),
    createDateTimeField('startAt', 'Starts', draft.festival.timeZone),
    createDateTimeField('endAt', 'Ends', draft.festival.timeZone),
    createTextField('description', 'Description', {
      control: 'textarea',
      hint: 'What it is, and why to go.',
    }),
    createCheckboxField('cancelled', 'Cancelled'),
  ],
  checkRow: row => assertEndAfterStart(row.startAt, row.endAt),
};

export const rideEditor: TableEditor<DraftRow<'rides'>> = {
  title: 'Rides',
  description: 'Rides and games, with their credits and height limits.',
  listRows: draft =>
    sortByName(draft.rides, ride => ride).map(row => {
      const description = `${RIDE_KIND_LABELS[row.kind]} · ${formatHeightLimits(row, 'in')}`;
      return {
        ...summarizePlacedRow(row, description, draft),
        value:
          row.credits === null ? undefined : formatCount(row.credits, 'credit'),
      };
    }),
  listFields: draft => [
    createTextField('name', 'Name'),
    createSelectField('kind', 'Kind', Object.entries(RIDE_KIND_LABELS)),
    createNumberField(
      'credits',
      'Credits',
      'Enter a whole number.',
      'Leave empty for “Pay at the stand”.',
    ),
    ...HEIGHT_FIELDS,
    createPositionField(draft, LOCATION_HINT),
  ],
  checkRow: assertHeightsOrdered,
};
