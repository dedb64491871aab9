import type { Action } from './userActions';

const YEAR_MS = 365 * 24 * 3_600_000;

/** Each with how often it happens. Lost, doubled and reordered messages come from `unreliability`. */
export const FAULTS: Record<string, [weight: number, Action]> = {
  badNetwork: [3, ({ dice }, phone) => (phone.network.unreliability = dice.pick([0, 0.1, 0.3])!)],
  offline: [
    4,
    ({ clock, dice }, phone) => {
      const { network } = phone;
      network.isDown = true;
      if (dice.chance(0.5)) network.severSockets();
      else network.silenceSockets();
      if (dice.chance(0.3)) phone.device?.noteOffline();
      clock.after(dice.below(15_000), () => {
        network.isDown = false;
        if (dice.chance(0.5)) phone.device?.wake();
      });
    },
  ],
  silentSocket: [2, (_, phone) => phone.network.silenceSockets()],
  killAtWrite: [4, ({ dice }, phone) => (phone.writesToLive = dice.below(8))],
  kill: [1, (_, phone) => phone.kill()],
  fullStorage: [
    2,
    ({ clock, dice }, phone) => {
      phone.isFull = true;
      clock.after(dice.below(5_000), () => (phone.isFull = false));
    },
  ],
  wrongClock: [2, ({ dice }, phone) => (phone.clockError = dice.pick([-YEAR_MS, 0, YEAR_MS])!)],
  refusedToken: [1, (world, phone) => world.endSessions(phone.person)],
  backupOrRestore: [
    3,
    (world) => (world.backup ? world.restore(world.backup, world.dice.chance(0.3)) : world.takeBackup()),
  ],
};
