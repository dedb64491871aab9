import {
  builtInType,
  type Draft,
  type Game,
  type GameEntry,
  gameEntrySchema,
  type GameInfo,
  GameReplay,
  type GameType,
  type LoggedGameEntry,
  SETUP_STEP,
  type Sound,
} from '../../src';

export type GameDraft = Draft<GameEntry>;

/** A built-in type by its id, with any changes. */
export function typeOf(id: string, changes: Partial<GameType> = {}): GameType {
  const type = builtInType(id);
  if (!type) throw new Error(`No built-in game has the id "${id}".`);
  return { ...type, ...changes };
}

export function gameInfoOf(gameType: GameType | null, changes: Partial<GameInfo> = {}): GameInfo {
  return {
    id: 'game',
    gameType,
    groupId: null,
    season: null,
    playedAt: Date.UTC(2026, 0, 1),
    createdBy: 'keeper',
    deviceId: 'device',
    broadcastCode: null,
    ...changes,
  };
}

/** Stamps a draft as the keeper's nth entry, and checks it as the server would. */
export function entryAt(position: number, draft: GameDraft, step?: string): LoggedGameEntry {
  const stamped = { ...draft, id: `e${position}`, updatedAt: position, deviceId: 'device', step };
  return { ...gameEntrySchema.parse(stamped), authorId: 'keeper', seq: position };
}

/** A game to play in a test. Each name becomes a column whose id is the name in lower case. */
export class TestGame<Detail = unknown> {
  readonly entries: LoggedGameEntry[] = [];
  readonly replay: GameReplay;

  /** The type is a built-in id, a whole type, or null for a quick game. */
  constructor(type: string | GameType | null, names: readonly string[] = ['Ana', 'Ben']) {
    this.replay = new GameReplay(gameInfoOf(typeof type === 'string' ? typeOf(type) : type));
    for (const label of names) this.add({ kind: 'column', columnId: label.toLowerCase(), label }, SETUP_STEP);
  }

  /** Each draft is an undo step of its own. */
  play(...drafts: GameDraft[]): this {
    for (const draft of drafts) this.add(draft);
    return this;
  }

  undo(times = 1): this {
    for (let count = 0; count < times; count++) {
      const target = this.game.undoTarget;
      if (!target) throw new Error('There is nothing to undo.');
      this.add({ kind: 'undo', target });
    }
    return this;
  }

  get game(): Game<Detail> {
    return this.replay.game() as Game<Detail>;
  }

  get detail(): Detail {
    return this.game.detail;
  }

  get totals(): number[] {
    return this.game.columns.map((column) => column.total);
  }

  get places(): (number | null)[] {
    return this.game.columns.map((column) => column.place);
  }

  /** The sound that the latest entry made. */
  get sound(): Sound | undefined {
    return this.replay.soundOf(`e${this.entries.length}`);
  }

  private add(draft: GameDraft, step?: string): void {
    const entry = entryAt(this.entries.length + 1, draft, step);
    this.entries.push(entry);
    this.replay.add(entry);
  }
}
