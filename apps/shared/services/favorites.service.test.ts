import fc from 'fast-check';
import { expect, test, vi } from 'vitest';
import { createFavoritesService, FAVORITES_STORAGE_KEY } from '.';
import { createTestPorts } from '../test/createTestPorts';

function listIds(service) {
  return service.store
    .getState()
    .favorites.map(favorite => favorite.offeringId);
}

test('any burst of taps is stored as it is shown', async () => {
  const taps = fc.array(
    fc.tuple(fc.constantFrom('a', 'b', 'c'), fc.boolean(), fc.boolean()),
  );
  await fc.assert(
    fc.asyncProperty(taps, async sequence => {
      const ports = createTestPorts();
      const service = await createFavoritesService(ports);
      const expected = new Set();
      for (const [id, isAdded, yieldsAfterTap] of sequence) {
        void service[isAdded ? 'addFavorites' : 'removeFavorites']([id]);
        expected[isAdded ? 'add' : 'delete'](id);
        if (yieldsAfterTap) {
          await Promise.resolve();
        }
        expect(listIds(service)).toEqual([...expected]);
      }
      await service.syncWithStorage();
      expect(listIds(await createFavoritesService(ports))).toEqual([
        ...expected,
      ]);
    }),
  );
});

test('a star after a failed read does not overwrite what could not be read', async () => {
  const ports = createTestPorts();
  await (await createFavoritesService(ports)).addFavorites(['earlier']);
  const getItem = vi
    .spyOn(ports.storage, 'getItem')
    .mockRejectedValue(new Error('EIO'));
  const service = await createFavoritesService(ports);
  await service.addFavorites(['later']);
  expect(listIds(service)).toEqual(['later']);

  getItem.mockRestore();
  await service.syncWithStorage();
  expect(listIds(await createFavoritesService(ports))).toEqual([
    'earlier',
    'later',
  ]);
});

test('corrupt text is copied to a file before it is replaced', async () => {
  const ports = createTestPorts();
  await ports.storage.setItem(FAVORITES_STORAGE_KEY, '[{"id":');
  await (await createFavoritesService(ports)).addFavorites(['later']);
  const [fileName] = await ports.files.listFiles();
  expect(await ports.files.readFile(fileName)).toBe('[{"id":');
});

test('reports a failed save', async () => {
  const ports = createTestPorts();
  vi.spyOn(ports.storage, 'setItem').mockRejectedValue(new Error('ENOSPC'));
  const service = await createFavoritesService(ports);
  await service.addFavorites(['a']);
  expect(service.store.getState().hasSaveFailed).toBe(true);
});

test('two browser tabs keep each other’s stars', async () => {
  const ports = createTestPorts();
  const [firstTab, secondTab] = [
    await createFavoritesService(ports),
    await createFavoritesService(ports),
  ];
  await firstTab.addFavorites(['a']);
  await secondTab.addFavorites(['b']);
  expect(listIds(secondTab)).toEqual(['a', 'b']);
});
