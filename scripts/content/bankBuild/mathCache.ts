import {
  createMathTable,
  type MathTable,
} from '../../../src/domain/bank/mathLayout';
import { hashFiles, listFiles, readCache, writeCache } from './fileCache';

const CACHE_NAME = 'math';

function hashTypesetter(): string {
  return hashFiles([
    ...listFiles('scripts/content/typeset', '.ts'),
    ...listFiles('src/assets/fonts', '.ttf'),
    'src/domain/bank/mathLayout.ts',
    'node_modules/@mathjax/src/package.json',
    'node_modules/speech-rule-engine/package.json',
  ]);
}

/** Returns the expressions that the current typesetter has typeset without error. */
export function readMathCache(): MathTable {
  return (
    readCache<MathTable>(CACHE_NAME, hashTypesetter()) ?? createMathTable([])
  );
}

export function writeMathCache(math: MathTable): void {
  writeCache(CACHE_NAME, hashTypesetter(), math);
}
