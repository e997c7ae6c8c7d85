import { EditConflictError } from '@boothwalk/shared/domain/draft';
import { spawnSync } from 'node:child_process';
import path from 'node:path';
import { beforeEach, describe, expect, test, vi } from 'vitest';
import { FESTIVAL_DIRECTORY } from '../paths.constants';
import {
  createTemporaryDirectory,
  createTestContext,
  setTotal,
} from '../test/services';
import { loadSheetDirectory } from './import';

let services;
let shipped;

beforeEach(async () => {
  ({ services } = await createTestContext());
  shipped = services.publisher.getLiveRelease().content;
});

function getLiveBundle() {
  return services.publisher.getLiveRelease().bundle;
}

function editFirstRow(table, changes) {
  const [row] = services.drafts.getDraft().content[table];
  services.drafts.applyEdits([
    { type: 'saveRow', table, expected: row, values: { ...row, ...changes } },
  ]);
}

function publishDraft() {
  return services.publisher.publishDraft(
    services.drafts.getDraft().revision,
    'pat',
  );
}

function publishChange(request) {
  return services.liveChanges.publishChange(request, 'sam');
}

const NEW_SLOT = {
  startAt: '2027-10-04T18:00:00Z',
  endAt: '2027-10-04T18:30:00Z',
};

function moveFirstEvent() {
  const { id, startAt, endAt, stageId } = shipped.events[0];
  return publishChange({
    type: 'moveEvent',
    eventId: id,
    slot: { ...NEW_SLOT, stageId },
    expectedSlot: { startAt, endAt, stageId },
  });
}

async function importShippedSheets() {
  const job = services.importJobs.startJob(
    'pat',
    await loadSheetDirectory(FESTIVAL_DIRECTORY),
    {},
  );
  await vi.waitUntil(() => job.preview, { timeout: 25_000 });
  services.importJobs.applyJob('pat', job.id);
}

describe('versions', () => {
  test('an empty database starts at the shipped version', () => {
    expect(getLiveBundle().version).toBe(1);
  });

  test('follow the clock, and always rise', () => {
    const startSeconds = Math.floor(Date.now() / 1000);
    const first = setTotal(services, 3_000_000).version;
    expect(first).toBeGreaterThanOrEqual(startSeconds);
    expect(setTotal(services, 3_100_000).version).toBeGreaterThan(first);
  });
});

describe('live changes', () => {
  test('never carry the draft with them', () => {
    editFirstRow('booths', { orgName: 'Unfinished' });
    setTotal(services, 3_000_000);
    expect(JSON.stringify(getLiveBundle())).not.toContain('Unfinished');
  });

  test.each([
    ['an older draft', publishDraft],
    ['a restore', () => services.publisher.restoreRelease(1, 'pat')],
    ['an import in the desk', () => importShippedSheets().then(publishDraft)],
    [
      'a publish by command',
      () => services.publisher.publishImport(shipped, 'pat'),
    ],
  ])('survive %s', async (_description, publishOlderContent) => {
    editFirstRow('booths', { cashOnly: true });
    setTotal(services, 3_000_000);
    moveFirstEvent();
    publishChange({
      type: 'setCancelled',
      eventId: shipped.events[1].id,
      cancelled: true,
    });
    publishChange({
      type: 'setSoldOut',
      offeringId: shipped.offerings[0].id,
      soldOut: true,
    });
    publishChange({
      type: 'postNotice',
      text: 'Lightning',
      expiresAt: '2099-01-01T00:00:00Z',
    });
    publishChange({ type: 'setResult', winningNumber: '0042' });
    await publishOlderContent();

    const { halfPot, events, offerings, notices } = getLiveBundle();
    expect(halfPot).toMatchObject({
      totalCents: 3_000_000,
      winningNumber: '0042',
    });
    expect(events.slice(0, 2)).toMatchObject([
      { ...NEW_SLOT, originalStartAt: shipped.events[0].startAt },
      { cancelled: true },
    ]);
    expect(offerings[0].soldOut).toBe(true);
    expect(notices).toMatchObject([{ text: 'Lightning' }]);
  });

  test('give way to a later edit of the same field', () => {
    moveFirstEvent();
    editFirstRow('events', { endAt: '2027-10-04T20:00:00Z' });
    publishDraft();
    expect(getLiveBundle().events[0].endAt).toBe('2027-10-04T20:00:00Z');
  });

  test('keep a later edit of the same field through a restore', () => {
    moveFirstEvent();
    editFirstRow('events', { endAt: '2027-10-04T20:00:00Z' });
    publishDraft();
    services.publisher.restoreRelease(1, 'pat');
    expect(getLiveBundle().events[0]).toMatchObject({
      ...NEW_SLOT,
      endAt: '2027-10-04T20:00:00Z',
    });
  });

  test('come back with a restore after next year was published by mistake', () => {
    setTotal(services, 3_000_000);
    services.drafts.resetDraft({
      mode: 'nextYear',
      revision: services.drafts.getDraft().revision,
    });
    publishDraft();
    services.publisher.restoreRelease(1, 'pat');
    expect(getLiveBundle().halfPot.totalCents).toBe(3_000_000);
  });

  test('leave an event on the stage that the draft gave it', () => {
    const { id: stageId } = shipped.places.find(
      ({ id, kind }) => kind === 'stage' && id !== shipped.events[0].stageId,
    );
    editFirstRow('events', { stageId });
    moveFirstEvent();
    expect(services.drafts.getDraft().content.events[0]).toMatchObject({
      ...NEW_SLOT,
      stageId,
    });
  });

  test('are refused when someone else got there first', () => {
    moveFirstEvent();
    expect(moveFirstEvent).toThrow(EditConflictError);
  });

  test('do not carry into next year', async () => {
    setTotal(services, 3_000_000);
    services.drafts.resetDraft({
      mode: 'nextYear',
      revision: services.drafts.getDraft().revision,
    });
    await importShippedSheets();
    expect(services.drafts.getDraft().content.halfPot.totalCents).toBe(
      2_500_000,
    );
  });
});

describe('undo', () => {
  test('reverts one change by itself', () => {
    const { version } = moveFirstEvent();
    setTotal(services, 3_000_000);
    services.liveChanges.undoChange(version, 'pat');
    expect(getLiveBundle().events).toEqual(shipped.events);
    expect(getLiveBundle().halfPot.totalCents).toBe(3_000_000);
  });

  test('of an older total leaves the newer one, and is skipped when that is undone', () => {
    const [older, newer] = [
      setTotal(services, 90_000_000),
      setTotal(services, 3_000_000),
    ];
    services.liveChanges.undoChange(older.version, 'pat');
    expect(getLiveBundle().halfPot.totalCents).toBe(3_000_000);
    services.liveChanges.undoChange(newer.version, 'pat');
    expect(getLiveBundle().halfPot.totalCents).toBe(2_500_000);
  });

  test('is not reverted by restoring the mistaken release', () => {
    const { version } = setTotal(services, 90_000_000);
    services.liveChanges.undoChange(version, 'pat');
    services.publisher.restoreRelease(version, 'pat');
    expect(getLiveBundle().halfPot.totalCents).toBe(2_500_000);
  });
});

describe('the draft', () => {
  test('is not published if it changed after the review', () => {
    const { revision } = services.drafts.reviewDraft();
    editFirstRow('booths', { orgName: 'Unreviewed' });
    expect(() => services.publisher.publishDraft(revision, 'pat')).toThrow(
      /changed after you opened/,
    );
  });

  test('is not published if the app would reject it', () => {
    editFirstRow('rides', { maxIn: 30 });
    expect(publishDraft).toThrow(/Giant Wheel/);
    expect(getLiveBundle().version).toBe(1);
  });

  test('keeps the street and the booths for next year', () => {
    const { content } = services.drafts.resetDraft({
      mode: 'nextYear',
      revision: 1,
    });
    expect(content).toMatchObject({
      street: shipped.street,
      booths: shipped.booths,
      events: [],
      offerings: [],
      halfPot: null,
    });
  });

  test('keeps its edits through a restore', () => {
    editFirstRow('booths', { orgName: 'Unfinished' });
    services.publisher.restoreRelease(1, 'sam');
    expect(services.drafts.getDraft().content.booths[0].orgName).toBe(
      'Unfinished',
    );
  });
});

test.each([
  ['before', 2_500_000, 1],
  ['after', 3_000_000, 2],
])(
  'a process killed just %s the commit leaves a whole release',
  async (moment, totalCents, releaseCount) => {
    const databasePath = path.join(createTemporaryDirectory(), 'content.db');
    const scriptPath = path.join(
      import.meta.dirname,
      '../test/killDuringPublish.ts',
    );
    expect(
      spawnSync(process.execPath, [
        '--import',
        'tsx',
        scriptPath,
        databasePath,
        moment,
      ]).signal,
    ).toBe('SIGKILL');

    ({ services } = await createTestContext(databasePath));
    expect(getLiveBundle().halfPot.totalCents).toBe(totalCents);
    expect(services.drafts.getDraft().content.halfPot.totalCents).toBe(
      totalCents,
    );
    expect(services.publisher.listHistory()).toHaveLength(releaseCount);
  },
);
