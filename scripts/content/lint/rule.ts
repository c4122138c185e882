import { isInRange, type Range } from '../blueprint';
import type { Finding } from './finding';
import { formatShare, formatShareRange } from './shares';

export interface Rule<Subject> {
  name: string;
  /** Returns one message for each violation in `subject`. */
  findViolations(subject: Subject): string[];
}

export type FindingLocation = Pick<Finding, 'path' | 'id'>;

/** `field` names the part of the item at `location` that `subject` is. */
export function applyRules<Subject>(
  rules: readonly Rule<Subject>[],
  subject: Subject,
  { path, id }: FindingLocation,
  field?: string,
): Finding[] {
  return rules.flatMap(rule =>
    rule.findViolations(subject).map(message => ({
      path,
      id,
      rule: rule.name,
      message: field ? `${field}: ${message}` : message,
    })),
  );
}

/** Returns the message of each entry whose condition is true. */
export function selectMessages(
  entries: readonly (readonly [isViolated: boolean, message: string])[],
): string[] {
  return entries
    .filter(([isViolated]) => isViolated)
    .map(([, message]) => message);
}

/** A rule over several items, so each violation carries its own location. */
export interface BankRule<Subject> {
  name: string;
  findViolations(subject: Subject): Omit<Finding, 'rule'>[];
}

export function applyBankRules<Subject>(
  rules: readonly BankRule<Subject>[],
  subject: Subject,
): Finding[] {
  return rules.flatMap(rule =>
    rule
      .findViolations(subject)
      .map(violation => ({ ...violation, rule: rule.name })),
  );
}

export function locateMessages(
  { path, id }: FindingLocation,
  messages: readonly string[],
): Omit<Finding, 'rule'>[] {
  return messages.map(message => ({ path, id, message }));
}

/** The `share` of an empty group is NaN, which is no violation. */
export function findShareViolations(
  name: string,
  share: number,
  range: Range,
): string[] {
  return selectMessages([
    [
      !Number.isNaN(share) && !isInRange(share, range),
      `the share of ${name} is ${formatShare(share, 1)}; expected ${formatShareRange(range)}`,
    ],
  ]);
}
