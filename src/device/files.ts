import {Dirs, FileSystem, Util} from 'react-native-file-access';

const FILE_SCHEME = 'file://';

export function isFileUri(uri: string): boolean {
  return uri.startsWith(FILE_SCHEME);
}

/** Rebuilds a URI from `persistFile`, because iOS moves the app's container on an update. */
export function resolvePersistedUri(uri: string): string {
  return `${FILE_SCHEME}${encodeURI(Dirs.DocumentDir)}/${Util.basename(uri)}`;
}

/** Moves a file to a directory that the system never purges and returns its new URI. */
export async function persistFile(temporaryUri: string): Promise<string> {
  const persistedUri = resolvePersistedUri(temporaryUri);
  await FileSystem.mv(temporaryUri, persistedUri);
  return persistedUri;
}

/** Returns the URI of the new file. */
export async function writeCacheFile(
  fileName: string,
  base64: string,
): Promise<string> {
  const safeFileName = fileName.replace(/[^\w.-]+/g, '-');
  const path = `${Dirs.CacheDir}/${safeFileName}`;
  await FileSystem.writeFile(path, base64, 'base64');
  return FILE_SCHEME + encodeURI(path);
}

export async function assertFileExists(uri: string): Promise<void> {
  if (!(await FileSystem.exists(uri))) {
    throw new Error(`File does not exist: ${uri}`);
  }
}

/** Does nothing when the file is missing or `uri` belongs to a content provider. */
export async function deleteFile(uri: string): Promise<void> {
  if (isFileUri(uri) && (await FileSystem.exists(uri))) {
    await FileSystem.unlink(uri);
  }
}
