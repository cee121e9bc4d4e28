import { emailSchema } from '@rambla/core';
import { readSettings, serverSettingsSchema } from '../config/settings';
import { applyMigrations } from '../database/applyMigrations';
import { connectToDatabase } from '../database/pool';
import { createLogger } from '../logger';
import { createInvitationLink, INVITATION_LIFETIME_DAYS } from '../modules/editors/editorLinks';
import { insertEditor, saveLink } from '../modules/editors/editors.repository';
import { CommandError } from './CommandError';
import { runCommand } from './runCommand';

// The command prints a link instead of taking a password, which would stay in the shell's history.
await runCommand(async () => {
  const commandArguments = process.argv.slice(2);
  const email = emailSchema.safeParse(commandArguments[0]).data;
  if (!email || commandArguments.length > 1) {
    throw new CommandError('Usage: npm run editor:create -- name@example.com');
  }
  const settings = readSettings(
    serverSettingsSchema.pick({ DATABASE_URL: true, PUBLIC_URL: true }),
  );

  const pool = await connectToDatabase(settings.DATABASE_URL, createLogger('error'));
  await applyMigrations(pool);
  const link = createInvitationLink(settings.PUBLIC_URL);
  await insertEditor(pool, email);
  await saveLink(pool, email, link);
  await pool.end();

  console.log(`${email} sets a password at this link, within ${INVITATION_LIFETIME_DAYS} days:`);
  console.log(link.url);
});
