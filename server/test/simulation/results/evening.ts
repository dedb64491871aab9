import assert from 'node:assert/strict';

import {
  addPlayers,
  builtInType,
  changePlayer,
  createGroup,
  isRefusal,
  mergePlayers,
  reopenGame,
  seatOf,
  startGame,
  undoMerge,
} from '@game-night/core';

import type { Phone } from '../phone';
import { World } from '../world';
import { CardSitting } from './cardSitting';
import { checkResults } from './checkResults';
import { DartsSitting } from './dartsSitting';
import { PaperPeople } from './paper';
import { QuartersSitting } from './quartersSitting';
import type { Sitting } from './sitting';

const STEPS_A_GAME = 6;
const LONGEST_WAIT_MS = 90_000;

/** Three games among the members of a group, who all trust that the result will be the one on paper. */
class Evening {
  readonly people = new PaperPeople();
  readonly sittings: Sitting[] = [];
  private readonly members: Phone[];
  private readonly playerIds = new Map<string, string>();
  private groupId = '';

  constructor(private readonly world: World) {
    // The last phone is the owner's second, and only follows.
    this.members = world.phones.slice(0, -1);
  }

  async play() {
    const { dice } = this.world;
    await this.gather();
    const games = [
      [CardSitting, dice.pick(['skyjo', 'scrabble'])!, 3 + dice.below(2)],
      [DartsSitting, '501', 2 + dice.below(2)],
      [QuartersSitting, 'basketball', 2],
    ] as const;
    for (const [Kind, type, seatCount] of games) {
      const sitting = await this.start(Kind, type, seatCount);
      const steps = [this.takeOver, this.takeOver, this.claim, this.editRoster, this.upset, this.signOut];
      for (let step = 0; step < STEPS_A_GAME; step++) {
        this.world.trace('>', sitting.tag, 'step', step);
        sitting.step();
        await this.world.clock.advance(dice.below(300));
        if (dice.chance(0.6)) await dice.pick(steps)!.call(this, sitting);
      }
      if (dice.chance(0.4)) await this.takeOver(sitting, true);
      else sitting.finish();
      await this.afterwards(sitting);
    }
    if (dice.chance(0.5)) await this.editRoster();
    await this.settle();
  }

  private async gather() {
    const [owner, ...others] = this.members;
    await this.waitFor(Promise.all(this.world.phones.map((phone) => phone.signIn())));
    this.groupId = createGroup(owner.library!, 'Friday Table');
    addPlayers(owner.library!, this.groupId, ['Mom', 'Susan']);
    await this.settle();
    const body = { inviteToken: owner.library!.groups.get().get(this.groupId)!.group.inviteToken! };
    for (const { device } of others) {
      await this.waitFor(device!.online(null, 'joinGroup', { params: { id: this.groupId }, body }));
    }
    await this.settle();
    for (const { name, id } of owner.library!.rosterOf(this.groupId)!.players) this.playerIds.set(name, id);
  }

  private async start(
    Kind: typeof CardSitting | typeof DartsSitting | typeof QuartersSitting,
    type: string,
    count: number,
  ) {
    const { dice } = this.world;
    const creator = dice.pick(this.members)!;
    const names = [...this.playerIds.keys()].filter((name) => !this.people.mergedInto.has(name));
    const players = Array.from({ length: count }, () => names.splice(dice.below(names.length), 1)[0]);
    const seats = players.map((name) => seatOf([this.playerOn(creator, name)]));
    const tag = `${type} night`;
    const gameType = { ...builtInType(type)!, targetScore: null };
    const id = startGame(creator.library!, { gameType, groupId: this.groupId, seats, season: tag });
    const sitting = new Kind(id, tag, creator, players, dice);
    this.sittings.push(sitting);
    await this.settle(sitting);
    return sitting;
  }

  private playerOn({ library }: Phone, name: string) {
    return library!.rosterOf(this.groupId)!.player(this.playerIds.get(name)!)!;
  }

  private sitsIn({ seats }: Sitting, { person }: Phone) {
    return seats.some(({ player, claimer = player }) => claimer === person.name);
  }

  /** The keeper is cut off and plays on, while another takes over and plays on too. */
  private async takeOver(sitting: Sitting, finishes = false) {
    const earlier = sitting.keeper;
    const mayKeep = (phone: Phone) =>
      phone === this.members[0] || phone === sitting.creator || this.sitsIn(sitting, phone);
    const later = this.world.dice.pick(this.members.filter((phone) => phone !== earlier && mayKeep(phone)));
    if (!later) return finishes ? sitting.finish() : undefined;
    await this.settle(sitting);
    earlier.network.isDown = true;
    earlier.network.silenceSockets();
    const [params, body] = [{ id: sitting.id }, { deviceId: later.library!.deviceId }];
    const take = () => this.waitFor(later.device!.online(sitting.id, 'takeOver', { params, body }));

    // Either may be the first to play, and either's clock may be the one ahead.
    const takesFirst = this.world.dice.chance(0.5);
    if (takesFirst) await take();
    const playOn = sitting.playApart(earlier);
    if (!takesFirst) await take();
    sitting.keeper = later;
    sitting.keepers.add(later.person.name);
    const questions = playOn(later, finishes);
    if (finishes) sitting.finish();
    await this.settle(sitting);
    sitting.review(questions);
  }

  /** A member who has no seat claims one, or gives a claim up. Another member's seat is refused. */
  private async claim(sitting: Sitting) {
    const { dice } = this.world;
    const phone = dice.pick(this.members.slice(1).filter((member) => member !== sitting.keeper))!;
    const { name } = phone.person;
    const held = sitting.seats.find(({ claimer }) => claimer === name);
    if (!held && this.sitsIn(sitting, phone)) return;
    await this.settle(sitting);
    const seat = dice.below(sitting.seats.length);
    const wanted = sitting.seats[seat];
    const body = { columnId: held ? null : sitting.gameOn().columns[seat].id };
    const wasTaken = await this.waitFor(
      phone.device!.online(sitting.id, 'claimColumn', { params: { id: sitting.id }, body }).then(
        () => true,
        (error) => (isRefusal(error, 'conflict') ? false : Promise.reject(error)),
      ),
    );
    if (held) return void (held.claimer = undefined);
    const isAnAccounts = wanted.claimer || this.members.some(({ person }) => person.name === wanted.player);
    assert.equal(wasTaken, !isAnAccounts && !sitting.isFinished, `${name} claimed ${wanted.player}’s seat`);
    if (wasTaken) wanted.claimer = name;
  }

  /** Merges Mom into Susan or parts them, or renames Susan. */
  private async editRoster() {
    const { dice } = this.world;
    const { mergedInto, renamed } = this.people;
    await this.settle();
    const phone = dice.pick(this.members)!;
    const [library, susan] = [phone.library!, this.playerOn(phone, 'Susan')];
    if (dice.chance(0.3)) {
      renamed.set('Susan', `Sue ${dice.below(100)}`);
      changePlayer(library, susan, { name: renamed.get('Susan') });
    } else if (mergedInto.delete('Mom')) {
      undoMerge(library, library.rosterOf(this.groupId)!.mergedPlayers(susan.id)[0]);
    } else {
      mergedInto.set('Mom', 'Susan');
      mergePlayers(library, this.playerOn(phone, 'Mom'), susan);
    }
    await this.settle();
  }

  /** Trouble that lasts until the next time that the table waits for the phones. */
  private async upset(sitting: Sitting) {
    const { dice, phones, clock } = this.world;
    const phone = dice.pick(phones)!;
    phone.network.unreliability = dice.pick([0.1, 0.3])!;
    phone.network.isDown = dice.chance(0.4);
    phone.clockError = dice.pick([-3_600_000, 0, 3_600_000])!;
    if (dice.chance(0.6)) return;
    await clock.advance(100);
    phone.kill();
    await clock.advance(500);
    await this.waitFor(phone.library!.games.load(sitting.id));
  }

  /** With whatever is unsent still on the phone. */
  private async signOut(sitting: Sitting) {
    const phone = this.world.dice.pick(this.members)!;
    await this.waitFor(phone.device!.signOut());
    Object.assign(phone.network, { isDown: false, unreliability: 0 });
    await this.waitFor(phone.signIn());
    await this.settle(sitting);
  }

  private async afterwards(sitting: Sitting) {
    const { dice } = this.world;
    if (dice.chance(0.2)) {
      void reopenGame(sitting.keeper.library!, sitting.id);
      sitting.step();
      sitting.finish();
    }
    await this.claim(sitting);
    await this.settle(sitting);
    sitting.fate = dice.pick(['inGroup', 'inGroup', 'inGroup', 'movedOut', 'deleted'])!;
    const library = sitting.creator.library!;
    if (sitting.fate === 'movedOut') await this.waitFor(library.moveGame(sitting.id, null));
    if (sitting.fate === 'deleted') await this.waitFor(library.deleteGame(sitting.id));
    await this.settle();
  }

  private async waitFor<Result>(action: Promise<Result>): Promise<Result> {
    let isDone = false;
    action.finally(() => (isDone = true)).catch(() => undefined);
    await this.until(() => isDone, 'an action never ended');
    return action;
  }

  /** Ends all trouble, and waits until each phone has sent all that it has and heard the rest. */
  private async settle(sitting?: Sitting) {
    const { phones, clock } = this.world;
    for (const phone of phones) {
      const { network } = phone;
      const wasTroubled = network.isDown || network.unreliability > 0;
      Object.assign(network, { isDown: false, unreliability: 0 });
      if (wasTroubled) network.severSockets();
      // A request that was lost has to time out.
      if (wasTroubled) await clock.advance(13_000);
    }
    await this.until(
      () => phones.every(({ library }) => library!.countWaiting() === 0),
      'a queue did not drain',
    );
    for (const phone of sitting ? phones : []) phone.show(sitting!.id);
    await clock.advance(1_000);
  }

  private async until(isMet: () => boolean, fault: string) {
    for (let waited = 0; !isMet(); waited += 200) {
      assert(waited < LONGEST_WAIT_MS, fault);
      await this.world.clock.advance(200);
    }
  }
}

/** Plays one seeded evening, and throws unless every phone and the server have the results that the paper has. */
export async function simulateResults(seed: number, isTraced = false): Promise<{ results: number }> {
  const world = new World(seed, isTraced);
  await world.start();
  try {
    const evening = new Evening(world);
    await evening.play();
    const results = await checkResults(world, evening.sittings, evening.people);
    if (world.failures.length > 0) throw world.failures[0];
    return { results };
  } finally {
    await world.stop();
  }
}
