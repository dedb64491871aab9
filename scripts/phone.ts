// Runs the server on the Wi-Fi, and Expo's development server for the phone app beside it.
// Arguments go to the server: `npm run phone -- --port 4000`.
import { spawn } from 'node:child_process';
import type { Readable } from 'node:stream';

import { EXPO, main, ROOT, runNode } from './run';

const WIFI_ADDRESS = /http:\/\/(?!127\.|0\.)\d+(?:\.\d+){3}:\d+/;
const PATIENCE_MS = 30_000;

function printedWifiAddress(output: Readable): Promise<string> {
  return new Promise((resolve, reject) => {
    let printed = '';
    output.on('data', (chunk) => {
      printed += chunk;
      const address = WIFI_ADDRESS.exec(printed);
      if (address) resolve(address[0]);
    });
    output.on('end', () => reject(new Error('The server stopped; it says why above.')));
    const offline = new Error(
      'The server has no address that a phone could reach. Is this computer on the Wi-Fi?',
    );
    setTimeout(() => reject(offline), PATIENCE_MS).unref();
  });
}

main(async () => {
  const server = spawn(process.execPath, ['dist/server/cli.js', '--lan', ...process.argv.slice(2)], {
    cwd: ROOT,
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  server.stdout.pipe(process.stdout);
  try {
    const address = await printedWifiAddress(server.stdout);
    console.log(`\nThe phone app will use ${address}. Scan the next code with a development build.\n`);
    await runNode([EXPO, 'start', '--dev-client'], {
      APP_VARIANT: 'development',
      EXPO_PUBLIC_SERVER_URL: address,
    });
  } finally {
    server.kill();
  }
});
