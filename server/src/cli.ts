import { fileURLToPath } from 'node:url';
import { program } from 'commander';
import { version } from '../../package.json';
import { serve } from './commands/serve';
import { readSettings } from './settings';

// The bundle sits in dist/server, beside the web app and the live page.
const BUILT_DIR = fileURLToPath(new URL('..', import.meta.url));

program
  .name('game-night')
  .description('Serves the Game Night app, its API and the live page.')
  .version(version)
  .option('--port <number>', 'the port to listen on (default: PORT, or 3000)')
  .option('--lan', 'open it to the Wi-Fi, and print a QR code')
  .option('--data-dir <folder>', "where to keep the database (default: DATA_DIR, or the user's data folder)")
  .action(() => serve(readSettings(program.opts()), BUILT_DIR));

program.parseAsync().catch((error: Error) => {
  console.error(error.message);
  process.exitCode = 1;
});
