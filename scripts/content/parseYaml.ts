import { readFileSync } from 'node:fs';
import { parseDocument } from 'yaml';
import { z } from 'zod';
import { formatFinding, NO_ID, type Finding } from './lint/finding';

/** `data` holds the part of the file that is valid, and is undefined if no part is. */
export interface ParseResult<Data> {
  data: Data | undefined;
  findings: Finding[];
}

const identifiedItemSchema = z.object({ id: z.string() });

/** Returns the id of the innermost item on `issuePath` that has one. */
function findItemId(
  input: unknown,
  issuePath: readonly PropertyKey[],
): string | undefined {
  const [key, ...remainingPath] = issuePath;
  const childId =
    key !== undefined && typeof input === 'object' && input !== null
      ? findItemId(Reflect.get(input, key), remainingPath)
      : undefined;
  return childId ?? identifiedItemSchema.safeParse(input).data?.id;
}

export function validateInput<Data>(
  path: string,
  input: unknown,
  schema: z.ZodType<Data>,
): ParseResult<Data> {
  const { data, error } = schema.safeParse(input);
  const findings = (error?.issues ?? []).map(issue => ({
    path,
    id: findItemId(input, issue.path) ?? NO_ID,
    rule: 'schema',
    message: [issue.path.join('.'), issue.message].filter(Boolean).join(': '),
  }));
  return { data, findings };
}

export function parseYamlFile<Data>(
  path: string,
  schema: z.ZodType<Data>,
): ParseResult<Data> {
  const document = parseDocument(readFileSync(path, 'utf8'));
  if (document.errors.length === 0) {
    return validateInput(path, document.toJS(), schema);
  }
  const findings = document.errors.map(error => ({
    path,
    id: NO_ID,
    rule: 'yaml',
    message: error.message.replace(/:\n[\s\S]*/, ''),
  }));
  return { data: undefined, findings };
}

/** Returns `data`, or throws an error that lists `findings` if there are any. */
export function requireValidData<Data>({
  data,
  findings,
}: ParseResult<Data>): Data {
  if (data === undefined || findings.length > 0) {
    throw new Error(findings.map(formatFinding).join('\n'));
  }
  return data;
}
