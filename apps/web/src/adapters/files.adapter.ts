import type { FileStore } from '@boothwalk/shared/types';
import { createStore, del, get, keys, set } from 'idb-keyval';

export function createIndexedDbFileStore(): FileStore {
  const store = createStore('boothwalk', 'files');

  async function readFile(fileName: string): Promise<string> {
    const text = await get<string>(fileName, store);
    if (text === undefined) {
      throw new Error(`File "${fileName}" does not exist`);
    }
    return text;
  }

  return {
    readFile,
    listFiles: async () => keys<string>(store),
    writeFile: async (fileName, text) => set(fileName, text, store),
    deleteFile: async fileName => del(fileName, store),
    // Each write is atomic, so the destination is either whole or absent.
    async moveFile(sourceName, destinationName) {
      await set(destinationName, await readFile(sourceName), store);
      await del(sourceName, store);
    },
  };
}
