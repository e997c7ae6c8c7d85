import type { KeyValueStorage } from '@boothwalk/shared/types';
import type { PlatformOSType } from 'react-native';
import type FileSystem from 'react-native-fs';

const DATABASE_NAME = 'boothwalk';

export function createNativeStorage(
  createAsyncStorage: (databaseName: string) => KeyValueStorage,
  fileSystem: Pick<typeof FileSystem, 'LibraryDirectoryPath' | 'mkdir'>,
  platform: PlatformOSType,
): KeyValueStorage {
  if (platform === 'ios') {
    // AsyncStorage 3 sets its backup exclusion on a URL without the file scheme and
    // ignores the result, so the directory that contains its database is excluded here.
    const directory = `${fileSystem.LibraryDirectoryPath}/Application Support`;
    fileSystem
      .mkdir(directory, { NSURLIsExcludedFromBackupKey: true })
      .catch((error: unknown) =>
        console.warn(`Could not exclude ${directory} from backup`, error),
      );
  }
  return createAsyncStorage(DATABASE_NAME);
}
