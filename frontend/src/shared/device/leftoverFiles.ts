import { Directory, Paths } from 'expo-file-system';

/** What the share sheet is given, and where the document picker puts its copies. */
export const FOLDERS = { shared: 'shared', picked: 'DocumentPicker' } as const;

/** Exports, recovery codes and statements pass through the cache, and must not outlast the account there. */
export function eraseLeftoverFiles(names: readonly string[] = Object.values(FOLDERS)): void {
  for (const name of names) {
    const folder = new Directory(Paths.cache, name);
    if (folder.exists) folder.delete();
  }
}
