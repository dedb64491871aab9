import { GameReplay } from '../game/replay';
import type { Game, LoggedGameEntry } from '../game/types';
import type { Roster } from '../group/roster';
import { type GameInfo, gameInfoSchema } from '../model/game';
import { type GameEntry, gameEntrySchema } from '../model/gameEntries';
import type { Disk } from './disk';
import { Journal } from './journal';
import { Log, type LogSync } from './log';
import { logRecordCodec } from './logRecords';
import { Watchable } from './watchable';

export const GAME_FOLDER = 'game';
const codec = logRecordCodec(gameEntrySchema, gameInfoSchema);

export interface GameView extends LogSync<GameEntry> {
  /** `absent` is a game whose log this device lacks; with an account it is being fetched. */
  phase: 'loading' | 'ready' | 'absent' | 'damaged' | 'gone';
  game: Game | undefined;
  /** The personal copy that took a gone game's place. */
  replacedBy: string | undefined;
}

export class GameLog extends Log<GameEntry, GameInfo> {
  readonly view: Watchable<GameView>;
  /** How many screens show it, and so want it live. */
  watchers = 0;
  /** Set once it is deleted or out of reach. */
  gone: { replacedBy?: string } | undefined;
  /** Its lane has compared it with the server's, and nothing has cast doubt on that since. */
  isChecked = false;
  private built: GameReplay | undefined;

  constructor(
    id: string,
    userId: string,
    disk: Disk,
    rosterOf: (groupId: string | null) => Roster | undefined,
  ) {
    super(id, userId, new Journal(disk, `${GAME_FOLDER}/${id}`, codec));
    this.view = new Watchable(() => {
      const game = this.isRemoved ? undefined : this.replay?.game(rosterOf(this.info?.groupId ?? null));
      return {
        ...this.sync,
        phase: game ? 'ready' : this.emptyPhase,
        game,
        replacedBy: this.gone?.replacedBy,
      };
    });
    this.changed.subscribe(() => this.view.invalidate());
  }

  /** As this device sees it, with any unsent move made. */
  get info(): GameInfo | undefined {
    const { info, move } = this.state;
    return info && move ? { ...info, ...move } : info;
  }

  get isRemoved(): boolean {
    return Boolean(this.state.deleted || this.state.forgotten);
  }

  get replay(): GameReplay | undefined {
    const { info } = this;
    if (!info) return undefined;
    this.built ??= new GameReplay(info, this.entries.values());
    this.built.info = info;
    return this.built;
  }

  /** This user kept its score at some time. */
  get isOwnWork(): boolean {
    const held = [...this.entries.values(), ...this.sync.refused.map(({ entry }) => entry)];
    return held.some((entry) => entry.authorId === this.userId && entry.kind !== 'claim');
  }

  /** Keeps it pending, through a restart too, until its lane has checked it. */
  doubt(): Promise<boolean> {
    this.isChecked = false;
    return this.record([]);
  }

  private get emptyPhase(): GameView['phase'] {
    if (!this.isLoaded) return 'loading';
    if (this.gone || this.isRemoved) return 'gone';
    return this.wasDamaged ? 'damaged' : 'absent';
  }

  protected noticed(entry?: LoggedGameEntry): void {
    if (entry) this.built?.add(entry);
    else this.built = undefined;
  }
}
