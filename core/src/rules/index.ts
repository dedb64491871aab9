import { scorecardRules } from './scorecard';
import type { Rules } from './types';

export * from './catalogue';
export * from './moves';
export * from './scorecard';
export * from './setup';
export * from './types';

const RULES = {
  scorecard: scorecardRules,
};

export type RulesKey = keyof typeof RULES;
export type DetailOf<Key extends RulesKey> = ReturnType<(typeof RULES)[Key]['outcome']>['detail'];

export function rulesKeyOf({ rulesKey }: { rulesKey: string }): RulesKey {
  return Object.hasOwn(RULES, rulesKey) ? (rulesKey as RulesKey) : 'scorecard';
}

export function rulesFor(type: { rulesKey: string }): Rules<unknown, unknown> {
  return RULES[rulesKeyOf(type)];
}
