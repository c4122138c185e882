import { existsSync, mkdirSync, writeFileSync } from 'node:fs';
import { dirname, join, relative } from 'node:path';
import { stringify } from 'yaml';
import { z } from 'zod';
import { CONTENT_DIRECTORY, QUESTION_DIRECTORY } from '../loadContent';
import { parseYamlFile, requireValidData } from '../parseYaml';
import { solveRecordSchema, type SolveRecord } from './solveRecord';

const recordFileSchema = z.record(z.string(), solveRecordSchema);

/** content/solves mirrors the layout of content/questions. */
function getRecordFilePath(questionFilePath: string): string {
  return join(
    CONTENT_DIRECTORY,
    'solves',
    relative(QUESTION_DIRECTORY, questionFilePath),
  );
}

/** Returns the records of the question files at `questionFilePaths`, by question id. */
export function loadSolveRecords(
  questionFilePaths: readonly string[],
): Map<string, SolveRecord> {
  return new Map(
    questionFilePaths
      .map(getRecordFilePath)
      .filter(path => existsSync(path))
      .flatMap(path =>
        Object.entries(requireValidData(parseYamlFile(path, recordFileSchema))),
      ),
  );
}

export function writeSolveRecords(
  questionFilePath: string,
  records: Map<string, SolveRecord>,
): void {
  const path = getRecordFilePath(questionFilePath);
  const entries = [...records].sort(([firstId], [secondId]) =>
    firstId.localeCompare(secondId, 'en'),
  );
  mkdirSync(dirname(path), { recursive: true });
  writeFileSync(path, stringify(Object.fromEntries(entries), { lineWidth: 0 }));
}
