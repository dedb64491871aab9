import { fileURLToPath } from 'node:url';
import { Command } from 'commander';
import { version } from '../../package.json';
import { backUp, restore } from './commands/backup';
import { resetPassword } from './commands/resetPassword';
import { serve } from './commands/serve';
import { reasonOf } from './db/open';
import { DEFAULT_DATA_DIR, DEFAULT_PORT, readSettings, type Settings } from './settings';

/** The bundle is dist/server/cli.js, beside dist/web and dist/live. */
const DIST_DIR = fileURLToPath(new URL('..', import.meta.url));

const ENVIRONMENT_HELP = `
Environment:
  PORT, HOST, DATA_DIR  as the options above; HOST is 127.0.0.1 unless --lan is given
  DATABASE_URL          keep the data in PostgreSQL instead of the data folder
  PUBLIC_URL            the address to put in links and QR codes
  TRUST_PROXY           true, or the proxy's address, when behind one`;

const program = new Command('game-night');
const settings = (): Settings => readSettings(program.opts(), process.env);

program
  .description('Serves the Game Night app, its API and the live page.')
  .version(version)
  .option('--port <number>', `the port to listen on; 0 picks a free one (default: ${DEFAULT_PORT})`)
  .option('--lan', 'let other devices on this network in, and print a QR code for them')
  .option('--data-dir <folder>', `where to keep the data (default: ${DEFAULT_DATA_DIR})`)
  .addHelpText('after', ENVIRONMENT_HELP)
  .configureHelp({ showGlobalOptions: true })
  .action(() => serve(settings(), DIST_DIR));

program
  .command('backup <file>')
  .description('copy all the data into a new file; the server may be running')
  .action(async (file: string) => console.log(await backUp(settings(), file)));

program
  .command('restore <file>')
  .description('load a backup, ending all sessions and live codes and replacing invites')
  .option('--replace', 'replace the data that is there, after saving a backup of it')
  .action(async (file: string, { replace = false }: { replace?: boolean }) =>
    console.log(await restore(settings(), file, replace)),
  );

program
  .command('reset-password <email>')
  .description('give an account a new password, print it, and end its sessions')
  .action(async (email: string) => console.log(await resetPassword(settings(), email)));

await program.parseAsync().catch((error: unknown) => {
  console.error(reasonOf(error));
  process.exitCode = 1;
});
