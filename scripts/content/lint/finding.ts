export interface Finding {
  path: string;
  id: string;
  rule: string;
  message: string;
}

/** The `id` of a finding that concerns no single item. */
export const NO_ID = '-';

export function formatFinding({ path, id, rule, message }: Finding): string {
  return `${path}: ${id}: ${rule}: ${message}`;
}
