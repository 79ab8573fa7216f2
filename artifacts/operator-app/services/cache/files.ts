// The legacy entry has the only write that runs off the JavaScript thread, which sends the sticks.
import * as FileSystem from 'expo-file-system/legacy';

export interface CacheFiles {
  list(): Promise<string[]>;
  read(name: string): Promise<string>;
  write(name: string, text: string): Promise<void>;
  remove(name: string): Promise<void>;
}

/** The cache folder stays out of the phone's backups. */
const folder = `${FileSystem.cacheDirectory}offline/`;

const makeFolder = (): Promise<void> =>
  FileSystem.makeDirectoryAsync(folder, { intermediates: true });

export const files: CacheFiles = {
  async list() {
    await makeFolder();
    return FileSystem.readDirectoryAsync(folder);
  },
  read: (name) => FileSystem.readAsStringAsync(folder + name),
  async write(name, text) {
    await makeFolder();
    await FileSystem.writeAsStringAsync(folder + name, text);
  },
  remove: (name) => FileSystem.deleteAsync(folder + name, { idempotent: true }),
};
