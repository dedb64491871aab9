// Runs the server on the Wi-Fi, and Expo's development server for the phone app beside it.
// Arguments go to the server: `npm run phone -- --port 4000`.
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import type { Readable } from 'node:stream';

import { EXPO, main, ROOT, runNode } from './run';

/** The address for phones, from the greeting that the server prints in one piece. */
async function greetedAddress(output: Readable): Promise<string> {
  const [greeting] = await Promise.race([once(output, 'data'), once(output, 'end')]);
  if (greeting === undefined) throw new Error('The server stopped; it says why above.');
  const address = /, open (http\S+)/.exec(String(greeting))?.[1];
  if (!address) throw new Error('No phone can reach this computer. Is it on the Wi-Fi?');
  return address;
}

main(async () => {
  const server = spawn(process.execPath, ['dist/server/cli.js', '--lan', ...process.argv.slice(2)], {
    cwd: ROOT,
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  server.stdout.pipe(process.stdout);
  try {
    const address = await greetedAddress(server.stdout);
    console.log(`\nThe phone app will use ${address}. Scan the next code with a development build.\n`);
    await runNode([EXPO, 'start', '--dev-client'], {
      APP_VARIANT: 'development',
      EXPO_PUBLIC_SERVER_URL: address,
    });
  } finally {
    server.kill();
  }
});
