import { LibraryDirectoryPath, mkdir } from '@dr.pogodin/react-native-fs';

/**
 * AsyncStorage's database, which holds player tokens, is in this directory. The
 * library tries to exclude it with a URL that has no `file` scheme, and ignores
 * the error.
 */
export function excludeRecordsFromBackup(): Promise<void> {
  return mkdir(`${LibraryDirectoryPath}/Application Support`, {
    NSURLIsExcludedFromBackupKey: true,
  });
}
