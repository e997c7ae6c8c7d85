import type { FileStore } from '@boothwalk/shared/types';

/** Files in `contents`. Like react-native-fs on iOS, `moveFile` refuses to overwrite. */
export function createMemoryFileStore(
  contents = new Map<string, string>(),
): FileStore {
  function getText(fileName: string): string {
    const text = contents.get(fileName);
    if (text === undefined) {
      throw new Error(`ENOENT: "${fileName}" does not exist`);
    }
    return text;
  }

  return {
    listFiles: async () => [...contents.keys()],
    readFile: async fileName => getText(fileName),
    async writeFile(fileName, text) {
      contents.set(fileName, text);
    },
    async moveFile(sourceName, destinationName) {
      if (contents.has(destinationName)) {
        throw new Error(`EEXIST: "${destinationName}" already exists`);
      }
      contents.set(destinationName, getText(sourceName));
      contents.delete(sourceName);
    },
    async deleteFile(fileName) {
      getText(fileName);
      contents.delete(fileName);
    },
  };
}
