import { relative, sep } from 'node:path';

const MAX_BYTECODE_BYTE_COUNT = 14_000_000;

interface BundleSummary {
  projectDirectory: string;
  /** Absolute paths of the bundled modules. */
  sourcePaths: string[];
  bytecodeByteCount: number;
}

export function findBundleErrors({
  projectDirectory,
  sourcePaths,
  bytecodeByteCount,
}: BundleSummary): string[] {
  const errors = sourcePaths
    .map(path => relative(projectDirectory, path))
    .filter(path => path.split(sep)[0] === 'dev')
    .map(path => `The bundle contains ${path}.`);
  if (bytecodeByteCount > MAX_BYTECODE_BYTE_COUNT) {
    errors.push(
      `The bytecode has ${bytecodeByteCount} bytes; the limit is ${MAX_BYTECODE_BYTE_COUNT}.`,
    );
  }
  return errors;
}
