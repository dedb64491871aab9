import { Device, type Library } from '@game-night/core';

import { MemoryStorage } from '../../../core/test/store/fakes';
import { Network } from './network';
import type { Person, World } from './world';

/** A device whose storage outlives the app, which can be killed at any write. */
export class Phone {
  readonly network: Network;
  readonly stored = new Map<string, string>();
  /** Everyone who has signed in here. */
  readonly people = new Set<Person>();
  /** Games whose logs it dropped to make room. */
  readonly evicted = new Set<string>();
  device: Device | undefined;
  clockError = 0;
  isFull = false;
  writesToLive = Infinity;
  private secret: string | null = null;
  private life = { isAlive: false };
  private stopWatching: (() => void) | undefined;

  constructor(
    private readonly world: World,
    readonly name: string,
    /** Who signs in next. */
    public person: Person,
  ) {
    this.network = new Network(world, name);
  }

  get library(): Library | undefined {
    return this.device?.state.get().library;
  }

  async start(): Promise<void> {
    const { clock, dice } = this.world;
    const life = (this.life = { isAlive: true });
    const storage = new MemoryStorage(this.stored);
    storage.fault = (key, value) => {
      if (life.isAlive && --this.writesToLive < 0) this.kill();
      if (!life.isAlive) return 'hang';
      if (this.isFull && value === null) this.evicted.add(/\/game\/([^/]+)$/.exec(key)?.[1] ?? '');
      return this.isFull && value !== null ? 'fail' : undefined;
    };
    const device = await Device.open({
      storage,
      transport: this.network.transport(() => life.isAlive),
      clock: {
        now: () => clock.now() + this.clockError,
        after: (milliseconds, run) => clock.after(milliseconds, () => life.isAlive && run()),
        jitter: dice.fraction,
      },
      vault: {
        get: async () => this.secret,
        set: async (secret) => void (life.isAlive && (this.secret = secret)),
      },
      newId: () => dice.bytes(9).toString('base64url'),
      defaultServer: 'http://server',
    });
    if (life.isAlive) this.device = device;
  }

  /** The user opens the app again a moment later. */
  kill(): void {
    if (!this.life.isAlive) return;
    this.world.trace(this.name, 'killed');
    this.life.isAlive = false;
    this.device = undefined;
    this.stopWatching = undefined;
    this.writesToLive = Infinity;
    this.network.severSockets();
    this.world.clock.after(200, () => void this.start());
  }

  /** Puts a game on screen. */
  show(gameId: string): void {
    const stopPrevious = this.stopWatching;
    this.stopWatching = this.library?.watchGame(gameId);
    stopPrevious?.();
  }

  async signIn(person = this.person): Promise<void> {
    const { device } = this;
    this.people.add(person);
    if (device?.state.get().mode !== 'signedIn' || device.state.get().user.id !== person.id) {
      await device?.logIn(person.credentials);
    }
    if (device?.state.get().offersGuestData) await device.answerGuestData(true);
  }
}
