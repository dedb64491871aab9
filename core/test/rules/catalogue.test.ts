import { describe, expect, it } from 'vitest';
import {
  BUILT_IN_TYPES,
  builtInTypeNamed,
  gameTypeSchema,
  playerRange,
  QUICK_GAME,
  roundTitle,
  rulesKeyOf,
  type Setting,
  settingsOf,
} from '../../src';
import { type GameDraft, TestGame, typeOf } from '../support';

function score(columnId: string, round: number, value: number): GameDraft {
  return { kind: 'score', columnId, round, value };
}

describe('the catalogue', () => {
  it('holds valid types, each with its own id and rules that exist', () => {
    expect(new Set(BUILT_IN_TYPES.map((type) => type.id)).size).toBe(BUILT_IN_TYPES.length);
    for (const type of BUILT_IN_TYPES) {
      expect(gameTypeSchema.parse(type)).toEqual(type);
      expect(rulesKeyOf(type)).toBe(type.rulesKey);
    }
  });

  it('finds a game however its name is typed', () => {
    expect(builtInTypeNamed(' kanjam ')?.id).toBe('kan-jam');
  });
});

describe('scorecard presets', () => {
  it.each([
    ['five-crowns', 2, 11],
    ['three-thirteen', 2, 11],
    ['golf', 2, 9],
    ['mexican-train', 2, 13],
    ['hand-and-foot', 2, 4],
    ['frisbee-golf', 2, 18],
    ['wizard', 3, 20],
    ['wizard', 6, 10],
  ])('%s for %i ends after %i rounds', (id, players, rounds) => {
    const ids = ['a', 'b', 'c', 'd', 'e', 'f'].slice(0, players);
    const played = new TestGame(id, ids);
    for (let round = 1; round <= rounds; round++)
      played.play(...ids.map((column) => score(column, round, 1)));
    expect(played.game.over).toBe(true);
    expect(played.undo().game.over).toBe(false);
  });

  it.each([
    ['hearts', 100, 'low'],
    ['skyjo', 100, 'low'],
    ['spades', 500, 'high'],
    ['rummy-500', 500, 'high'],
    ['rook', 300, 'high'],
    ['flip-7', 200, 'high'],
    ['canasta', 5_000, 'high'],
    ['dutch-blitz', 75, 'high'],
    ['nertz', 100, 'high'],
  ])('%s ends at %i once the round is complete, and %s wins', (id, target, direction) => {
    const played = new TestGame(id).play(score('ana', 1, target - 1), score('ben', 1, 0), score('ana', 2, 1));
    expect(played.game.over).toBe(false);
    expect(played.play(score('ben', 2, 0)).game.over).toBe(true);
    expect(played.places).toEqual(direction === 'high' ? [1, 2] : [2, 1]);
  });

  it.each([
    ['uno', 500],
    ['skip-bo', 500],
    ['gin-rummy', 100],
    ['cribbage', 121],
    ['euchre', 10],
  ])('%s ends at once at %i', (id, target) => {
    expect(new TestGame(id).play(score('ana', 1, target - 1)).game.over).toBe(false);
    expect(new TestGame(id).play(score('ana', 1, target)).game.over).toBe(true);
  });

  it.each(['scrabble', 'rummikub'])('%s has no end of its own', (id) => {
    expect(new TestGame(id).play(score('ana', 1, 9_999), score('ben', 1, 0)).game.over).toBe(false);
  });

  it.each([
    ['five-crowns', 11, 'round 11 · Ks wild'],
    ['hearts', 5, 'round 5 · pass: left'],
    ['mexican-train', 13, 'round 13 · engine 0'],
    ['hand-and-foot', 2, 'round 2 · opening meld 90'],
    ['golf', 3, 'hole 3'],
    ['frisbee-golf', 18, 'hole 18'],
    ['scrabble', 2, 'round 2'],
  ])('%s calls round %i "%s"', (id, round, title) => {
    expect(roundTitle(typeOf(id), round)).toBe(title);
  });
});

describe('setting up', () => {
  it.each([
    ['wizard', 3, 6],
    ['left-right-center', 3, 64],
    ['volleyball', 2, 2],
    ['501', 1, 64],
  ])('%s seats %i to %i', (id, min, max) => {
    expect(playerRange(typeOf(id))).toEqual({ min, max });
  });

  it.each([
    ['hearts', ['Target score']],
    ['frisbee-golf', ['Holes']],
    ['scrabble', ['Target score', 'Rounds']],
    ['volleyball', ['Best of']],
    ['softball', ['Innings']],
    ['bank', ['Rounds']],
    ['pool', ['Play to']],
    ['301', ['Double out']],
  ])('%s offers %j', (id, labels) => {
    expect(settingsOf(typeOf(id)).map((setting) => setting.label)).toEqual(labels);
  });

  it('reads back what each setting writes, and keeps the type valid', () => {
    function rewrite(setting: Setting, type = QUICK_GAME) {
      if (setting.kind === 'switch') return { value: false, changed: setting.write(type, false) };
      const value = setting.kind === 'choice' ? setting.choices.at(-1)! : 6;
      return { value, changed: setting.write(type, value) };
    }
    for (const type of BUILT_IN_TYPES) {
      for (const setting of settingsOf(type)) {
        if (setting.kind === 'choice') expect(setting.choices).toContain(setting.read(type));
        const { value, changed } = rewrite(setting, type);
        expect(setting.read(gameTypeSchema.parse(changed))).toBe(value);
        expect(settingsOf(changed).map(({ key }) => key)).toEqual(settingsOf(type).map(({ key }) => key));
      }
    }
  });
});
