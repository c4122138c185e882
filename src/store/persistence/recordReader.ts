import type { z } from 'zod';
import { KEY_PREFIXES } from './storageFormat';
import type { WriteQueue } from './writeQueue';

export interface RecordReader {
  /** Returns the valid records among `keys`. Rejects if the storage cannot be read. */
  readRecords<Value>(
    keys: string[],
    schema: z.ZodType<Value>,
  ): Promise<Map<string, Value>>;
  /** The keys whose values failed validation. */
  getDamagedKeys(): string[];
  /** The entries that move each damaged value to its own key under `damaged/`. */
  getQuarantineEntries(nowMs: number): Record<string, string | null>;
}

function parseJson(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    // No schema accepts undefined, so the caller reports the record as damaged.
    return undefined;
  }
}

/** Reads and validates records. It writes nothing, so a read that fails later leaves the storage intact. */
export function createRecordReader(
  readMany: WriteQueue['readMany'],
): RecordReader {
  const damagedValues = new Map<string, string>();
  return {
    async readRecords<Value>(keys: string[], schema: z.ZodType<Value>) {
      const texts = await readMany(keys);
      const records = new Map<string, Value>();
      for (const key of keys) {
        const text = texts[key];
        if (typeof text === 'string') {
          const result = schema.safeParse(parseJson(text));
          if (result.success) {
            records.set(key, result.data);
          } else {
            damagedValues.set(key, text);
          }
        }
      }
      return records;
    },
    getDamagedKeys: () => [...damagedValues.keys()],
    getQuarantineEntries: nowMs =>
      Object.fromEntries(
        [...damagedValues].flatMap(([key, text]) => [
          [`${KEY_PREFIXES.damaged}${nowMs}/${key}`, text],
          [key, null],
        ]),
      ),
  };
}
