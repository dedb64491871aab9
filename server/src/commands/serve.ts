import type { AddressInfo } from 'node:net';
import QRCode from 'qrcode';
import { localUrl, type ServerInfo, serverInfoFor } from '../addresses';
import { describeLocation, openDatabase, reasonOf } from '../db/open';
import { buildApp } from '../http/app';
import { Service } from '../service';
import type { Settings } from '../settings';

function listenFailure(error: NodeJS.ErrnoException, { host, port }: Settings): Error {
  const causes: Record<string, string> = {
    EADDRINUSE: `Port ${port} is already in use. Stop what is using it, or choose another with --port.`,
    EACCES: `This user may not listen on port ${port}. Choose one above 1023 with --port.`,
  };
  return new Error(causes[error.code ?? ''] ?? `Cannot listen on ${host}: ${reasonOf(error)}`);
}

async function greeting(settings: Settings, url: string, { shareUrl, reach }: ServerInfo): Promise<string> {
  const lines = [`Game Night is running at ${url}`, `Data is kept in ${describeLocation(settings)}`];
  if (reach === 'computer') {
    lines.push(
      'Only this computer can reach it. With --lan and a network, phones on the same Wi-Fi can too.',
    );
  } else {
    lines.push(`${reach === 'wifi' ? 'On this Wi-Fi' : 'From anywhere'}, open ${shareUrl}`);
    lines.push(await QRCode.toString(shareUrl, { type: 'terminal', small: true }));
  }
  return lines.join('\n');
}

export async function serve(settings: Settings, distDir: string): Promise<void> {
  const { host, publicUrl, rates, trustProxy } = settings;
  let { port } = settings;
  // Asked each time, because a laptop changes networks.
  const serverInfo = (): ServerInfo => serverInfoFor(host, port, publicUrl);
  const database = await openDatabase(settings);
  const app = await buildApp(await Service.start({ database, serverInfo, rates }), { distDir, trustProxy });
  const stop = async (): Promise<void> => {
    await app.close();
    await database.close();
  };

  await app.listen({ host, port, backlog: 4_096 }).catch(async (error: NodeJS.ErrnoException) => {
    await stop();
    throw listenFailure(error, settings);
  });
  port = (app.server.address() as AddressInfo).port;
  const signalled = new Promise((resolve) => process.once('SIGTERM', resolve).once('SIGINT', resolve));
  console.log(await greeting(settings, localUrl(host, port), serverInfo()));
  await signalled;
  await stop();
}
