import { fork } from 'node:child_process';
import { availableParallelism } from 'node:os';
import { join } from 'node:path';
import {
  createMathTable,
  getMathLayout,
  type MathLayout,
  type MathTable,
} from '../../../src/domain/bank/mathLayout';
import { readMathCache, writeMathCache } from './mathCache';
import type { TypesetResult } from './typesetBatch';

/** Below this size, loading MathJax in a worker costs more than the worker saves. */
const MIN_WORKER_BATCH_SIZE = 400;
const MAX_WORKER_COUNT = 4;

/** Uses a process, because a worker thread does not inherit the TypeScript loader. */
function typesetInWorker(texList: string[]): Promise<TypesetResult> {
  return new Promise((resolve, reject) => {
    fork(join(__dirname, 'typesetWorker.ts'))
      .once('message', result => resolve(result as TypesetResult))
      .once('error', reject)
      .once('close', exitCode =>
        reject(
          new Error(
            `The typeset worker exited with code ${exitCode} and no result`,
          ),
        ),
      )
      .send(texList);
  });
}

async function typesetAll(texList: string[]): Promise<TypesetResult[]> {
  const workerCount = Math.min(
    availableParallelism(),
    MAX_WORKER_COUNT,
    Math.floor(texList.length / MIN_WORKER_BATCH_SIZE),
  );
  if (workerCount <= 1) {
    const { typesetBatch } = await import('./typesetBatch');
    return [await typesetBatch(texList)];
  }
  return Promise.all(
    Array.from({ length: workerCount }, (_, workerIndex) =>
      typesetInWorker(
        texList.filter((_tex, index) => index % workerCount === workerIndex),
      ),
    ),
  );
}

function decodeTable(math: MathTable): [string, MathLayout][] {
  return Object.keys(math.layouts).map(tex => [tex, getMathLayout(tex, math)]);
}

/** Typesets the keys of `itemIdsByTex` that are not cached. An error names the item of each invalid expression. */
export async function buildMathTable(
  itemIdsByTex: ReadonlyMap<string, string>,
): Promise<MathTable> {
  const texList = [...itemIdsByTex.keys()];
  let math = readMathCache();
  const uncachedTexList = texList.filter(
    tex => !Object.hasOwn(math.layouts, tex),
  );
  if (uncachedTexList.length > 0) {
    const results = await typesetAll(uncachedTexList);
    math = createMathTable(
      [math, ...results.map(result => result.math)].flatMap(decodeTable),
    );
    writeMathCache(math);
    const errors = results.flatMap(result => result.errors);
    if (errors.length > 0) {
      throw new Error(
        errors
          .map(
            ({ tex, message }) =>
              `${itemIdsByTex.get(tex)}: cannot typeset "${tex}": ${message}`,
          )
          .join('\n'),
      );
    }
  }
  return createMathTable(texList.map(tex => [tex, getMathLayout(tex, math)]));
}
