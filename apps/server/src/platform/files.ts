import { mkdir, readFile, rm, writeFile } from 'node:fs/promises';
import { dirname, join } from 'node:path';

export interface FileStore {
  write(name: string, bytes: Uint8Array): Promise<void>;
  read(name: string): Promise<Buffer>;
  /** Removing a file that is not there is no error. */
  remove(name: string): Promise<void>;
}

export function folderStore(root: string): FileStore {
  // Names are random, so their first letters spread the files over small folders.
  const pathOf = (name: string) => join(root, name.slice(0, 2), name);
  return {
    async write(name, bytes) {
      await mkdir(dirname(pathOf(name)), { recursive: true, mode: 0o700 });
      await writeFile(pathOf(name), bytes, { mode: 0o600 });
    },
    read: (name) => readFile(pathOf(name)),
    remove: (name) => rm(pathOf(name), { force: true }),
  };
}
