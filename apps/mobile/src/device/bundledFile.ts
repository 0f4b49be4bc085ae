import { Asset } from 'expo-asset';
import { File } from 'expo-file-system';
import { Platform } from 'react-native';

import { toSqlitePath, type LocalFile } from './localFile';

/** Makes a bundled asset readable by SQLite. */
export async function openBundledFile(
  assetId: number,
  _onBytes: (bytes: number) => void,
): Promise<LocalFile> {
  const asset = await Asset.fromModule(assetId).downloadAsync();
  const uri = asset.localUri;
  if (!uri) throw new Error(`The bundled file ${asset.name} could not be opened.`);
  return {
    path: toSqlitePath(uri),
    // iOS reads the file inside the app. Android first copies it out of the package.
    release: async () => {
      if (Platform.OS !== 'android') return;
      new File(uri).delete();
      asset.downloaded = false;
    },
  };
}
