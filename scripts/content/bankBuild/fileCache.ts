import { createHash } from 'node:crypto';
import {
  existsSync,
  mkdirSync,
  readdirSync,
  readFileSync,
  renameSync,
  writeFileSync,
} from 'node:fs';
import { dirname, join } from 'node:path';

const CACHE_DIRECTORY = 'node_modules/.cache/upslope-bank';

interface CacheRecord<Value> {
  fingerprint: string;
  value: Value;
}

export function listFiles(directory: string, extension: string): string[] {
  return existsSync(directory)
    ? readdirSync(directory, { recursive: true, encoding: 'utf8' })
        .filter(name => name.endsWith(extension) && !name.includes('.test.'))
        .sort()
        .map(name => join(directory, name))
    : [];
}

/** Returns a digest of the names and contents of `paths`. */
export function hashFiles(paths: readonly string[]): string {
  const hash = createHash('sha1');
  for (const path of paths) {
    hash.update(path).update(readFileSync(path));
  }
  return hash.digest('hex');
}

/** Writes atomically, and leaves an identical file untouched so that bundlers do not reload it. */
export function writeFileIfChanged(path: string, text: string): void {
  if (existsSync(path) && readFileSync(path, 'utf8') === text) {
    return;
  }
  const temporaryPath = `${path}.${process.pid}.tmp`;
  mkdirSync(dirname(path), { recursive: true });
  writeFileSync(temporaryPath, text);
  renameSync(temporaryPath, path);
}

function getCachePath(name: string): string {
  return join(CACHE_DIRECTORY, `${name}.json`);
}

/** Returns the value that was stored under `name` with the same `fingerprint`. */
export function readCache<Value>(
  name: string,
  fingerprint: string,
): Value | undefined {
  if (!existsSync(getCachePath(name))) {
    return undefined;
  }
  const record: CacheRecord<Value> = JSON.parse(
    readFileSync(getCachePath(name), 'utf8'),
  );
  return record.fingerprint === fingerprint ? record.value : undefined;
}

export function writeCache(
  name: string,
  fingerprint: string,
  value: unknown,
): void {
  writeFileIfChanged(
    getCachePath(name),
    JSON.stringify({ fingerprint, value }),
  );
}
