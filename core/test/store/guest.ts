import { Device, type Library, type Transport } from '../../src';
import { MemoryStorage, VirtualClock } from './fakes';

let ids = 0;

const noNetwork: Transport = {
  request: () => expectNoCall(),
  openSocket: () => expectNoCall(),
};

function expectNoCall(): never {
  throw new Error('A guest must call nothing.');
}

/** Starts the app as a guest, on a copy of what an earlier run had stored at that instant. */
export async function openGuest(earlier?: MemoryStorage) {
  const storage = new MemoryStorage(new Map(earlier?.values));
  const clock = new VirtualClock();
  const device = await Device.open({
    storage,
    clock,
    transport: noNetwork,
    vault: { get: async () => null, set: async () => undefined },
    newId: () => (++ids).toString(36).padStart(5, '0') + 'x'.repeat(9),
    defaultServer: 'http://localhost',
  });
  return { device, storage, clock, library: device.state.get().library };
}

export async function gameIn(library: Library, id: string) {
  const { game } = (await library.games.load(id)).view.get();
  if (!game) throw new Error(`There is no game ${id}.`);
  return game;
}
