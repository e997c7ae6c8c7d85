import { createEmptyDraft, diffDrafts } from '@boothwalk/shared/domain/draft';
import { strFromU8, unzipSync } from 'fflate';
import { expect, test } from 'vitest';
import { NOW_MS } from '../test/sheets';
import { exportWorkbook } from './export.service';
import { loadShippedRelease } from './festivalDirectory.service';
import { importSheets } from './import';

async function importWorkbook(bytes, draft) {
  return (
    await importSheets({
      files: [{ name: 'export.xlsx', bytes }],
      draft,
      previousBundle: null,
      nowMs: NOW_MS,
    })
  ).draft;
}

async function createEditedDraft() {
  const { content: draft } = await loadShippedRelease();
  Object.assign(draft.items[0], {
    name: '=HYPERLINK("x") <b>& Co</b>',
    aliases: ['Old, Name'],
  });
  Object.assign(draft.offerings[0], {
    soldOut: true,
    note: '+1 @home',
    priceCents: 0,
  });
  Object.assign(draft.booths[0], {
    coordinates: { lat: 38.412051, lng: -87.762991 },
    order: 2.5,
  });
  Object.assign(draft.events[0], {
    cancelled: true,
    originalStartAt: '2027-10-04T15:00:00Z',
    description: 'One\nTwo',
  });
  Object.assign(draft.events[1], {
    startAt: '2027-11-07T07:30:00Z',
    endAt: '2027-11-09T07:30:00Z',
  });
  Object.assign(draft.halfPot, {
    winningNumber: '0042',
    updatedAt: '2027-10-05T01:02:03Z',
  });
  draft.notices.push({
    id: 'storm',
    text: 'Rides closed',
    expiresAt: '2027-10-05T01:02:03Z',
  });
  return draft;
}

test('an export imports back unchanged', async () => {
  const draft = await createEditedDraft();
  expect(
    diffDrafts(draft, await importWorkbook(await exportWorkbook(draft), draft)),
  ).toEqual([]);
});

test('an export rebuilds the festival in an empty draft', async () => {
  const { content } = await loadShippedRelease();
  expect(
    diffDrafts(
      content,
      await importWorkbook(
        await exportWorkbook(content),
        createEmptyDraft('UTC'),
      ),
    ),
  ).toEqual([]);
});

test('an export holds no formula', async () => {
  const xml = Object.values(
    unzipSync(await exportWorkbook(await createEditedDraft())),
  )
    .map(part => strFromU8(part))
    .join('');
  expect(xml).toContain('=HYPERLINK');
  expect(xml).not.toMatch(/<f[ >]/);
});

test('the empty template changes nothing', async () => {
  const { content } = await loadShippedRelease();
  expect(await importWorkbook(await exportWorkbook(null), content)).toEqual(
    content,
  );
});
