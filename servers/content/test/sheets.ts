import { createEmptyDraft } from '@boothwalk/shared/domain/draft';
import { importSheets } from '../services/import';

export const NOW_MS = Date.parse('2027-09-01T12:00:00Z');

const SITE_SHEETS = {
  festival:
    'Setting,Value\nName,Harvest Fair\nTime zone,America/Chicago\nWest end,"38, -87.603"\nEast end,"38, -87.597"',
  booths:
    'Booth,Organization,Side\n12,Rotary Club,North\n13,Band Boosters,South\n112C,Garden Society,North',
};

/** Imports CSV texts, keyed by file name, after the festival and booth sheets. */
export function importTexts(texts, overrides = {}) {
  const files = Object.entries({ ...SITE_SHEETS, ...texts })
    .filter(([, text]) => text !== undefined)
    .map(([name, text]) => ({
      name: name.includes('.') ? name : `${name}.csv`,
      bytes: Buffer.from(text),
    }));
  return importSheets({
    files,
    draft: createEmptyDraft('UTC'),
    previousBundle: null,
    nowMs: NOW_MS,
    ...overrides,
  });
}

/** "12 Corn Dog 400" for each offering. */
export function listOfferings({ offerings, booths, items }) {
  return offerings.map(({ boothId, itemId, priceCents, note }) =>
    [
      booths.find(({ id }) => id === boothId).number,
      items.find(({ id }) => id === itemId).name,
      priceCents,
      note,
    ]
      .filter(part => part !== null)
      .join(' '),
  );
}

export function listErrors({ problems }) {
  return problems.filter(problem => problem.severity === 'error');
}
