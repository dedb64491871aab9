import QRCode from 'qrcode';
import { startServer } from '../http/server';
import type { Settings } from '../settings';
import { shareAddress } from '../shareAddress';

export async function serve(settings: Settings, builtDir: string): Promise<void> {
  const server = await startServer(settings, builtDir);
  for (const signal of ['SIGINT', 'SIGTERM']) process.once(signal, () => void server.stop());

  const { shareUrl, reach } = shareAddress({ ...settings, publicUrl: undefined }, server.port);
  console.log(`Game Night is running at ${shareUrl}`);
  if (settings.publicUrl) console.log(`Links point to ${settings.publicUrl}`);
  console.log(`Data: ${settings.databaseUrl ? 'PostgreSQL' : settings.dataDir}`);
  if (reach === 'computer') console.log('Only this computer can open it. Use --lan for the Wi-Fi.');
  else console.log(await QRCode.toString(settings.publicUrl ?? shareUrl, { type: 'terminal', small: true }));
}
