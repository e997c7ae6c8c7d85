import { expect, test } from 'vitest';
import {
  loadNewestBundle,
  storeBundle,
} from '../../../shared/services/bundleFiles.service';
import { createTestBundle } from '../../../shared/test/createTestBundle';
import { createFakeFileSystem } from '../../test/fakeFileSystem';
import { createNativeFileStore } from './files.adapter';

function createFiles() {
  const fileSystem = createFakeFileSystem();
  return { fileSystem, files: createNativeFileStore(fileSystem) };
}

test('lists no files on a fresh install', async () => {
  const { files } = createFiles();
  expect(await files.listFiles()).toEqual([]);
});

test('reads back a written file', async () => {
  const { files } = createFiles();
  await files.writeFile('a.json', 'Jalapeño');
  expect(await files.readFile('a.json')).toBe('Jalapeño');
});

test('excludes written files from backup', async () => {
  const { files, fileSystem } = createFiles();
  await files.writeFile('a.json', '{}');
  const [filePath] = fileSystem.listFilePaths();
  expect(fileSystem.isExcludedFromBackup(filePath)).toBe(true);
});

test('rejects reading a deleted file', async () => {
  const { files } = createFiles();
  await files.writeFile('a.json', '{}');
  await files.deleteFile('a.json');
  await expect(files.readFile('a.json')).rejects.toThrow('ENOENT');
});

test('replaces a corrupt bundle although iOS refuses to overwrite', async () => {
  const { files } = createFiles();
  await files.writeFile('bundle-2.json', '{"version":');
  await storeBundle(
    files,
    JSON.stringify(createTestBundle({ version: 2 })),
    2,
    1,
  );

  const bundle = await loadNewestBundle({
    files,
    loadShippedBundle: async () => createTestBundle({ version: 1 }),
  });
  expect(bundle.version).toBe(2);
});
