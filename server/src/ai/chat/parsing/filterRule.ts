import type {Constraint} from '../constraints.js';

export interface RuleMatch {
  /** The pattern's capture groups, from the first. */
  groups: (string | undefined)[];
  isNegated: boolean;
  latestYear: number;
}

/** Turns a phrase of a normalized clause into a constraint. With null, the phrase is consumed and ignored. */
export type FilterRule = [
  pattern: RegExp,
  createConstraint: (match: RuleMatch) => Constraint | null,
];

export function defineRule(source: string, createConstraint: FilterRule[1]): FilterRule {
  return [new RegExp(`\\b(?:${source})\\b`, 'g'), createConstraint];
}
