import { mkdir, readdir, readFile, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { idSchema } from '@ar-clothing/contract';
import { isValid } from 'date-fns';

/** Which accounts were deleted, kept outside the database so that a restore cannot undo it. */
export interface DeletionLog {
  add(userId: string, requestedAt: Date): Promise<void>;
  userIds(): Promise<string[]>;
  /** Undefined if the note holds no time. */
  requestedAt(userId: string): Promise<Date | undefined>;
}

/** One small file for each account, so that processes never write to the same one. */
export function deletionLogIn(parent: string): DeletionLog {
  const folder = join(parent, 'deleted-accounts');
  const makeFolder = () => mkdir(folder, { recursive: true, mode: 0o700 });
  return {
    async add(userId, requestedAt) {
      await makeFolder();
      await writeFile(join(folder, userId), requestedAt.toISOString(), { mode: 0o600 });
    },
    async userIds() {
      await makeFolder();
      return (await readdir(folder)).filter((name) => idSchema.safeParse(name).success);
    },
    async requestedAt(userId) {
      const time = new Date(await readFile(join(folder, userId), 'utf8'));
      return isValid(time) ? time : undefined;
    },
  };
}
