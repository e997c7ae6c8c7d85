import fc from 'fast-check';
import { afterEach, beforeEach, expect, test, vi } from 'vitest';
import { createGuideServices, createHttpContentSource } from '.';
import {
  createFakeContentSource,
  createMemoryFileStore,
} from '../../../dev/standIns';
import { createTestBundle } from '../test/createTestBundle';
import { createTestPorts, TEST_TIME } from '../test/createTestPorts';
import {
  GOOD_SERVER,
  injectFileFaults,
  NETWORK_FAULTS,
  UNDECLARED_OVERSIZE,
} from '../test/updateFaults';

const HEIGHT = { heightIn: 44, unit: 'in', enteredValue: 44 };
/** More than one update performs. */
const MAX_FILE_OPERATIONS = 8;

beforeEach(() =>
  vi.useFakeTimers({ toFake: ['setTimeout', 'clearTimeout', 'Date'] }),
);
afterEach(() => {
  vi.useRealTimers();
  vi.unstubAllGlobals();
});

/** A phone with one favorite and a height, which talks HTTP to a scripted server. */
async function createDevice() {
  const fileContents = new Map();
  const fileFaults = { operationsLeft: Infinity, isDiskFull: false };
  const ports = createTestPorts({
    files: injectFileFaults(createMemoryFileStore(fileContents), fileFaults),
    contentSource: createHttpContentSource('https://festival.example'),
  });
  const device = {
    ports,
    fileContents,
    services: await createGuideServices(ports),
    getState: () => device.services.content.store.getState(),
    getVersion: () => device.getState().index.bundle.version,
    async relaunchApp() {
      device.services = await createGuideServices(ports);
    },
    async runUpdate(version, { network = {}, ...faults } = {}) {
      const server = { ...GOOD_SERVER, ...network };
      vi.stubGlobal('fetch', async url =>
        server[url.endsWith('manifest.json') ? 'manifest' : 'bundle'](version),
      );
      Object.assign(fileFaults, faults);
      await Promise.all([
        device.services.content.checkForUpdate(),
        vi.advanceTimersByTimeAsync(120_000),
      ]);
      Object.assign(fileFaults, {
        operationsLeft: Infinity,
        isDiskFull: false,
      });
    },
  };
  await device.services.favorites.addFavorites(['cider-5']);
  await device.services.rider.saveHeight(HEIGHT);
  return device;
}

function expectIntact(device, version) {
  expect(device.getState().index.bundle).toEqual(createTestBundle({ version }));
  expect(device.services.favorites.store.getState().favorites).toMatchObject([
    { offeringId: 'cider-5' },
  ]);
  expect(device.services.rider.store.getState().rider).toMatchObject(HEIGHT);
}

const FAULTS = [
  ...Object.entries(NETWORK_FAULTS).map(([name, network]) => [
    name,
    { network },
  ]),
  ['a full disk', { isDiskFull: true }],
];

test.each([
  ...FAULTS,
  [
    'an oversized bundle of undeclared length',
    { network: UNDECLARED_OVERSIZE },
  ],
])('survives %s, and then updates', async (_name, fault) => {
  const device = await createDevice();
  await device.runUpdate(2);
  await device.runUpdate(3, fault);
  expectIntact(device, 2);
  await device.relaunchApp();
  expectIntact(device, 2);
  await device.runUpdate(3);
  expectIntact(device, 3);
});

test.each([...Array(MAX_FILE_OPERATIONS).keys()])(
  'survives being killed after %d file operations',
  async operationsLeft => {
    const device = await createDevice();
    await device.runUpdate(2);
    await device.runUpdate(3);
    await device.runUpdate(4, { operationsLeft });
    await device.relaunchApp();
    expect([3, 4]).toContain(device.getVersion());
    await device.runUpdate(4);
    expectIntact(device, 4);
  },
);

test('falls back to the predecessor of a corrupt file, and then replaces that file', async () => {
  const device = await createDevice();
  await device.runUpdate(2);
  await device.runUpdate(3);
  device.fileContents.set('bundle-3.json', '{"version": 3');
  await device.relaunchApp();
  expectIntact(device, 2);
  await device.runUpdate(3);
  expectIntact(device, 3);
});

test('survives 1,000 mixed sequences of faults', async () => {
  const step = fc.oneof(
    fc.constantFrom(...FAULTS).map(([, fault]) => ({ type: 'fault', fault })),
    fc
      .nat(MAX_FILE_OPERATIONS)
      .map(operationsLeft => ({ type: 'kill', fault: { operationsLeft } })),
    fc.constantFrom({ type: 'good' }, { type: 'corrupt' }),
  );
  await fc.assert(
    fc.asyncProperty(
      fc.array(step, { minLength: 1, maxLength: 6 }),
      async steps => {
        const device = await createDevice();
        for (const [index, { type, fault }] of [
          ...steps,
          { type: 'good' },
        ].entries()) {
          const [before, published] = [device.getVersion(), index + 2];
          await device.runUpdate(published, fault);
          if (type === 'corrupt') {
            device.fileContents.set(`bundle-${published}.json`, '\0');
          }
          await device.relaunchApp();
          const expectedVersions = {
            good: [published],
            fault: [before],
            corrupt: [before],
            kill: [before, published],
          };
          expect(expectedVersions[type]).toContain(device.getVersion());
        }
        expectIntact(device, steps.length + 2);
      },
    ),
    { numRuns: 1000 },
  );
});

test('keeps one predecessor', async () => {
  const device = await createDevice();
  for (const version of [2, 3, 4]) {
    await device.runUpdate(version);
  }
  expect([...device.fileContents.keys()].sort()).toEqual([
    'bundle-3.json',
    'bundle-4.json',
    'last-check.json',
  ]);
});

test.each([
  [3, 5],
  [7, 7],
])(
  'with stored version %d and shipped version 5, launches with %d',
  async (stored, expected) => {
    const device = await createDevice();
    await device.runUpdate(stored);
    device.ports.loadShippedBundle = async () =>
      createTestBundle({ version: 5 });
    await device.relaunchApp();
    expect(device.getVersion()).toBe(expected);
  },
);

test('after a failed check, reports the last good one', async () => {
  const device = await createDevice();
  await device.runUpdate(1);
  await device.relaunchApp();
  await device.runUpdate(2, { network: NETWORK_FAULTS['malformed JSON'] });
  expect(device.getState()).toMatchObject({
    isOnline: false,
    checkedAt: TEST_TIME,
  });
});

test('overlapping checks share one request', async () => {
  const contentSource = createFakeContentSource();
  contentSource.publishBundle(createTestBundle({ version: 2 }), {
    delayMs: 1000,
  });
  vi.spyOn(contentSource, 'getBundle');
  const { content } = await createGuideServices(
    createTestPorts({ contentSource }),
  );
  await Promise.all([
    content.checkForUpdate(),
    content.checkForUpdate(),
    vi.advanceTimersByTimeAsync(2000),
  ]);
  expect(contentSource.getBundle).toHaveBeenCalledOnce();
  expect(content.store.getState().index.bundle.version).toBe(2);
});

test.each([
  ['manifest', 9999, 2],
  ['manifest', 10_001, 1],
  ['bundle', 119_000, 2],
  ['bundle', 120_001, 1],
])(
  'a %s that takes %d ms leaves version %d',
  async (request, delayMs, expected) => {
    const device = await createDevice();
    const respondLate = version =>
      new Promise(resolve =>
        setTimeout(resolve, delayMs, GOOD_SERVER[request](version)),
      );
    await device.runUpdate(2, { network: { [request]: respondLate } });
    expect(device.getVersion()).toBe(expected);
  },
);
