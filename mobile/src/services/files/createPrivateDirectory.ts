import { requireNativeModule } from 'expo';
import { Directory, Paths } from 'expo-file-system';
import { Platform } from 'react-native';

/** The local module in modules/backup-exclusion. */
interface BackupExclusionModule {
  excludeDirectory(uri: string): void;
}

/**
 * Ensures a document directory that no system backup includes. Android's exclusion is in the
 * manifest. On iOS file operations can reset the attribute, so call this at every launch.
 */
export function createPrivateDirectory(name: string): Directory {
  const directory = new Directory(Paths.document, name);
  directory.create({ idempotent: true });
  if (Platform.OS === 'ios') {
    requireNativeModule<BackupExclusionModule>('BackupExclusion').excludeDirectory(directory.uri);
  }
  return directory;
}
