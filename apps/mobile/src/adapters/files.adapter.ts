import type { FileStore } from '@boothwalk/shared/types';
import type FileSystem from 'react-native-fs';

export function createNativeFileStore(
  fileSystem: typeof FileSystem,
): FileStore {
  const directory = `${fileSystem.DocumentDirectoryPath}/guide`;

  function getPath(fileName: string): string {
    return `${directory}/${fileName}`;
  }

  /** `mkdir` also succeeds when the directory exists. */
  function ensureDirectory(): Promise<void> {
    return fileSystem.mkdir(directory, { NSURLIsExcludedFromBackupKey: true });
  }

  return {
    async listFiles() {
      await ensureDirectory();
      return fileSystem.readdir(directory);
    },
    readFile: fileName => fileSystem.readFile(getPath(fileName), 'utf8'),
    async writeFile(fileName, text) {
      await ensureDirectory();
      await fileSystem.writeFile(getPath(fileName), text, 'utf8');
    },
    moveFile: (sourceName, destinationName) =>
      fileSystem.moveFile(getPath(sourceName), getPath(destinationName)),
    deleteFile: fileName => fileSystem.unlink(getPath(fileName)),
  };
}
