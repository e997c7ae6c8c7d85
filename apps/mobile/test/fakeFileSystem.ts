import path from 'node:path/posix';

/** react-native-fs as it behaves on iOS, the stricter platform. */
export function createFakeFileSystem() {
  const files = new Map();
  const directories = new Set(['/Documents', '/Library']);
  const excludedDirectories = new Set();

  function assertExists(entries, entryPath) {
    if (!entries.has(entryPath)) {
      throw new Error(`ENOENT: no such file or directory, open '${entryPath}'`);
    }
  }

  return {
    DocumentDirectoryPath: '/Documents',
    LibraryDirectoryPath: '/Library',
    async mkdir(directory, options = {}) {
      directories.add(directory);
      if (options.NSURLIsExcludedFromBackupKey) {
        excludedDirectories.add(directory);
      }
    },
    async readdir(directory) {
      assertExists(directories, directory);
      return [...files.keys()]
        .filter(filePath => path.dirname(filePath) === directory)
        .map(filePath => path.basename(filePath));
    },
    async readFile(filePath) {
      assertExists(files, filePath);
      return files.get(filePath);
    },
    async writeFile(filePath, text) {
      assertExists(directories, path.dirname(filePath));
      files.set(filePath, text);
    },
    async moveFile(sourcePath, destinationPath) {
      assertExists(files, sourcePath);
      if (files.has(destinationPath)) {
        throw new Error(`${destinationPath} already exists`);
      }
      files.set(destinationPath, files.get(sourcePath));
      files.delete(sourcePath);
    },
    async unlink(filePath) {
      assertExists(files, filePath);
      files.delete(filePath);
    },
    listFilePaths: () => [...files.keys()],
    isExcludedFromBackup: filePath =>
      [...excludedDirectories].some(directory =>
        filePath.startsWith(`${directory}/`),
      ),
  };
}
