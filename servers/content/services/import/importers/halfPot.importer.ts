import { formatTimestamp } from '@boothwalk/shared/domain';
import type { Draft } from '@boothwalk/shared/domain/draft';
import { parseAmount, parseDecimal } from '../cells/simpleCells';
import type { ImportContext } from '../importContext';
import { SheetError } from '../sheet.types';
import type { TableOf } from '../sheetTable';
import { createTimeReader } from './timeReader';

/** A workbook stores 50% as 0.5. */
function parsePercent(text: string): number {
  const value = parseDecimal(text.replace(/ ?%$/, ''));
  const percent =
    value <= 1 && !text.endsWith('%')
      ? Math.round(value * 10_000) / 100
      : value;
  if (percent <= 0 || percent > 100) {
    throw new SheetError(`“${text}” is not a share between 0% and 100%.`);
  }
  return percent;
}

export function importHalfPot(
  table: TableOf<'halfPot'>,
  draft: Draft,
  { nowMs }: ImportContext,
): Draft {
  const [row = { rowNumber: 0, cells: [] }] = table.rows;
  const { readTimestamp } = createTimeReader(
    table,
    ['salesOpen', 'drawing', 'totalUpdated', 'claimDeadline'],
    draft,
    nowMs,
  );
  const salesOpenAt =
    table.getRequiredName(row, 'salesOpen') && readTimestamp(row, 'salesOpen');
  const drawingAt =
    table.getRequiredName(row, 'drawing') && readTimestamp(row, 'drawing');
  const isSameRaffle =
    draft.halfPot?.salesOpenAt.slice(0, 4) === salesOpenAt?.slice(0, 4);
  const previous = isSameRaffle ? draft.halfPot : null;

  const totalCents =
    table.parseCell(row, 'total', parseAmount) ?? previous?.totalCents ?? 0;
  const details = {
    totalCents,
    updatedAt:
      readTimestamp(row, 'totalUpdated') ??
      (previous?.totalCents === totalCents
        ? previous.updatedAt
        : formatTimestamp(nowMs)),
    rulesText: table.getText(row, 'rules'),
    salesWindows: previous?.salesWindows,
    winnerSharePercent:
      table.parseCell(row, 'winnerShare', parsePercent) ?? undefined,
    winningNumber: table.getName(row, 'winningNumber') || undefined,
    claimDeadlineAt: readTimestamp(row, 'claimDeadline') ?? undefined,
  };
  return salesOpenAt && drawingAt
    ? { ...draft, halfPot: { ...details, salesOpenAt, drawingAt } }
    : draft;
}

export function importSalesHours(
  table: TableOf<'salesHours'>,
  draft: Draft,
  { nowMs }: ImportContext,
): Draft {
  const { readTimeRange } = createTimeReader(
    table,
    ['date', 'start', 'end'],
    draft,
    nowMs,
  );
  const salesWindows = table.rows.flatMap(row => {
    const range = readTimeRange(row);
    if (range?.endAt === null) {
      table.reportProblem('error', 'Sales need an end time.', row, 'end');
    }
    return range?.endAt ? [{ startAt: range.startAt, endAt: range.endAt }] : [];
  });
  if (!draft.halfPot) {
    table.reportProblem(
      'error',
      'Sales hours need a half pot. Fill in the Half pot sheet too.',
    );
    return draft;
  }
  return { ...draft, halfPot: { ...draft.halfPot, salesWindows } };
}
