import type { Finding } from './finding';

export interface Rule<Subject> {
  name: string;
  /** Returns one message for each violation in `subject`. */
  findViolations(subject: Subject): string[];
}

export type FindingLocation = Pick<Finding, 'path' | 'id'>;

/** `field` names the part of the item at `location` that `subject` is. */
export function applyRules<Subject>(rules: readonly Rule<Subject>[], subject: Subject, { path, id }: FindingLocation, field?: string): Finding[] {
  return rules.flatMap(rule =>
    rule.findViolations(subject).map(message => ({ path, id, rule: rule.name, message: field ? `${field}: ${message}` : message })),
  );
}

/** Returns the message of each entry whose condition is true. */
export function selectMessages(entries: readonly (readonly [isViolated: boolean, message: string])[]): string[] {
  return entries.filter(([isViolated]) => isViolated).map(([, message]) => message);
}
