import type { GroupEntry } from '../model/groupEntries';
import { gameKey } from '../model/names';

/** Games and house rules are stored under a game's name, so they follow a rename through this. */
export class GameNames {
  /** The present name, under the key of each name that a renamed game has had. */
  private readonly renamed = new Map<string, string>();

  /** Takes the group's entries in replay order. */
  constructor(entries: readonly GroupEntry[]) {
    const names = new Map<string, string>();
    for (const entry of entries) {
      if (entry.kind !== 'gameType') continue;
      const { id, name } = entry.gameType;
      const before = names.get(id) ?? name;
      names.set(id, name);
      if (before !== name) this.rename(before, name);
      // A name that is listed again belongs to that game.
      else if (!entry.deleted && this.renamed.has(gameKey(name))) this.renamed.set(gameKey(name), name);
    }
  }

  /** What the game of that name is called now. */
  today(name: string): string {
    return this.renamed.size === 0 ? name : (this.renamed.get(gameKey(name)) ?? name);
  }

  private rename(from: string, to: string): void {
    for (const [key, name] of this.renamed) if (gameKey(name) === gameKey(from)) this.renamed.set(key, to);
    this.renamed.set(gameKey(from), to).set(gameKey(to), to);
  }
}
