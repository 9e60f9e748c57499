import { Platform } from "react-native";
import type BlobUtil from "react-native-blob-util";

/**
 * Keeps the databases, photos and alarm evidence out of iCloud and computer backups, which
 * expo-file-system cannot do. Android has `allowBackup: false`, and does not link the library.
 */
export async function excludeDocumentsFromBackup(): Promise<void> {
  if (Platform.OS === "ios") {
    // eslint-disable-next-line @typescript-eslint/no-require-imports -- An import would also run on Android.
    const { fs, ios }: typeof BlobUtil = require("react-native-blob-util").default;
    await ios.excludeFromBackupKey(fs.dirs.DocumentDir);
  }
}
