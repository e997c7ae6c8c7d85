import { expect, test, vi } from 'vitest';
import { createMemoryStorage } from '../../../../dev/standIns';
import { createFakeFileSystem } from '../../test/fakeFileSystem';
import { createNativeStorage } from './storage.adapter';

const DATABASE_DIRECTORY = '/Library/Application Support/org.boothwalk.app';

function createAsyncStorage() {
  return createMemoryStorage();
}

test('excludes the database from backup on iOS', () => {
  const fileSystem = createFakeFileSystem();
  createNativeStorage(createAsyncStorage, fileSystem, 'ios');
  expect(fileSystem.isExcludedFromBackup(DATABASE_DIRECTORY)).toBe(true);
});

test('creates no directory on Android, which has no Library path', () => {
  const mkdir = vi.fn();
  createNativeStorage(createAsyncStorage, { mkdir }, 'android');
  expect(mkdir).not.toHaveBeenCalled();
});

test('stores values when the backup exclusion fails', async () => {
  vi.spyOn(console, 'warn').mockReturnValueOnce();
  const mkdir = vi.fn().mockRejectedValue(new Error('ENOSPC'));
  const storage = createNativeStorage(createAsyncStorage, { mkdir }, 'ios');
  await storage.setItem('rider', '44');
  expect(await storage.getItem('rider')).toBe('44');
});
