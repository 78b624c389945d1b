import { emailSchema } from '@ar-clothing/contract';
import { Command, InvalidArgumentError } from 'commander';
import { makeAdmin, removeAdmin } from '../features/admin/admins.ts';
import { openPostgres } from '../platform/database.ts';
import { databaseEnvironment, readEnvironment, SetupError } from '../platform/environment.ts';
import { createLog } from '../platform/log.ts';
import { print } from './output.ts';

function parseEmail(text: string): string {
  const { data, error } = emailSchema.safeParse(text);
  if (error) throw new InvalidArgumentError(error.issues[0].message);
  return data;
}

export const adminCommand = () =>
  new Command('admin')
    .description('make a back-office admin in DATABASE_URL, or give one a new password')
    .argument('<email>', "the admin's e-mail address", parseEmail)
    .option('--remove', 'remove this admin instead')
    .addHelpText('after', '\nA sandbox makes its own admin, and prints the sign-in when it starts.')
    .action(async (email: string, { remove }: { remove?: boolean }) => {
      const { DATABASE_URL } = readEnvironment(databaseEnvironment, process.env);
      const { db, close } = await openPostgres(DATABASE_URL, createLog('warn'));
      try {
        if (!remove) print(`E-mail:   ${email}`, `Password: ${await makeAdmin(db, email)}`);
        else if (await removeAdmin(db, email)) print(`Removed ${email}.`);
        else throw new SetupError(`${email} is not an admin.`);
      } finally {
        await close();
      }
    });
