import type * as z from 'zod';
import { wholeNumberSchema } from '../model/fields';
import type { GameType } from '../model/gameType';
import { LIMITS } from '../model/limits';
import { builtInType } from './catalogue';
import { numberOption, switchOption, withOption } from './options';
import { type RulesKey, rulesKeyOf } from './registry';
import { hasHoles } from './roundLabels';

export interface PlayerRange {
  min: number;
  max: number;
}

interface Field<Value> {
  /** Unique among a game's settings. */
  key: string;
  label: string;
  read(type: GameType): Value;
  write(type: GameType, value: Value): GameType;
}

export interface ChoiceSetting extends Field<number | null> {
  kind: 'choice';
  choices: readonly number[];
}

export interface NumberSetting extends Field<number | null> {
  kind: 'number';
  /** Checks a value, and says what is wrong with it. It takes null only where the field may be left blank. */
  schema: z.ZodType<number | null>;
  optional: boolean;
}

export interface SwitchSetting extends Field<boolean> {
  kind: 'switch';
}

/** Something that a table may change about a game before it starts. */
export type Setting = ChoiceSetting | NumberSetting | SwitchSetting;

type NumberKey = 'rounds' | 'targetScore';

function field(key: NumberKey, label: string): Field<number | null> {
  return {
    key,
    label,
    read: (type) => type[key] ?? null,
    write: (type, value) => ({ ...type, [key]: value }),
  };
}

function choice(key: NumberKey, label: string, choices: readonly number[]): ChoiceSetting {
  return { kind: 'choice', ...field(key, label), choices };
}

function wholeNumber(key: NumberKey, label: string, optional = false): NumberSetting {
  const schema = wholeNumberSchema('This', 1, key === 'rounds' ? LIMITS.rounds : LIMITS.score);
  return { kind: 'number', ...field(key, label), schema: optional ? schema.nullable() : schema, optional };
}

const BEST_OF: ChoiceSetting = {
  kind: 'choice',
  key: 'bestOf',
  label: 'Best of',
  choices: [3, 5],
  read: (type) => numberOption(type, 'bestOf', 0) || null,
  write: (type, value) => (value === null ? type : withOption(type, 'bestOf', value)),
};

const DOUBLE_OUT: SwitchSetting = {
  kind: 'switch',
  key: 'doubleOut',
  label: 'Double out',
  read: (type) => switchOption(type, 'doubleOut'),
  write: (type, value) => withOption(type, 'doubleOut', value),
};

const HOLES = choice('rounds', 'Holes', [9, 18]);
const PLAY_TO = wholeNumber('targetScore', 'Play to');

const TWO_SIDES: PlayerRange = { min: 2, max: 2 };

function atLeast(min: number): PlayerRange {
  return { min, max: LIMITS.columns };
}

const SETUPS: Record<RulesKey, { players: PlayerRange; settings?: Setting[] }> = {
  scorecard: { players: atLeast(1) },
  yahtzee: { players: atLeast(1), settings: [] },
  bank: { players: atLeast(2), settings: [choice('rounds', 'Rounds', [10, 15, 20])] },
  chips: { players: atLeast(3), settings: [] },
  sets: { players: TWO_SIDES, settings: [BEST_OF] },
  periods: { players: TWO_SIDES, settings: [] },
  innings: { players: TWO_SIDES, settings: [wholeNumber('rounds', 'Innings')] },
  cornhole: { players: TWO_SIDES, settings: [PLAY_TO] },
  kanJam: { players: TWO_SIDES, settings: [] },
  race: { players: TWO_SIDES, settings: [PLAY_TO] },
  countdown: { players: atLeast(1), settings: [DOUBLE_OUT] },
  cricket: { players: atLeast(2), settings: [] },
  clock: { players: atLeast(1), settings: [] },
};

/** How many columns a game starts with. In a game of two sides, a column is a side. */
export function playerRange(type: GameType): PlayerRange {
  const { min, max } = SETUPS[rulesKeyOf(type)].players;
  const most = Math.min(numberOption(type, 'maxPlayers', max), max);
  return { min: Math.min(numberOption(type, 'minPlayers', min), most), max: most };
}

/** A card game for partners, such as Spades. */
export function hasPartners(type: GameType | undefined): boolean {
  return type !== undefined && switchOption(type, 'partners');
}

/** A preset offers the ending that it has; an open or custom game offers both. */
function scorecardSettings(type: GameType): Setting[] {
  const preset = builtInType(type.id);
  if (preset?.options?.deck) return [];
  if (hasHoles(preset)) return [HOLES];
  if (preset?.targetScore) return [wholeNumber('targetScore', 'Target score')];
  if (preset?.rounds) return [wholeNumber('rounds', 'Rounds')];
  return [wholeNumber('targetScore', 'Target score', true), wholeNumber('rounds', 'Rounds', true)];
}

/** The list stays the same as its settings are written. */
export function settingsOf(type: GameType): readonly Setting[] {
  return SETUPS[rulesKeyOf(type)].settings ?? scorecardSettings(type);
}
