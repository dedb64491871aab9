import { bankRules } from './bank';
import { chipsRules } from './chips';
import { clockRules } from './clock';
import { cornholeRules } from './cornhole';
import { countdownRules } from './countdown';
import { cricketRules } from './cricket';
import { inningsRules } from './innings';
import { kanJamRules } from './kanJam';
import { periodsRules } from './periods';
import { raceRules } from './race';
import { scorecardRules } from './scorecard';
import { setsRules } from './sets';
import type { Rules } from './types';
import { yahtzeeRules } from './yahtzee';

const RULES = {
  scorecard: scorecardRules,
  yahtzee: yahtzeeRules,
  bank: bankRules,
  chips: chipsRules,
  sets: setsRules,
  periods: periodsRules,
  innings: inningsRules,
  cornhole: cornholeRules,
  kanJam: kanJamRules,
  race: raceRules,
  countdown: countdownRules,
  cricket: cricketRules,
  clock: clockRules,
};

export type RulesKey = keyof typeof RULES;
export type DetailOf<Key extends RulesKey> = ReturnType<(typeof RULES)[Key]['outcome']>['detail'];

export function rulesKeyOf({ rulesKey }: { rulesKey: string }): RulesKey {
  return Object.hasOwn(RULES, rulesKey) ? (rulesKey as RulesKey) : 'scorecard';
}

export function rulesFor(type: { rulesKey: string }): Rules<unknown, unknown> {
  return RULES[rulesKeyOf(type)];
}
