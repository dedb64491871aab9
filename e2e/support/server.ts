import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join, resolve } from 'node:path';

const BUILT_COMMAND = resolve(__dirname, '../../dist/server/cli.js');
const ADDRESS = /http:\/\/(?:localhost|127\.0\.0\.1):\d+/;

export interface Account {
  email: string;
  password: string;
  token: string;
  user: { id: string; displayName: string; color: string };
}

/** The real, built server on a free port, with a data folder of its own. */
export class TestServer {
  url = '';
  private stopProcess = async () => {};
  private accounts = 0;

  private constructor(
    private command: string,
    readonly dataDir: string,
  ) {}

  static async launch(command = BUILT_COMMAND) {
    const server = new TestServer(command, await mkdtemp(join(tmpdir(), 'game-night-')));
    await server.start();
    return server;
  }

  /** After `stop`, comes back on the same port with the same data. */
  async start() {
    const port = this.url ? new URL(this.url).port : '0';
    const child = spawn(process.execPath, [this.command, '--port', port, '--data-dir', this.dataDir], {
      cwd: this.dataDir,
      // None of the developer's own settings, least of all DATABASE_URL, may reach a test server.
      env: { PATH: process.env.PATH },
      stdio: ['ignore', 'pipe', 'inherit'],
    });
    const exited = once(child, 'exit');
    this.stopProcess = async () => {
      child.kill();
      await exited;
    };
    this.url = await new Promise((found, failed) => {
      let output = '';
      child.stdout.on('data', (chunk) => {
        output += chunk;
        const address = ADDRESS.exec(output);
        if (address) found(address[0]);
      });
      exited.then(() => failed(new Error(`The server stopped. Has \`npm run build\` run?\n${output}`)));
    });
  }

  stop() {
    return this.stopProcess();
  }

  async dispose() {
    await this.stop();
    await rm(this.dataDir, { recursive: true, force: true });
  }

  /** Calls the REST API and gives its JSON; a refusal throws. */
  async call(method: string, path: string, { token, body }: { token?: string; body?: unknown } = {}) {
    const response = await fetch(this.url + path, {
      method,
      headers: {
        ...(token && { authorization: `Bearer ${token}` }),
        ...(body !== undefined && { 'content-type': 'application/json' }),
      },
      body: JSON.stringify(body),
    });
    const text = await response.text();
    if (!response.ok) throw new Error(`${method} ${path} answered ${response.status}: ${text}`);
    return text ? JSON.parse(text) : undefined;
  }

  async signUp(displayName: string): Promise<Account> {
    const login = { email: `player${++this.accounts}@example.com`, password: 'a long test password' };
    return { ...login, ...(await this.call('POST', '/auth/signup', { body: { ...login, displayName } })) };
  }
}
