import {
  areHeightLimitsOrdered,
  getNameKey,
  type HeightLimits,
  type HeightUnit,
} from '@boothwalk/shared/domain';
import type { Draft } from '@boothwalk/shared/domain/draft';
import {
  isNoLimitText,
  NO_HEIGHT_LIMITS,
  parseHeightRule,
  parseInches,
} from '../cells/heightCell';
import {
  NOT_APPLICABLE,
  parseChoice,
  parseWholeNumber,
} from '../cells/simpleCells';
import type { ImportContext } from '../importContext';
import { SheetError, type RawRow } from '../sheet.types';
import type { TableOf } from '../sheetTable';
import { identifyPositionedRows, readPosition } from './positionReader';

const KIND_NAMES = {
  ride: ['Ride', 'kiddie ride', 'family ride', 'thrill ride'],
  game: ['Game'],
};
const LIMIT_FIELDS = ['minAlone', 'minWithAdult', 'max'] as const;

type RidesTable = TableOf<'rides'>;

function parseCredits(text: string): number | null {
  if (NOT_APPLICABLE.test(text) || /^(cash|pay at (the )?stand)$/i.test(text)) {
    return null;
  }
  return /^free$/i.test(text)
    ? 0
    : parseWholeNumber(
        text.replace(/ ?(credit|ticket|coupon)s?$/i, ''),
        0,
        1000,
      );
}

function getColumnUnit(header: string): HeightUnit {
  return /\bcm\b/i.test(header) ? 'cm' : 'in';
}

function readLimit(
  table: RidesTable,
  row: RawRow,
  field: (typeof LIMIT_FIELDS)[number],
): number | null {
  return table.parseCell(row, field, text => {
    const inches =
      /^0([.,]0+)?$/.test(text) && field !== 'max'
        ? 0
        : parseInches(text, getColumnUnit(table.getHeader(field)));
    if (inches === null && !isNoLimitText(text)) {
      throw new SheetError(`“${text}” is not a height from 20 to 96 inches.`);
    }
    return inches;
  });
}

/** The organizer's answer about a wording that is not understood. Without one, it is asked for. */
function askForLimits(
  table: RidesTable,
  row: RawRow,
  context: ImportContext,
): HeightLimits {
  const rideName = table.getName(row, 'name');
  const wording = table.getName(row, 'height');
  const questionId = JSON.stringify([rideName, wording]);
  const answer = context.options.heights?.[questionId];
  if (!answer) {
    context.findings.heightQuestions.push({
      id: questionId,
      rideName,
      wording,
    });
    const message = `The height rule of ${rideName}, “${wording}”, is not fully understood. Fill in its Min alone, Min with adult and Max.`;
    table.reportProblem('error', message, row, 'height');
  }
  return answer ?? NO_HEIGHT_LIMITS;
}

/** Combines the Height column with the limit columns. A filled Min alone overrides a wording that is not understood. */
function readLimits(
  table: RidesTable,
  row: RawRow,
  context: ImportContext,
): HeightLimits {
  const limits: HeightLimits = {
    minAloneIn: readLimit(table, row, 'minAlone'),
    minWithAdultIn: readLimit(table, row, 'minWithAdult'),
    maxIn: readLimit(table, row, 'max'),
  };
  const wording = table.getName(row, 'height');
  const rule = parseHeightRule(
    wording,
    getColumnUnit(table.getHeader('height')),
  );
  if (!rule) {
    return table.getText(row, 'minAlone') === ''
      ? askForLimits(table, row, context)
      : limits;
  }

  for (const key of ['minAloneIn', 'minWithAdultIn', 'maxIn'] as const) {
    limits[key] ??= rule[key];
    if (rule[key] !== null && rule[key] !== limits[key]) {
      table.reportProblem(
        'error',
        `“${wording}” disagrees with the row’s other heights.`,
        row,
        'height',
      );
    }
  }
  return limits;
}

export function importRides(
  table: RidesTable,
  draft: Draft,
  context: ImportContext,
): Draft {
  const previousByKey = new Map(
    draft.rides.map(ride => [getNameKey(ride.name), ride]),
  );
  const listed = table.rows.map(row => {
    const name = table.getRequiredName(row, 'name');
    const previous = previousByKey.get(getNameKey(name));
    const limits = readLimits(table, row, context);
    if (!areHeightLimitsOrdered(limits)) {
      table.reportProblem(
        'error',
        'The heights must rise from Min with adult to Min alone to Max.',
        row,
      );
    }
    const kind =
      table.parseCell(row, 'kind', text => parseChoice(text, KIND_NAMES)) ??
      previous?.kind ??
      'ride';
    if (
      kind === 'ride' &&
      [...LIMIT_FIELDS, 'height' as const].every(
        field => table.getText(row, field) === '',
      )
    ) {
      table.reportProblem(
        'warning',
        'This ride has no height, so it shows “No limit”. Write “none” if that is right.',
        row,
      );
    }
    return {
      name,
      kind,
      credits: table.hasColumn('credits')
        ? table.parseCell(row, 'credits', parseCredits)
        : (previous?.credits ?? null),
      ...limits,
      position: readPosition(table, row, draft),
    };
  });
  return {
    ...draft,
    rides: identifyPositionedRows(
      listed,
      draft.rides,
      'rides',
      context.idFactory,
    ),
  };
}
